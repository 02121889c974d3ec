import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {SPACING} from '../../theme/dimensions';
import type {ThemeCommands} from './useThemeCommands';
import type {ThemeDraft} from './useThemeDraft';

interface EditorButtonsProps {
  draft: ThemeDraft;
  commands: ThemeCommands;
  isInAppBar: boolean;
}

export function EditorButtons({draft, commands, isInAppBar}: EditorButtonsProps) {
  const {isSaved, isApplied, isLocked} = commands;
  const layout = {isCompact: isInAppBar, style: styles.button};
  const appliedIcon = isApplied ? 'check' : undefined;

  return (
    <View style={[styles.row, isInAppBar ? styles.appBarRow : styles.footerRow]}>
      {isSaved ? (
        <Button
          {...layout}
          title="Save changes"
          isDisabled={!draft.hasEdits}
          onPress={commands.saveChanges}
        />
      ) : (
        <Button {...layout} title="Save as my theme" onPress={() => commands.showSheet('save')} />
      )}
      <Button
        {...layout}
        title={isApplied ? 'Applied' : 'Apply'}
        variant={isApplied ? 'tonal' : 'filled'}
        icon={isLocked ? 'lock' : appliedIcon}
        isDisabled={isApplied}
        onPress={commands.apply}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.sm},
  appBarRow: {paddingHorizontal: SPACING.sm},
  footerRow: {flexWrap: 'wrap'},
  button: {flexGrow: 1, minWidth: 112},
});
