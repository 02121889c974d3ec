import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {IconButton} from '../../components/IconButton';
import {useBackHandler} from '../../components/useBackHandler';
import {useIsKeyboardVisible} from '../../components/useIsKeyboardVisible';
import {fixThemeContrast} from '../../domain/themes/fixThemeContrast';
import {useRuntime} from '../../services/hooks';
import type {ScreenProps} from '../routes';
import {StackScreen} from '../shared/StackScreen';
import {useHasTwoColumns} from '../shared/useHasTwoColumns';
import {useIsTallWindow} from '../shared/useIsTallWindow';
import {BlurNote} from './BlurNote';
import {type ColorKey, getColorField} from './colorField';
import {EditorButtons} from './EditorButtons';
import {EditorControls} from './EditorControls';
import {EditorLayout} from './EditorLayout';
import {EditorPreview} from './EditorPreview';
import {EditorSheets} from './EditorSheets';
import {getInitialTheme} from './getInitialTheme';
import {ReadabilityWarning} from './ReadabilityWarning';
import {useThemeCommands} from './useThemeCommands';
import {useThemeDraft} from './useThemeDraft';

/** From this window height the preview shows the panel at its real size above the controls. */
const FULL_SIZE_PREVIEW_WINDOW_HEIGHT = 1120;

export function ThemeEditorScreen({route: {params}}: ScreenProps<'ThemeEditor'>) {
  const runtime = useRuntime();
  const draft = useThemeDraft(() => getInitialTheme(runtime, params));
  const commands = useThemeCommands(draft, {isImport: params.importedTheme !== undefined});
  const hasTwoColumns = useHasTwoColumns();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [isEnlargeRequested, setIsEnlargeRequested] = useState(false);
  const canEnlarge = useSafeAreaFrame().height < FULL_SIZE_PREVIEW_WINDOW_HEIGHT && !hasTwoColumns;
  const isPreviewEnlarged = isEnlargeRequested && canEnlarge;
  const {theme} = draft;
  const [pickerKey, setPickerKey] = useState<ColorKey | null>(null);
  const pickerField = pickerKey === null ? null : getColorField(theme, pickerKey);
  // On a small phone the color picker needs the footer's height for its swatches.
  const hasRoomForFooter = useIsTallWindow() || pickerField === null || isPreviewEnlarged;
  useBackHandler(() => setIsEnlargeRequested(false), useIsFocused() && isPreviewEnlarged);

  function fixContrast() {
    const {bgColors, textColor, transparency} = fixThemeContrast(theme);
    draft.edit({bgColors, textColor, transparency});
  }

  // A phone in landscape has no height to spare for a footer, but a wide app bar.
  const buttons = <EditorButtons draft={draft} commands={commands} isInAppBar={hasTwoColumns} />;

  return (
    <StackScreen
      title={theme.name}
      isScrollable={false}
      actions={
        <>
          {hasTwoColumns && buttons}
          <IconButton icon="share-2" label="Share" onPress={() => commands.showSheet('share')} />
          <IconButton
            icon="more-vertical"
            label="More options"
            onPress={() => commands.showSheet('menu')}
          />
        </>
      }
      footer={!hasTwoColumns && !isKeyboardVisible && hasRoomForFooter && buttons}
    >
      <EditorLayout
        hasTwoColumns={hasTwoColumns}
        isPreviewEnlarged={isPreviewEnlarged}
        preview={
          <>
            <EditorPreview
              theme={theme}
              isLocked={commands.isLocked}
              isEnlarged={isPreviewEnlarged}
              onEnlargedChange={canEnlarge ? setIsEnlargeRequested : undefined}
            />
            {!isKeyboardVisible && theme.blur > 0 && <BlurNote />}
            {!isKeyboardVisible && <ReadabilityWarning theme={theme} onFix={fixContrast} />}
          </>
        }
        controls={
          <EditorControls draft={draft} pickerField={pickerField} onPickColor={setPickerKey} />
        }
      />
      <EditorSheets draft={draft} commands={commands} />
      {commands.discardDialog}
    </StackScreen>
  );
}
