import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {useColors} from '../../theme/ColorsContext';
import {RADIUS, SPACING} from '../../theme/dimensions';
import type {CheckoutMessage} from './checkoutMessages';

/** The notice sits in the footer, which does not scroll. */
const MAX_FONT_SCALE = 1.3;

export function CheckoutNotice({icon, title, text, isError}: CheckoutMessage) {
  const colors = useColors();

  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      style={[styles.notice, {backgroundColor: isError ? colors.errorFill : colors.fillStrong}]}
    >
      <Icon name={icon} color={isError ? colors.errorIcon : colors.text} />
      <View style={styles.texts}>
        <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </Text>
        <Text variant="caption" tone="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
  },
  texts: {flex: 1, gap: 2},
});
