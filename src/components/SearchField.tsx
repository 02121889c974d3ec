import {StyleSheet, TextInput, View} from 'react-native';
import {useColors} from '../theme/ColorsContext';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../theme/dimensions';
import {INPUT_TEXT} from '../theme/typography';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

interface SearchFieldProps {
  /** Also the placeholder: "Search apps". */
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({label, value, onChangeText}: SearchFieldProps) {
  const colors = useColors();

  return (
    <View style={[styles.box, {backgroundColor: colors.fill}]}>
      <Icon name="search" size={18} color={colors.textSecondary} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        disableFullscreenUI
        style={[styles.input, {color: colors.text}]}
      />
      {value !== '' && (
        <IconButton
          icon="x"
          label="Clear search"
          color={colors.textSecondary}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.pill,
  },
  input: {...INPUT_TEXT, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md},
});
