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
import {countPages, sortByReadingOrder} from '../domain/packTiles';
import {PageDots} from './PageDots';
import {getSpanSize} from './panelMetrics';
import {PanelScrollView} from './PanelScrollView';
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
  /** Defaults to what the tiles need. */
  pageCount?: number;
  /** Shows every row and the page dots, so that moving a tile never changes the height. */
  hasFixedHeight?: boolean;
  /** The rows scroll vertically when the panel is too low for them; the page dots stay. */
  isScrollable?: boolean;
  /** Drawn on the strip, behind the tiles. */
  children?: ReactNode;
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
  pageCount: requestedPageCount,
  hasFixedHeight = false,
  isScrollable = false,
  children,
}: PanelGridProps) {
  const {metrics} = usePanelStyle();
  const isMotionReduced = useReducedMotion();
  const pagerRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrolledPageIndex = useRef(0);
  /** Set while the pager scrolls by itself. The pages that it passes are not reported. */
  const targetPageIndex = useRef<number | null>(null);
  const {width, gridRows} = metrics;
  const pageCount = requestedPageCount ?? countPages(tiles, metrics);
  const pageIndex = Math.min(requestedPageIndex, pageCount - 1);
  const {height} = getSpanSize(
    {w: 1, h: hasFixedHeight ? gridRows : countUsedRows(tiles, gridRows)},
    metrics,
  );

  // TalkBack follows this order.
  const tileElements = useMemo(
    () => sortByReadingOrder(tiles).map(renderTile),
    [tiles, renderTile],
  );

  useEffect(() => {
    if ((targetPageIndex.current ?? scrolledPageIndex.current) !== pageIndex) {
      targetPageIndex.current = pageIndex === scrolledPageIndex.current ? null : pageIndex;
      pagerRef.current?.scrollTo({x: pageIndex * width, animated: !isMotionReduced});
    }
  }, [pageIndex, width, isMotionReduced]);

  function handleScroll({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>) {
    scrolledPageIndex.current = Math.round(nativeEvent.contentOffset.x / width);
    if (targetPageIndex.current === null) {
      onPageChange?.(scrolledPageIndex.current);
    } else if (targetPageIndex.current === scrolledPageIndex.current) {
      targetPageIndex.current = null;
    }
  }

  const pager = (
    <ScrollView
      ref={pagerRef}
      horizontal
      pagingEnabled
      scrollEnabled={onPageChange !== undefined && pageCount > 1}
      showsHorizontalScrollIndicator={false}
      overScrollMode="never"
      scrollEventThrottle={32}
      onScroll={handleScroll}
      onScrollBeginDrag={() => (targetPageIndex.current = null)}
      // A page can be scrolled to only once it is laid out, and a new width moves its offset.
      onContentSizeChange={() =>
        pagerRef.current?.scrollTo({x: pageIndex * width, animated: false})
      }
      style={styles.pager}
    >
      <View style={[styles.strip, {width: width * pageCount, height}]}>
        {children}
        {tileElements}
      </View>
    </ScrollView>
  );
  return (
    <>
      {isScrollable ? <PanelScrollView>{pager}</PanelScrollView> : pager}
      {(hasFixedHeight || pageCount > 1) && (
        <PageDots pageIndex={pageIndex} pageCount={pageCount} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pager: {flexGrow: 0, marginVertical: -GLOW_MARGIN},
  strip: {marginVertical: GLOW_MARGIN},
});
