import {useEffect, useMemo, useState} from 'react';
import {useSharedValue, withSpring} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useHaptics} from '../../../components/useHaptics';
import {dropTile, previewDrop} from '../../../domain/layoutEditing/dropTile';
import {findTile, getTile} from '../../../domain/layoutEditing/editLayout';
import {countPages, getPageIndex} from '../../../domain/packTiles';
import {usePanelStyle} from '../../../panel/PanelStyleContext';
import type {Fit} from '../../../panel/ScaleToFit';
import {SPRINGS} from '../../../theme/motion';
import type {LayoutEditor} from '../useLayoutEditor';
import {type Hover, type Point, toPageTile} from './dragGeometry';
import {useDragGesture} from './useDragGesture';

const PAGE_TURN_DELAY_MS = 700;

/** What the canvas shows: the draft, or during a drag the arrangement that a drop would give. */
export function useTileDrag(editor: LayoutEditor, fit: Fit, gridTop: number) {
  const {layout, setPageIndex} = editor;
  const {metrics} = usePanelStyle();
  const performHaptic = useHaptics();
  const corner = useSharedValue<Point>({x: 0, y: 0});
  const [drag, setDrag] = useState<(Hover & {pageIndex: number}) | null>(null);
  /** Outlasts `drag` until the dropped tile has settled. */
  const [liftedTileId, setLiftedTileId] = useState<string | null>(null);
  // A second finger can undo or remove the tile while the first one holds it.
  const liftedTile = findTile(layout, liftedTileId);
  const pageIndex = drag?.pageIndex ?? editor.pageIndex;

  const tiles = useMemo(
    () => (drag && liftedTile ? previewDrop(layout, drag.tileId, drag) : layout.tiles),
    [layout, drag, liftedTile],
  );
  const pageCount = drag
    ? Math.max(editor.pageCount + 1, countPages(tiles, layout))
    : editor.pageCount;

  const pageStep = drag?.pageStep ?? 0;
  const nextPageIndex = Math.max(0, Math.min(pageIndex + pageStep, editor.pageCount));
  useEffect(() => {
    if (nextPageIndex !== pageIndex) {
      const timer = setTimeout(() => {
        performHaptic('tick');
        setDrag(current => current && {...current, pageIndex: nextPageIndex});
        setPageIndex(nextPageIndex);
      }, PAGE_TURN_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [nextPageIndex, pageIndex, performHaptic, setPageIndex]);

  function liftTile(hover: Hover) {
    performHaptic('dragStart');
    setLiftedTileId(hover.tileId);
    setDrag({...hover, pageIndex});
  }

  function releaseTile({tileId, col, row}: Hover, isCanceled: boolean) {
    setDrag(null);
    if (isCanceled || !findTile(layout, tileId)) {
      setLiftedTileId(null);
      return;
    }
    const droppedLayout = dropTile(layout, tileId, {pageIndex, col, row});
    const {left, top} = toPageTile(getTile(droppedLayout, tileId), metrics);
    performHaptic('drop');
    editor.editTile(tileId, droppedLayout);
    corner.set(
      withSpring({x: left, y: top}, SPRINGS.sheet, isFinished => {
        if (isFinished) {
          scheduleOnRN(setLiftedTileId, null);
        }
      }),
    );
  }

  const gesture = useDragGesture({
    fit,
    gridTop,
    corner,
    tiles: layout.tiles
      .filter(tile => getPageIndex(tile, layout) === pageIndex)
      .map(tile => toPageTile(tile, metrics)),
    onLift: liftTile,
    onHover: hover => setDrag(current => current && {...current, ...hover}),
    onRelease: releaseTile,
  });

  return {gesture, corner, liftedTile, isDragging: drag !== null, tiles, pageIndex, pageCount};
}
