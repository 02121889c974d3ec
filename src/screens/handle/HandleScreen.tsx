import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Button} from '../../components/Button';
import {Deferred} from '../../components/Deferred';
import {useHasLargeText} from '../../components/useHasLargeText';
import {useSnackbar} from '../../components/useSnackbar';
import {DEFAULT_HANDLE_CONFIG} from '../../domain/handle';
import {getHandleSettings} from '../../services/handle/getHandleSettings';
import {CONTENT_COLUMN, GUTTER, SPACING} from '../../theme/dimensions';
import {ScreenBody} from '../shared/ScreenBody';
import {StackScreen} from '../shared/StackScreen';
import {useIsLandscape} from '../shared/useIsLandscape';
import {AppearanceSection} from './AppearanceSection';
import {GamesSection} from './GamesSection';
import {GestureSection} from './GestureSection';
import {HandlePreview} from './HandlePreview';
import {PanelOffNotice} from './PanelOffNotice';
import {useHandleEditor} from './useHandleEditor';

const PORTRAIT_PREVIEW_RATIO = 0.31;
const LARGE_TEXT_PREVIEW_RATIO = 0.22;
const LANDSCAPE_PREVIEW_RATIO = 0.66;
const MAX_PREVIEW_HEIGHT = 400;

export function HandleScreen() {
  const {height} = useWindowDimensions();
  const showSnackbar = useSnackbar();
  const editor = useHandleEditor();
  const isLandscape = useIsLandscape();
  const portraitRatio = useHasLargeText() ? LARGE_TEXT_PREVIEW_RATIO : PORTRAIT_PREVIEW_RATIO;
  const previewHeight = height * (isLandscape ? LANDSCAPE_PREVIEW_RATIO : portraitRatio);

  function resetHandle() {
    const previousSettings = getHandleSettings(editor.config);
    if (editor.save(getHandleSettings(DEFAULT_HANDLE_CONFIG))) {
      const action = {title: 'Undo', onPress: () => editor.save(previousSettings)};
      showSnackbar({text: 'Handle reset', action});
    }
  }

  return (
    <StackScreen
      title="Handle"
      isScrollable={false}
      actions={
        <Button title="Reset" label="Reset handle" variant="text" isCompact onPress={resetHandle} />
      }
    >
      <View style={[styles.fill, isLandscape && styles.row]}>
        <View style={isLandscape ? styles.previewBeside : styles.previewAbove}>
          <HandlePreview
            config={editor.config}
            height={Math.min(previewHeight, MAX_PREVIEW_HEIGHT)}
          />
        </View>
        <ScreenBody>
          <PanelOffNotice />
          <AppearanceSection {...editor} />
          <GestureSection {...editor} />
          <Deferred>
            <GamesSection />
          </Deferred>
        </ScreenBody>
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row'},
  previewAbove: {...CONTENT_COLUMN, paddingHorizontal: GUTTER, paddingBottom: SPACING.sm},
  previewBeside: {width: '45%', paddingLeft: GUTTER, paddingTop: SPACING.xs},
});
