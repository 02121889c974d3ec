import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useSnackbarController} from '../../components/snackbar/SnackbarContext';
import type {Theme} from '../../domain/theme';
import {isThemeLocked} from '../../domain/themes/isThemeLocked';
import {createSavedTheme} from '../../domain/themes/sharedTheme';
import {useActiveTheme} from '../../services/activeTheme';
import {useData, useRuntime} from '../../services/hooks';
import {applyTheme, deleteTheme, saveTheme} from '../../services/themes/savedThemes';
import {useDiscardGuard} from '../shared/useDiscardGuard';
import {useSaveAction} from '../shared/useSaveAction';
import type {ThemeDraft} from './useThemeDraft';

const SAVED_MESSAGE = {text: 'Saved to My themes'};

export type NamePurpose = 'save' | 'saveAndApply' | 'rename';
type EditorSheet = NamePurpose | 'share' | 'menu';

export type ThemeCommands = ReturnType<typeof useThemeCommands>;

/** What the editor's buttons do. Each command that fails leaves the draft and its sheet as is. */
export function useThemeCommands(draft: ThemeDraft, {isImport}: {isImport: boolean}) {
  const {theme, original, hasEdits} = draft;
  const {dataStore} = useRuntime();
  const navigation = useNavigation();
  const trySave = useSaveAction();
  const snackbar = useSnackbarController();
  const [openSheet, setOpenSheet] = useState<EditorSheet | null>(null);

  const isPro = useData(({settings}) => settings.isPro);
  const isSaved = useData(({themes}) => themes.some(({id}) => id === theme.id));
  const isApplied = useActiveTheme().id === theme.id && !hasEdits;
  const isLocked = isThemeLocked(theme, isPro);
  const {discardDialog, leaveScreen} = useDiscardGuard(hasEdits || (isImport && !isSaved));

  function showSheet(sheet: EditorSheet) {
    // The message would cover the sheet's lowest control.
    snackbar.hide(SAVED_MESSAGE);
    setOpenSheet(sheet);
  }

  function saveAndContinue(themeToSave: Theme) {
    if (trySave(() => saveTheme(dataStore, themeToSave))) {
      draft.setOriginal(themeToSave);
      draft.clearEdits();
      setOpenSheet(null);
      snackbar.show(SAVED_MESSAGE);
    }
  }

  function applyAndLeave(themeToApply: Theme) {
    if (trySave(() => applyTheme(dataStore, themeToApply))) {
      setOpenSheet(null);
      snackbar.show({text: `${themeToApply.name} applied`});
      leaveScreen();
    }
  }

  function apply() {
    if (isLocked) {
      navigation.navigate('Pro', {themeId: original.id});
    } else if (isSaved || (theme.builtIn && !hasEdits)) {
      applyAndLeave(theme);
    } else {
      showSheet('saveAndApply');
    }
  }

  function rename(name: string) {
    const renamedTheme = {...original, name};
    if (trySave(() => saveTheme(dataStore, renamedTheme))) {
      draft.setOriginal(renamedTheme);
      setOpenSheet(null);
    }
  }

  function submitName(name: string) {
    const copy = createSavedTheme({...theme, name}, new Date().toISOString());
    if (openSheet === 'rename') {
      rename(name);
    } else if (openSheet === 'saveAndApply') {
      applyAndLeave(copy);
    } else {
      saveAndContinue(copy);
    }
  }

  function deleteAndLeave() {
    trySave(() => {
      const undoDelete = deleteTheme(dataStore, original);
      setOpenSheet(null);
      snackbar.show({
        text: `${original.name} deleted`,
        action: {title: 'Undo', onPress: () => trySave(undoDelete)},
      });
      leaveScreen();
    });
  }

  return {
    isSaved,
    isApplied,
    isLocked,
    openSheet,
    discardDialog,
    showSheet,
    closeSheet: () => setOpenSheet(null),
    apply,
    saveChanges: () => saveAndContinue(theme),
    submitName,
    deleteAndLeave,
  };
}
