import {memo, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useColors} from '../theme/ColorsContext';
import {SPACING} from '../theme/dimensions';
import {Deferred} from './Deferred';

/** Content that ends with this much padding is not faded once it is scrolled to its end. */
export const BOTTOM_FADE_HEIGHT = SPACING.lg;

/** Follows a scroll view and fades its last dp, so that cut-off content reads as "more below". */
export const BottomFade = memo(function Fade() {
  const {background} = useColors();
  const gradientId = useId();

  return (
    <View style={styles.fade}>
      <Deferred>
        <Svg width="100%" height={BOTTOM_FADE_HEIGHT}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={background} stopOpacity={0} />
              <Stop offset="1" stopColor={background} stopOpacity={1} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </Deferred>
    </View>
  );
});

const styles = StyleSheet.create({
  fade: {height: BOTTOM_FADE_HEIGHT, marginTop: -BOTTOM_FADE_HEIGHT, pointerEvents: 'none'},
});
