import {useId} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import Svg, {Circle, Defs, Pattern, Rect} from 'react-native-svg';
import {useDevice} from '../device/DeviceContext';
import {usePanelStyle} from './PanelStyleContext';
import {getOutlineStyle} from './parts/surfaceStyles';

/** The theme's image, fill, pattern and edge. It fills its parent. */
export function PanelBackground() {
  const {Gradient} = useDevice().views;
  const {theme, palette} = usePanelStyle();
  const patternId = useId();
  const borderRadius = theme.cornerRadius;
  return (
    <View aria-hidden style={[styles.background, {borderRadius}]}>
      {theme.bgType === 'image' && theme.bgImageUri !== null && (
        <Image
          source={{uri: theme.bgImageUri}}
          blurRadius={theme.blur}
          resizeMode="cover"
          style={[StyleSheet.absoluteFill, {opacity: palette.imageOpacity}]}
        />
      )}
      {palette.background.length > 1 ? (
        <Gradient colors={palette.background} style={StyleSheet.absoluteFill} />
      ) : (
        <View style={[StyleSheet.absoluteFill, {backgroundColor: palette.background[0]}]} />
      )}
      {palette.pattern !== null && (
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Defs>
            <Pattern id={patternId} width={22} height={22} patternUnits="userSpaceOnUse">
              <Circle cx={5.5} cy={5.5} r={2} fill={palette.pattern} />
              <Circle cx={16.5} cy={16.5} r={2} fill={palette.pattern} />
            </Pattern>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
        </Svg>
      )}
      <View
        style={[StyleSheet.absoluteFill, {borderRadius}, getOutlineStyle(palette.panelBorder)]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  background: {...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none'},
});
