import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useColors} from '../theme/ColorsContext';
import {SPACING} from '../theme/dimensions';

/** Content that ends with this much padding is not faded once it is scrolled to its end. */
export const BOTTOM_FADE_HEIGHT = SPACING.lg;

/** Follows a scroll view and fades its last dp, so that cut-off content reads as "more below". */
export function BottomFade() {
  const {background} = useColors();
  const gradientId = useId();

  return (
    <View style={styles.fade}>
      <Svg width="100%" height={BOTTOM_FADE_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={background} stopOpacity={0} />
            <Stop offset="1" stopColor={background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({fade: {marginTop: -BOTTOM_FADE_HEIGHT, pointerEvents: 'none'}});
