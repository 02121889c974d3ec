import {useState, type ReactNode} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {useColors} from '../theme/ColorsContext';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../theme/dimensions';
import {INPUT_TEXT} from '../theme/typography';
import {Text} from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string | null;
  /** Shown below the field while there is no error. */
  hint?: string;
  counter?: {count: number; max: number};
  /** A control inside the field, such as Paste. */
  trailing?: ReactNode;
}

export function TextField({label, error, hint, counter, trailing, ...inputProps}: TextFieldProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.outline;
  const borderColor = error ? colors.errorIcon : validBorderColor;
  const message = error || hint;

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" style={styles.inset}>
        {label}
      </Text>
      <View style={[styles.box, {borderColor, backgroundColor: colors.surface}]}>
        <TextInput
          {...inputProps}
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          onFocus={event => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, {color: colors.text}]}
        />
        {trailing}
      </View>
      {Boolean(message || counter) && (
        <View style={[styles.footer, styles.inset]}>
          <Text
            role={error ? 'alert' : undefined}
            aria-live="polite"
            variant="caption"
            tone={error ? 'error' : 'secondary'}
            style={styles.message}
          >
            {message}
          </Text>
          {counter && (
            <Text
              variant="caption"
              tone={counter.count > counter.max ? 'error' : 'secondary'}
              isTabular
            >
              {`${counter.count}/${counter.max}`}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  inset: {paddingHorizontal: SPACING.md},
  box: {flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: RADIUS.lg},
  input: {
    ...INPUT_TEXT,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  multiline: {minHeight: 96, maxHeight: 160, textAlignVertical: 'top'},
  footer: {flexDirection: 'row', gap: SPACING.md},
  message: {flex: 1},
});
