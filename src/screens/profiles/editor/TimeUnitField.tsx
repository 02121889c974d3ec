import {type ComponentRef, type Ref, useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {useIsShortWindow} from '../../../components/useIsShortWindow';
import {useColors} from '../../../theme/ColorsContext';
import {RADIUS, SPACING} from '../../../theme/dimensions';
import {INPUT_TEXT} from '../../../theme/typography';
import {useIsTypingInSmallWindow} from '../../shared/useIsTypingInSmallWindow';

interface TimeUnitFieldProps {
  ref?: Ref<ComponentRef<typeof TextInput>>;
  label: 'Hour' | 'Minute';
  text: string;
  hasError: boolean;
  onChangeText(text: string): void;
  onStep(direction: 1 | -1): void;
  onBlur(): void;
}

/** Two digits that can be typed or stepped. */
export function TimeUnitField({
  ref,
  label,
  text,
  hasError,
  onChangeText,
  onStep,
  onBlur,
}: TimeUnitFieldProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const isShortWindow = useIsShortWindow();
  const hasSteppers = !useIsTypingInSmallWindow();
  const validBorderColor = isFocused ? colors.accent : colors.surface;
  const borderColor = hasError ? colors.errorIcon : validBorderColor;

  return (
    <View style={[styles.column, !hasSteppers && styles.withoutSteppers]}>
      {hasSteppers && (
        <IconButton
          icon="chevron-up"
          label={`Later ${label.toLowerCase()}`}
          onPress={() => onStep(1)}
        />
      )}
      <View
        style={[
          styles.box,
          isShortWindow && styles.smallBox,
          {backgroundColor: colors.surface, borderColor},
        ]}
      >
        <TextInput
          ref={ref}
          aria-label={label}
          value={text}
          inputMode="numeric"
          maxLength={2}
          selectTextOnFocus
          allowFontScaling={false}
          cursorColor={colors.accent}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          style={[styles.input, isShortWindow && styles.smallInput, {color: colors.text}]}
        />
      </View>
      {hasSteppers && (
        <IconButton
          icon="chevron-down"
          label={`Earlier ${label.toLowerCase()}`}
          onPress={() => onStep(-1)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {alignItems: 'center'},
  box: {width: 92, height: 80, flexDirection: 'row', borderWidth: 2, borderRadius: RADIUS.card},
  input: {
    ...INPUT_TEXT,
    padding: 0,
    fontSize: 46,
    fontWeight: '500',
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
  withoutSteppers: {paddingVertical: SPACING.md},
  smallBox: {width: 76, height: 64},
  smallInput: {fontSize: 36},
});
