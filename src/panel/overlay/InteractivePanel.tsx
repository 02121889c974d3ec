import {useCallback, useEffect, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {useRuntime} from '../../services/hooks';
import {isPanelShowing} from '../../store/deviceStore';
import {subscribeToSelection} from '../../store/subscribeToSelection';
import {Panel} from '../Panel';
import {createPanelUiStore, EMPTY_PANEL_UI, PanelUiContext} from '../panelUiStore';
import {CountdownSwitch} from '../tiles/recorder/CountdownSwitch';
import {RecorderRequests} from '../tiles/recorder/RecorderRequests';
import {NoticeBanner} from './NoticeBanner';
import {PagedTiles} from './PagedTiles';
import {SheetLayer} from './SheetLayer';

/** The overlay's panel, with the sheet and the notice that its tiles can show. */
export function InteractivePanel({maxHeight}: {maxHeight: number}) {
  const {deviceStore} = useRuntime();
  const [uiStore] = useState(createPanelUiStore);
  const notice = useStore(uiStore, state => state.notice);
  const sheet = useStore(uiStore, state => state.sheet);
  const dismissNotice = useCallback(() => uiStore.setState({notice: null}), [uiStore]);

  useEffect(
    () =>
      subscribeToSelection(deviceStore, isPanelShowing, isShowing => {
        if (!isShowing) {
          uiStore.setState(EMPTY_PANEL_UI, true);
        }
      }),
    [deviceStore, uiStore],
  );

  const panel = useMemo(
    () => (
      <Panel maxHeight={maxHeight}>
        <PagedTiles />
      </Panel>
    ),
    [maxHeight],
  );

  return (
    <PanelUiContext value={uiStore}>
      <View>
        <CountdownSwitch>
          <View style={styles.row}>
            <View aria-hidden={sheet !== null} style={styles.row}>
              {panel}
            </View>
            {sheet !== null && <SheetLayer maxHeight={maxHeight}>{sheet}</SheetLayer>}
          </View>
        </CountdownSwitch>
        {notice && <NoticeBanner notice={notice} onDismiss={dismissNotice} />}
      </View>
      <RecorderRequests />
    </PanelUiContext>
  );
}

// In a row, the panel and the sheet's layer both stretch to the height of the taller one.
const styles = StyleSheet.create({row: {flexDirection: 'row'}});
