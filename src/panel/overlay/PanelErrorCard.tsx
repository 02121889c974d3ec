import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {PressTarget} from '../../components/PressTarget';
import {Text} from '../../components/Text';
import {DARK_COLORS} from '../../theme/colors';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../../theme/dimensions';
import {MAX_FONT_SCALE} from '../panelMetrics';
import {useReportBounds} from './useReportBounds';

/** Uses nothing from the theme or the layout, since either may have caused the error. */
export function PanelErrorCard({onRetry}: {onRetry(): void}) {
  const reportBounds = useReportBounds();
  return (
    <View style={styles.window}>
      <View role="alert" onLayout={reportBounds} style={styles.card}>
        <Icon name="alert-circle" size={48} color={DARK_COLORS.textSecondary} />
        <Text
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          variant="heading"
          color={DARK_COLORS.text}
          style={styles.message}
        >
          The panel couldn't be shown. Your settings are safe.
        </Text>
        <PressTarget label="Try again" onPress={onRetry} style={styles.button}>
          <Text maxFontSizeMultiplier={MAX_FONT_SCALE} variant="label" color={DARK_COLORS.onAccent}>
            Try again
          </Text>
        </PressTarget>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: DARK_COLORS.scrim,
  },
  card: {
    width: 288,
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
    borderRadius: RADIUS.sheet,
    backgroundColor: DARK_COLORS.raised,
  },
  message: {textAlign: 'center'},
  button: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    borderRadius: RADIUS.pill,
    backgroundColor: DARK_COLORS.accent,
  },
});
