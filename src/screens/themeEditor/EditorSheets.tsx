import {useNavigation} from '@react-navigation/native';
import {Row} from '../../components/Row';
import {RowGroup} from '../../components/RowGroup';
import {Sheet} from '../../components/Sheet';
import {useIsShortWindow} from '../../components/useIsShortWindow';
import {ShareSheet} from './ShareSheet';
import {ThemeNameForm} from './ThemeNameForm';
import type {NamePurpose, ThemeCommands} from './useThemeCommands';
import type {ThemeDraft} from './useThemeDraft';

const NAME_SHEET_TEXTS: Record<NamePurpose, {title: string; submitTitle: string}> = {
  save: {title: 'Name your theme', submitTitle: 'Save'},
  saveAndApply: {title: 'Name your theme', submitTitle: 'Save and apply'},
  rename: {title: 'Rename theme', submitTitle: 'Rename'},
};

const FIXED_COLORS_HINT = "Your copy keeps these colors. It won't follow the wallpaper.";

export function EditorSheets({draft, commands}: {draft: ThemeDraft; commands: ThemeCommands}) {
  const navigation = useNavigation();
  const isShortWindow = useIsShortWindow();
  const {theme} = draft;
  const {openSheet, showSheet, closeSheet, isSaved} = commands;

  function revertEdits() {
    closeSheet();
    draft.clearEdits();
  }

  function openImport() {
    closeSheet();
    navigation.navigate('ThemeImport');
  }

  if (openSheet === null) {
    return null;
  }
  if (openSheet === 'share') {
    return <ShareSheet theme={theme} onClose={closeSheet} />;
  }
  if (openSheet === 'menu') {
    return (
      <Sheet key="menu" title={theme.name} isTitleHidden={isShortWindow} onClose={closeSheet}>
        <RowGroup>
          {isSaved && <Row icon="edit-2" title="Rename" onPress={() => showSheet('rename')} />}
          {isSaved && <Row icon="copy" title="Save as a copy" onPress={() => showSheet('save')} />}
          <Row
            icon="undo"
            title="Discard changes"
            isDisabled={!draft.hasEdits}
            onPress={revertEdits}
          />
          <Row icon="download" title="Import a theme" onPress={openImport} />
          {isSaved && (
            <Row icon="trash-2" title="Delete" isDestructive onPress={commands.deleteAndLeave} />
          )}
        </RowGroup>
      </Sheet>
    );
  }
  const {title, submitTitle} = NAME_SHEET_TEXTS[openSheet];
  return (
    <Sheet key={openSheet} title={title} onClose={closeSheet}>
      <ThemeNameForm
        initialName={theme.builtIn ? `My ${theme.name}` : theme.name}
        hint={theme.dynamic ? FIXED_COLORS_HINT : undefined}
        submitTitle={submitTitle}
        onSubmit={commands.submitName}
        onCancel={closeSheet}
      />
    </Sheet>
  );
}
