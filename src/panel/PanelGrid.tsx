import {type ComponentRef, type ReactNode, useEffect, useMemo, useRef} from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useReducedMotion} from '../components/useReducedMotion';
import type {TilePlacement} from '../domain/layout';
import {countPages} from '../domain/packTiles';
import {PageDots} from './PageDots';
import {getSpanSize} from './panelMetrics';
import {usePanelStyle} from './PanelStyleContext';
import {PlacedTile} from './PlacedTile';

/** Room for the glow of the first and the last row, which the pager would clip. */
const GLOW_MARGIN = 10;

export interface PanelGridProps {
  /** Packed for the grid of the surrounding `PanelStyleProvider`. */
  tiles: readonly TilePlacement[];
  pageIndex: number;
  /** Without it the user cannot turn the page. */
  onPageChange?(pageIndex: number): void;
  /** Returns a keyed element that positions itself on the strip of pages (`getTileFrame`). */
  renderTile?(tile: TilePlacement): ReactNode;
  /** Both default to what the tiles need. */
  pageCount?: number;
  rowCount?: number;
}

function renderPlacedTile(tile: TilePlacement) {
  return <PlacedTile key={tile.id} tile={tile} />;
}

function countUsedRows(tiles: readonly TilePlacement[], gridRows: number): number {
  return Math.max(1, ...tiles.map(tile => (tile.row % gridRows) + tile.h));
}

export function PanelGrid({
  tiles,
  pageIndex: requestedPageIndex,
  onPageChange,
  renderTile = renderPlacedTile,
  ...counts
}: PanelGridProps) {
  const {metrics} = usePanelStyle();
  const isMotionReduced = useReducedMotion();
  const pagerRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrolledOffset = useRef(0);
  const {width, gridRows} = metrics;
  const pageCount = counts.pageCount ?? countPages(tiles, metrics);
  const pageIndex = Math.min(requestedPageIndex, pageCount - 1);
  const {height} = getSpanSize(
    {w: 1, h: counts.rowCount ?? countUsedRows(tiles, gridRows)},
    metrics,
  );

  // TalkBack follows this order, and packing may put a later tile into an earlier hole.
  const tileElements = useMemo(
    () => [...tiles].sort((a, b) => a.row - b.row || a.col - b.col).map(renderTile),
    [tiles, renderTile],
  );

  useEffect(() => {
    if (Math.round(scrolledOffset.current / width) !== pageIndex) {
      pagerRef.current?.scrollTo({x: pageIndex * width, animated: !isMotionReduced});
    }
  }, [pageIndex, width, isMotionReduced]);

  function handleScroll({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>) {
    scrolledOffset.current = nativeEvent.contentOffset.x;
    onPageChange?.(Math.round(scrolledOffset.current / width));
  }

  return (
    <>
      <ScrollView
        // A new width moves the page boundaries, so the pager starts again from its first page.
        key={width}
        ref={pagerRef}
        horizontal
        pagingEnabled
        scrollEnabled={onPageChange !== undefined && pageCount > 1}
        showsHorizontalScrollIndicator={false}
        overScrollMode="never"
        scrollEventThrottle={32}
        onScroll={handleScroll}
        style={styles.pager}
      >
        <View style={[styles.strip, {width: width * pageCount, height}]}>{tileElements}</View>
      </ScrollView>
      {pageCount > 1 && <PageDots pageIndex={pageIndex} pageCount={pageCount} />}
    </>
  );
}

const styles = StyleSheet.create({
  pager: {flexGrow: 0, marginVertical: -GLOW_MARGIN},
  strip: {marginVertical: GLOW_MARGIN},
});
