import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import type {TileShape} from '../../domain/theme';
import {usePanelStyle} from '../PanelStyleContext';
import {SQUIRCLE_PATH} from './squircle';
import {getGlowStyle, getOutlineStyle} from './surfaceStyles';

/** Corner radius over size. The squircle's only shapes its glow, from underneath the path. */
export const SHAPE_RADIUS_RATIOS: Record<TileShape, number> = {
  circle: 0.5,
  squircle: 0.38,
  rounded: 0.26,
  square: 0.07,
};

interface IconShapeProps {
  size: number;
  isActive: boolean;
  /** On a card, the inactive shape takes the track's color and has no outline. */
  isOnCard?: boolean;
  children: ReactNode;
}

/** The theme's tile shape, with its children centered. */
export function IconShape({size, isActive, isOnCard = false, children}: IconShapeProps) {
  const {theme, palette} = usePanelStyle();
  const inactiveFill = isOnCard ? palette.track : palette.tile;
  const fill = isActive ? palette.accent : inactiveFill;
  const outline = isActive || isOnCard ? null : palette.tileBorder;
  const isSquircle = theme.tileShape === 'squircle';
  return (
    <View
      style={[
        styles.shape,
        {width: size, height: size, borderRadius: size * SHAPE_RADIUS_RATIOS[theme.tileShape]},
        isActive && getGlowStyle(palette),
        !isSquircle && [{backgroundColor: fill}, getOutlineStyle(outline)],
      ]}
    >
      {isSquircle && (
        <Svg viewBox="0 0 100 100" width={size} height={size} style={StyleSheet.absoluteFill}>
          <Path d={SQUIRCLE_PATH} fill={fill} stroke={outline ?? 'none'} strokeWidth={100 / size} />
        </Svg>
      )}
      <View style={styles.shape}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({shape: {alignItems: 'center', justifyContent: 'center'}});
