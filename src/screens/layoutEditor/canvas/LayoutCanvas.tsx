import {memo, useState} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import type {TilePlacement} from '../../../domain/layout';
import {getPageIndex} from '../../../domain/packTiles';
import {Panel} from '../../../panel/Panel';
import {PanelGrid} from '../../../panel/PanelGrid';
import {type Fit, ScaleToFit} from '../../../panel/ScaleToFit';
import {RADIUS, SPACING} from '../../../theme/dimensions';
import {Backdrop} from '../Backdrop';
import {useIsCompactEditor} from '../useIsCompactEditor';
import type {LayoutEditor} from '../useLayoutEditor';
import {CanvasTile} from './CanvasTile';
import {FreeCells} from './FreeCells';
import {LiftedTile} from './LiftedTile';
import {PAGE_TAB_WIDTH, PageTab} from './PageTab';
import {TilesOnlyPanel} from './TilesOnlyPanel';
import {useTileDrag} from './useTileDrag';

/** Memoized, so that opening a sheet over the canvas does not render its tiles. */
export const LayoutCanvas = memo(function Canvas({editor}: {editor: LayoutEditor}) {
  const isCompact = useIsCompactEditor();
  const Surface = isCompact ? TilesOnlyPanel : Panel;
  const [fit, setFit] = useState<Fit>({scale: 1, left: 0, top: 0});
  const [gridTop, setGridTop] = useState(0);
  const {gesture, corner, liftedTile, isDragging, tiles, pageIndex, pageCount} = useTileDrag(
    editor,
    fit,
    gridTop,
  );
  const mountedPageIndexes = [pageIndex - 1, pageIndex, pageIndex + 1].filter(
    index => index >= 0 && index < pageCount,
  );
  const tilesById = new Map(tiles.map(tile => [tile.id, tile]));
  const isNewPageNext = isDragging && pageIndex === editor.pageCount - 1;

  // The grid gets the draft's tiles, so that a drag only moves their views: reordering the view
  // under the finger would cancel the touch.
  function renderTile(draftTile: TilePlacement) {
    const tile = tilesById.get(draftTile.id) ?? draftTile;
    return (
      mountedPageIndexes.includes(getPageIndex(tile, editor.layout)) && (
        <CanvasTile
          key={tile.id}
          editor={editor}
          tile={tile}
          isLifted={tile.id === liftedTile?.id}
          isSelected={!isDragging && tile.id === editor.selectedTile?.id}
        />
      )
    );
  }

  return (
    <View role="group" aria-label="Panel canvas" style={styles.canvas}>
      <Backdrop />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill}>
          <Pressable
            aria-hidden
            accessible={false}
            onPress={() => editor.selectTile(null)}
            style={StyleSheet.absoluteFill}
          />
          <ScaleToFit
            onFit={setFit}
            style={[styles.panelArea, isCompact && styles.compactPanelArea]}
          >
            <Surface>
              <View onLayout={event => setGridTop(event.nativeEvent.layout.y)}>
                <PanelGrid
                  tiles={editor.layout.tiles}
                  pageIndex={pageIndex}
                  pageCount={pageCount}
                  hasFixedHeight
                  onPageChange={editor.setPageIndex}
                  renderTile={renderTile}
                >
                  {mountedPageIndexes.map(index => (
                    <FreeCells key={index} tiles={tiles} pageIndex={index} />
                  ))}
                </PanelGrid>
              </View>
            </Surface>
            {liftedTile && (
              <LiftedTile
                tile={liftedTile}
                corner={corner}
                gridTop={gridTop}
                isDragging={isDragging}
              />
            )}
          </ScaleToFit>
          {pageIndex > 0 && (
            <PageTab
              side="left"
              icon="chevron-left"
              label="Previous page"
              onPress={() => editor.setPageIndex(pageIndex - 1)}
            />
          )}
          {pageIndex < pageCount - 1 && (
            <PageTab
              side="right"
              icon={isNewPageNext ? 'plus' : 'chevron-right'}
              label={isNewPageNext ? 'New page' : 'Next page'}
              onPress={() => editor.setPageIndex(pageIndex + 1)}
            />
          )}
        </View>
      </GestureDetector>
    </View>
  );
});

const styles = StyleSheet.create({
  canvas: {flex: 1, borderRadius: RADIUS.card, overflow: 'hidden'},
  fill: {flex: 1},
  panelArea: {
    flex: 1,
    marginVertical: SPACING.md,
    marginHorizontal: PAGE_TAB_WIDTH + 6,
    pointerEvents: 'box-none',
  },
  compactPanelArea: {marginVertical: SPACING.xs},
});
