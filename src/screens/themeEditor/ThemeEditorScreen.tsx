import {useState} from 'react';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {IconButton} from '../../components/IconButton';
import {fixThemeContrast} from '../../domain/themes/fixThemeContrast';
import {useRuntime} from '../../services/hooks';
import type {ScreenProps} from '../routes';
import {StackScreen} from '../shared/StackScreen';
import {useIsLandscape} from '../shared/useIsLandscape';
import {BlurNote} from './BlurNote';
import {EditorButtons} from './EditorButtons';
import {EditorControls} from './EditorControls';
import {EditorLayout} from './EditorLayout';
import {EditorPreview} from './EditorPreview';
import {EditorSheets} from './EditorSheets';
import {getInitialTheme} from './getInitialTheme';
import {ReadabilityWarning} from './ReadabilityWarning';
import {useIsKeyboardVisible} from './useIsKeyboardVisible';
import {useThemeCommands} from './useThemeCommands';
import {useThemeDraft} from './useThemeDraft';

/** A split-screen window can be wider than it is high, yet too narrow for two columns. */
const MIN_LANDSCAPE_WIDTH = 520;

export function ThemeEditorScreen({route: {params}}: ScreenProps<'ThemeEditor'>) {
  const runtime = useRuntime();
  const draft = useThemeDraft(() => getInitialTheme(runtime, params));
  const commands = useThemeCommands(draft, {isImport: params.importedTheme !== undefined});
  const {width} = useSafeAreaFrame();
  const isLandscape = useIsLandscape() && width >= MIN_LANDSCAPE_WIDTH;
  const isKeyboardVisible = useIsKeyboardVisible();
  const [isPreviewEnlarged, setIsPreviewEnlarged] = useState(false);
  const {theme} = draft;

  function fixContrast() {
    const {bgColors, textColor, transparency} = fixThemeContrast(theme);
    draft.edit({bgColors, textColor, transparency});
  }

  // A phone in landscape has no height to spare for a footer, but a wide app bar.
  const buttons = <EditorButtons draft={draft} commands={commands} isInAppBar={isLandscape} />;

  return (
    <StackScreen
      title={theme.name}
      isScrollable={false}
      actions={
        <>
          {isLandscape && buttons}
          <IconButton icon="share-2" label="Share" onPress={() => commands.showSheet('share')} />
          <IconButton
            icon="more-vertical"
            label="More options"
            onPress={() => commands.showSheet('menu')}
          />
        </>
      }
      footer={!isLandscape && !isKeyboardVisible && buttons}
    >
      <EditorLayout
        isLandscape={isLandscape}
        isPreviewEnlarged={isPreviewEnlarged && !isLandscape}
        preview={
          <>
            <EditorPreview
              theme={theme}
              isLocked={commands.isLocked}
              isEnlarged={isPreviewEnlarged}
              onEnlargedChange={isLandscape ? undefined : setIsPreviewEnlarged}
            />
            {!isKeyboardVisible && theme.blur > 0 && <BlurNote />}
            {!isKeyboardVisible && <ReadabilityWarning theme={theme} onFix={fixContrast} />}
          </>
        }
        controls={<EditorControls draft={draft} />}
      />
      <EditorSheets draft={draft} commands={commands} />
      {commands.discardDialog}
    </StackScreen>
  );
}
