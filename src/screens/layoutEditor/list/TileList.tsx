import isEqual from 'fast-deep-equal';
import {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import DraggableFlatList, {
  type DragEndParams,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import {useHaptics} from '../../../components/useHaptics';
import {moveTile} from '../../../domain/layoutEditing/editLayout';
import {
  getRowPosition,
  type LayoutRow,
  listLayoutRows,
} from '../../../domain/layoutEditing/layoutRows';
import {RADIUS} from '../../../theme/dimensions';
import {SPRINGS} from '../../../theme/motion';
import type {LayoutEditor} from '../useLayoutEditor';
import {PageHeading} from './PageHeading';
import {TileRow} from './TileRow';
import {useScrollToRow} from './useScrollToRow';

/** More than Android's touch slop. Otherwise the library's drag can take a swipe from the list. */
const DRAG_ACTIVATION_DISTANCE = 12;
/** With the library's 30 dp, lifting the last row in view scrolls the list before any move. */
const AUTOSCROLL_THRESHOLD = 12;

interface KeyedRow extends LayoutRow {
  key: string;
}

function listIds(rows: readonly LayoutRow[]): string[] {
  return rows.map(row => row.id);
}

export function TileList({editor}: {editor: LayoutEditor}) {
  const {layout} = editor;
  const performHaptic = useHaptics();
  // The library keeps a row shifted until that row's layout changes. When packing overrules the
  // dropped order, some rows end where they began, so new keys mount them afresh.
  const [keyVersion, setKeyVersion] = useState(0);
  const rows = useMemo(
    () => listLayoutRows(layout).map(row => ({...row, key: `${keyVersion}:${row.id}`})),
    [layout, keyVersion],
  );
  const scrollProps = useScrollToRow<KeyedRow>(
    rows.findIndex(row => row.id === editor.selectedTile?.id),
  );

  function dropRow({data: droppedRows, from, to}: DragEndParams<KeyedRow>) {
    const tile = droppedRows[to]?.tile;
    if (!tile || from === to) {
      return;
    }
    const movedLayout = moveTile(layout, tile.id, getRowPosition(droppedRows, to));
    editor.editTile(tile.id, movedLayout);
    if (!isEqual(listIds(listLayoutRows(movedLayout)), listIds(droppedRows))) {
      setKeyVersion(version => version + 1);
    }
  }

  function renderRow({item: {tile, pageIndex}, drag, isActive}: RenderItemParams<KeyedRow>) {
    if (!tile) {
      return <PageHeading pageIndex={pageIndex} isNewPage={pageIndex === editor.pageCount} />;
    }
    const rowIndex = rows.findIndex(row => row.id === tile.id);
    return (
      <TileRow
        editor={editor}
        tile={tile}
        pageIndex={pageIndex}
        isFirstOnPage={!rows[rowIndex - 1]?.tile}
        isLastOnPage={!rows[rowIndex + 1]?.tile}
        isLifted={isActive}
        onLift={drag}
      />
    );
  }

  return (
    <DraggableFlatList
      {...scrollProps}
      data={rows}
      keyExtractor={row => row.key}
      renderItem={renderRow}
      initialNumToRender={12}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      autoscrollThreshold={AUTOSCROLL_THRESHOLD}
      animationConfig={SPRINGS.sheet}
      onDragBegin={() => performHaptic('dragStart')}
      onPlaceholderIndexChange={() => performHaptic('tick')}
      onRelease={() => performHaptic('drop')}
      onDragEnd={dropRow}
      containerStyle={styles.container}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, borderRadius: RADIUS.card, overflow: 'hidden'},
  fill: {flex: 1},
});
