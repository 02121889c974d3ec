import {useEffect, useState} from 'react';
import {AccessibilityInfo, Animated, StyleSheet} from 'react-native';
import {useColors} from '../../theme/ColorsContext';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../../theme/dimensions';
import {PressTarget} from '../PressTarget';
import {Text} from '../Text';
import {useSpringValue} from '../useSpringValue';
import type {SnackbarMessage} from './SnackbarContext';

const DURATION_MS = 5000;
const DURATION_WITH_ACTION_MS = 8000;
/** The snackbar covers the screen and does not scroll. */
const MAX_FONT_SCALE = 1.5;

interface SnackbarProps {
  message: SnackbarMessage;
  onDismiss(): void;
}

export function Snackbar({message: {text, action}, onDismiss}: SnackbarProps) {
  const colors = useColors();
  const progress = useSpringValue(1, 0);
  const translateY = progress.interpolate({inputRange: [0, 1], outputRange: [SPACING.lg, 0]});
  const minDurationMs = action ? DURATION_WITH_ACTION_MS : DURATION_MS;

  // Android's "Time to take action" accessibility setting can lengthen the duration.
  const [recommendedDurationMs, setRecommendedDurationMs] = useState(minDurationMs);
  useEffect(() => {
    AccessibilityInfo.getRecommendedTimeoutMillis(minDurationMs).then(setRecommendedDurationMs);
  }, [minDurationMs]);

  const durationMs = Math.max(minDurationMs, recommendedDurationMs);
  useEffect(() => {
    const timer = setTimeout(onDismiss, durationMs);
    return () => clearTimeout(timer);
  }, [durationMs, onDismiss]);

  return (
    <Animated.View
      style={[
        styles.snackbar,
        {backgroundColor: colors.inverse, opacity: progress, transform: [{translateY}]},
      ]}
    >
      <Text
        role="alert"
        color={colors.onInverse}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </Text>
      {action && (
        <PressTarget
          label={action.title}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
          style={styles.action}
        >
          <Text
            color={colors.onInverse}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.actionTitle}
          >
            {action.title}
          </Text>
        </PressTarget>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    width: '100%',
    maxWidth: 560,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.md,
  },
  text: {flex: 1, paddingHorizontal: SPACING.lg, paddingVertical: 14},
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '45%',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
  actionTitle: {fontWeight: '700'},
});
