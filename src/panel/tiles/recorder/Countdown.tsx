import {StyleSheet, View} from 'react-native';
import {useData, useDeviceState, useRuntime} from '../../../services/hooks';
import {stopRecording} from '../../../services/recorder/recorderActions';
import {usePanelStyle} from '../../PanelStyleContext';
import {PanelButton} from '../../parts/PanelButton';
import {PanelText} from '../../parts/PanelText';
import {getOutlineStyle} from '../../parts/surfaceStyles';
import {usePanelActions} from '../../usePanelActions';
import {CountdownDial} from './CountdownDial';

export function Countdown() {
  const runtime = useRuntime();
  const {report} = usePanelActions();
  const {theme, palette} = usePanelStyle();
  const remainingSec = useDeviceState(({recorder}) => recorder?.countdownSec ?? 0);
  const totalSec = useData(({recorder}) => recorder.countdownSec);
  return (
    <View
      style={[
        styles.card,
        {backgroundColor: palette.sheet, borderRadius: theme.cornerRadius * 1.25},
        getOutlineStyle(palette.panelBorder ?? palette.track),
      ]}
    >
      <View
        accessible
        role="timer"
        aria-live="polite"
        aria-label={`Recording starts in ${remainingSec}`}
        style={styles.timer}
      >
        <PanelText variant="title" isSecondary>
          Recording starts in
        </PanelText>
        <CountdownDial remainingSec={remainingSec} totalSec={Math.max(totalSec, remainingSec)} />
      </View>
      <PanelButton label="Cancel" onPress={() => report(stopRecording(runtime))} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {width: 232, gap: 18, padding: 18},
  timer: {alignItems: 'center', gap: 14},
});
