import {useState} from 'react';
import {Pressable, StyleSheet, View, type ViewStyle} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import type {TilePlacement} from '../../../domain/layout';
import {getPageIndex} from '../../../domain/packTiles';
import {PanelGrid} from '../../../panel/PanelGrid';
import {type Fit, ScaleToFit} from '../../../panel/ScaleToFit';
import type {LayoutEditor} from '../useLayoutEditor';
import {CanvasPanel} from './CanvasPanel';
import {CanvasTile} from './CanvasTile';
import {FreeCells} from './FreeCells';
import {LiftedTile} from './LiftedTile';
import {PageTurnHint} from './PageTurnHint';
import {useTileDrag} from './useTileDrag';

interface CanvasContentProps {
  editor: LayoutEditor;
  isTilesOnly: boolean;
  /** Positions the area that the panel is scaled to fit. */
  panelAreaStyle: ViewStyle;
}

export function CanvasContent({editor, isTilesOnly, panelAreaStyle}: CanvasContentProps) {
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
  const isNewPageNext = pageIndex === editor.pageCount - 1;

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
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.fill}>
        <Pressable
          aria-hidden
          accessible={false}
          onPress={() => editor.selectTile(null)}
          style={StyleSheet.absoluteFill}
        />
        <ScaleToFit onFit={setFit} style={[styles.panelArea, panelAreaStyle]}>
          <CanvasPanel isTilesOnly={isTilesOnly}>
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
          </CanvasPanel>
          {liftedTile && (
            <LiftedTile
              tile={liftedTile}
              corner={corner}
              gridTop={gridTop}
              isDragging={isDragging}
            />
          )}
        </ScaleToFit>
        {isDragging && pageIndex > 0 && <PageTurnHint side="left" icon="chevron-left" />}
        {isDragging && pageIndex < pageCount - 1 && (
          <PageTurnHint side="right" icon={isNewPageNext ? 'plus' : 'chevron-right'} />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // The panel's box before scaling must not add to the scrollable area.
  fill: {flexGrow: 1, overflow: 'hidden'},
  panelArea: {flexGrow: 1, pointerEvents: 'box-none'},
});
