import {useState} from 'react';
import type {Layout, TilePlacement} from '../../domain/layout';
import {findTile, getTile} from '../../domain/layoutEditing/editLayout';
import {countPages, getPageIndex} from '../../domain/packTiles';
import {type InstalledApps, useInstalledApps} from '../appPicker/useInstalledApps';
import {getTileName} from './tileNames';
import {type EditableDraft, useDraftHistory} from './useDraftHistory';

/** What the canvas, the list and the toolbar share. */
export interface LayoutEditor extends EditableDraft {
  layout: Layout;
  installedApps: InstalledApps;
  selectedTile: TilePlacement | undefined;
  pageCount: number;
  pageIndex: number;
  setPageIndex(pageIndex: number): void;
  /** Null clears the selection. */
  selectTile(tileId: string | null): void;
  /** Records `layout`, selects the tile and turns to its page. */
  editTile(tileId: string, layout: Layout): void;
  getTileName(tile: TilePlacement): string;
}

export function useLayoutEditor(): LayoutEditor {
  const editableDraft = useDraftHistory();
  const installedApps = useInstalledApps();
  const [selectedTileId, setSelectedTileId] = useState<string | null>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const {layout} = editableDraft.draft;
  const pageCount = countPages(layout.tiles, layout);

  return {
    ...editableDraft,
    layout,
    installedApps,
    selectedTile: findTile(layout, selectedTileId),
    pageCount,
    pageIndex: Math.min(pageIndex, pageCount - 1),
    setPageIndex,
    selectTile(tileId) {
      editableDraft.dismissUndoOffer();
      setSelectedTileId(tileId);
    },
    editTile(tileId, editedLayout) {
      editableDraft.editDraft({layout: editedLayout});
      setSelectedTileId(tileId);
      setPageIndex(getPageIndex(getTile(editedLayout, tileId), editedLayout));
    },
    getTileName: tile => getTileName(tile, installedApps),
  };
}
