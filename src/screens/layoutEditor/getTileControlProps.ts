import {AccessibilityInfo, type AccessibilityActionEvent} from 'react-native';
import {getTileSize, type TilePlacement} from '../../domain/layout';
import {formatTileSize} from '../../domain/layoutEditing/describeLayout';
import {
  getListPosition,
  moveTileEarlier,
  moveTileLater,
  moveTileToPage,
} from '../../domain/layoutEditing/editLayout';
import type {LayoutEditor} from './useLayoutEditor';

function listMoveActions({layout}: LayoutEditor, tileId: string, pageIndex: number) {
  return [
    {
      name: 'moveEarlier',
      label: 'Move earlier',
      isAvailable: layout.tiles[0]?.id !== tileId,
      move: () => moveTileEarlier(layout, tileId),
    },
    {
      name: 'moveLater',
      label: 'Move later',
      isAvailable: layout.tiles.at(-1)?.id !== tileId,
      move: () => moveTileLater(layout, tileId),
    },
    {
      name: 'moveToPreviousPage',
      label: 'Move to previous page',
      isAvailable: pageIndex > 0,
      move: () => moveTileToPage(layout, tileId, pageIndex - 1),
    },
    {
      name: 'moveToNextPage',
      label: 'Move to next page',
      isAvailable: true,
      move: () => moveTileToPage(layout, tileId, pageIndex + 1),
    },
  ].filter(action => action.isAvailable);
}

/** The props of a tile's press target in either view: its label, selection and TalkBack moves. */
export function getTileControlProps(editor: LayoutEditor, tile: TilePlacement, pageIndex: number) {
  const actions = listMoveActions(editor, tile.id, pageIndex);

  function runAction({nativeEvent}: AccessibilityActionEvent) {
    const layout = actions.find(({name}) => name === nativeEvent.actionName)?.move();
    if (layout) {
      editor.editTile(tile.id, layout);
      const position = getListPosition(layout, tile.id);
      AccessibilityInfo.announceForAccessibility(
        `Moved to page ${position.pageIndex + 1}, position ${position.index + 1}`,
      );
    }
  }

  return {
    label: `${editor.getTileName(tile)}, ${formatTileSize(getTileSize(tile))}, page ${pageIndex + 1}`,
    'aria-selected': editor.selectedTile?.id === tile.id,
    accessibilityActions: actions.map(({name, label}) => ({name, label})),
    onAccessibilityAction: runAction,
    onPress: () => editor.selectTile(tile.id),
  };
}
