import isEqual from 'fast-deep-equal';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withSpring} from 'react-native-reanimated';
import {PressTarget} from '../../../components/PressTarget';
import type {TilePlacement} from '../../../domain/layout';
import {getPageIndex} from '../../../domain/packTiles';
import {getTileFrame} from '../../../panel/panelMetrics';
import {usePanelStyle} from '../../../panel/PanelStyleContext';
import {SPRINGS} from '../../../theme/motion';
import {getTileControlProps} from '../getTileControlProps';
import {TileFace} from '../TileFace';
import type {LayoutEditor} from '../useLayoutEditor';
import {TileOutline} from './TileOutline';

interface CanvasTileProps {
  editor: LayoutEditor;
  tile: TilePlacement;
  /** Leaves only a dashed outline where the tile will land. */
  isLifted: boolean;
  isSelected: boolean;
}

/** Each step of a drag packs new `tile` objects, of which only a few differ. */
export const CanvasTile = memo(function MovableTile({
  editor,
  tile,
  isLifted,
  isSelected,
}: CanvasTileProps) {
  const {metrics} = usePanelStyle();
  const {left, top, width, height} = getTileFrame(tile, metrics);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: withSpring(left, SPRINGS.large)},
      {translateY: withSpring(top, SPRINGS.large)},
    ],
  }));
  // The touch target includes the gaps, since the canvas shrinks the tile.
  const {gap} = metrics;
  const targetFrame = {width: width + gap, height: height + gap, margin: -gap / 2};

  return (
    <Animated.View style={[styles.cell, targetFrame, positionStyle]}>
      <PressTarget
        {...getTileControlProps(editor, tile, getPageIndex(tile, metrics))}
        pressedScale={isLifted ? 1 : undefined}
        style={[styles.fill, {padding: gap / 2}]}
      >
        <View style={styles.fill}>
          <View style={[styles.fill, isLifted && styles.hidden]}>
            <TileFace tile={tile} />
          </View>
          {(isLifted || isSelected) && <TileOutline tile={tile} isDashed={isLifted} />}
        </View>
      </PressTarget>
    </Animated.View>
  );
}, isEqual);

const styles = StyleSheet.create({
  cell: {position: 'absolute', left: 0, top: 0},
  fill: {flex: 1},
  hidden: {opacity: 0},
});
