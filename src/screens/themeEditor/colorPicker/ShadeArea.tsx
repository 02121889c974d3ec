import {colord, type HsvColor} from 'colord';
import {useId, useRef} from 'react';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {RADIUS, SPACING} from '../../../theme/dimensions';
import {AdjustableAxis} from './AdjustableAxis';
import {ColorThumb} from './ColorThumb';
import {HorizontalGradient} from './HorizontalGradient';
import {getPureHueColor} from './HueSlider';
import {toPercent} from './toPercent';

interface ShadeAreaProps {
  color: HsvColor;
  onChange(color: HsvColor): void;
}

/** Saturation grows to the right and brightness upward. */
export function ShadeArea({color, onChange}: ShadeAreaProps) {
  const shadowId = useId();
  const size = useRef({width: 1, height: 1});
  const pageOrigin = useRef({x: 0, y: 0});

  // On Android `locationX` is relative to whichever view is under the finger, so it is read once.
  function handleMove({nativeEvent: {pageX, pageY}}: GestureResponderEvent) {
    onChange({
      h: color.h,
      s: toPercent((100 * (pageX - pageOrigin.current.x)) / size.current.width),
      v: toPercent(100 - (100 * (pageY - pageOrigin.current.y)) / size.current.height),
    });
  }

  function handleGrant(event: GestureResponderEvent) {
    const {pageX, pageY, locationX, locationY} = event.nativeEvent;
    pageOrigin.current = {x: pageX - locationX, y: pageY - locationY};
    handleMove(event);
    // Keeps the native scroll view from taking over the drag.
    return true;
  }

  return (
    <View
      style={styles.area}
      onLayout={event => (size.current = event.nativeEvent.layout)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleGrant}
      onResponderMove={handleMove}
    >
      <View style={styles.layers}>
        <View style={styles.shades}>
          <HorizontalGradient colors={['#FFFFFF', getPureHueColor(color.h)]} />
          <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
            <Defs>
              <LinearGradient id={shadowId} x2="0%" y2="100%">
                <Stop offset={0} stopColor="#000000" stopOpacity={0} />
                <Stop offset={1} stopColor="#000000" />
              </LinearGradient>
            </Defs>
            <Rect width="100%" height="100%" fill={`url(#${shadowId})`} />
          </Svg>
        </View>
        <ColorThumb
          color={colord(color).toHex()}
          center={{left: `${color.s}%`, top: `${100 - color.v}%`}}
        />
        <AdjustableAxis
          label="Saturation"
          value={color.s}
          onChange={s => onChange({...color, s})}
        />
        <AdjustableAxis
          label="Brightness"
          value={color.v}
          onChange={v => onChange({...color, v})}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {flexGrow: 1, minHeight: 56, marginHorizontal: SPACING.lg, pointerEvents: 'box-only'},
  // Side by side, each axis is a full touch target however short the area is.
  layers: {...StyleSheet.absoluteFill, flexDirection: 'row'},
  shades: {...StyleSheet.absoluteFill, borderRadius: RADIUS.md, overflow: 'hidden'},
});
