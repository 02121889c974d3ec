import {usePanGesture} from 'react-native-gesture-handler';
import {type SharedValue, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {usePanelStyle} from '../../../panel/PanelStyleContext';
import type {Fit} from '../../../panel/ScaleToFit';
import {LIFT_DELAY_MS} from '../liftDelay';
import {
  computeHover,
  findTileAt,
  type Hover,
  type PageTile,
  type Point,
  toPagePoint,
} from './dragGeometry';

export interface DragGestureOptions {
  fit: Fit;
  gridTop: number;
  /** The tiles of the visible page. */
  tiles: readonly PageTile[];
  /** Receives the lifted tile's top left corner on every frame. */
  corner: SharedValue<Point>;
  onLift(hover: Hover): void;
  /** Called only when the cell or the page step changes. */
  onHover(hover: Hover): void;
  onRelease(hover: Hover, isCanceled: boolean): void;
}

interface Grip {
  tile: PageTile;
  /** From the tile's top left corner to the finger. */
  offset: Point;
  hover: Hover;
}

/** Tracks the finger on the UI thread, in one gesture for the canvas, which no page turn moves. */
export function useDragGesture(options: DragGestureOptions) {
  const {fit, gridTop, tiles, corner, onLift, onHover, onRelease} = options;
  const {metrics} = usePanelStyle();
  const grip = useSharedValue<Grip | null>(null);

  return usePanGesture({
    activateAfterLongPress: LIFT_DELAY_MS,
    maxPointers: 1,
    onActivate: event => {
      'worklet';
      const finger = toPagePoint(event, fit, gridTop);
      const tile = findTileAt(finger, tiles, metrics.gap);
      if (tile) {
        const start = {x: tile.left, y: tile.top};
        const hover: Hover = {...computeHover(tile, start, finger, metrics), pageStep: 0};
        corner.set(start);
        grip.set({tile, offset: {x: finger.x - start.x, y: finger.y - start.y}, hover});
        scheduleOnRN(onLift, hover);
      }
    },
    onUpdate: event => {
      'worklet';
      const current = grip.get();
      if (!current) {
        return;
      }
      const finger = toPagePoint(event, fit, gridTop);
      const moved = {x: finger.x - current.offset.x, y: finger.y - current.offset.y};
      const hover = computeHover(current.tile, moved, finger, metrics);
      const {col, row, pageStep} = current.hover;
      corner.set(moved);
      if (hover.col !== col || hover.row !== row || hover.pageStep !== pageStep) {
        grip.set({...current, hover});
        scheduleOnRN(onHover, hover);
      }
    },
    onDeactivate: event => {
      'worklet';
      const current = grip.get();
      if (current) {
        grip.set(null);
        scheduleOnRN(onRelease, current.hover, event.canceled);
      }
    },
  });
}
