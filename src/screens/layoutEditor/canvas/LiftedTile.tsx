import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import type {TilePlacement} from '../../../domain/layout';
import {getSpanSize} from '../../../panel/panelMetrics';
import {usePanelStyle} from '../../../panel/PanelStyleContext';
import {SPRINGS} from '../../../theme/motion';
import {TileFace} from '../TileFace';
import type {Point} from './dragGeometry';
import {TileOutline} from './TileOutline';

const LIFTED_SCALE = 1.08;

interface LiftedTileProps {
  tile: TilePlacement;
  corner: SharedValue<Point>;
  gridTop: number;
  isDragging: boolean;
}

/** The tile under the finger. It is drawn outside the pager, so it stays put when the page turns. */
export function LiftedTile({tile, corner, gridTop, isDragging}: LiftedTileProps) {
  const {metrics} = usePanelStyle();
  const scale = useSharedValue(1);
  const motionStyle = useAnimatedStyle(() => ({
    transform: [{translateX: corner.get().x}, {translateY: corner.get().y}, {scale: scale.get()}],
  }));

  useEffect(() => {
    scale.set(withSpring(isDragging ? LIFTED_SCALE : 1, SPRINGS.sheet));
  }, [scale, isDragging]);

  return (
    <Animated.View style={[styles.tile, {top: gridTop}, getSpanSize(tile, metrics), motionStyle]}>
      <TileOutline tile={tile} isRaised />
      <TileFace tile={tile} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({tile: {position: 'absolute', left: 0, pointerEvents: 'none'}});
