import {createTile} from '../defaultLayout';
import type {Layout, TilePlacement} from '../layout';
import {filterBySearch, toSearchKey} from '../search';
import {TILE_CATALOG} from '../tileCatalog';
import {TILE_KEYS, type TileKind} from '../tileKeys';

/** The app picker lists the rest. */
const MAX_APP_COUNT = 12;

const CATALOG_SECTIONS: readonly {title: string; kinds: readonly TileKind[]}[] = [
  {title: 'Tiles', kinds: ['toggle', 'recorder', 'screenshot']},
  {title: 'Sliders', kinds: ['slider']},
  {title: 'Widgets', kinds: ['widget', 'music']},
  {title: 'Shortcuts', kinds: ['shortcut']},
];

export interface TileSection {
  title: string;
  tiles: TilePlacement[];
}

function moveToEnd<Item>(items: readonly Item[], isMoved: (item: Item) => boolean): Item[] {
  return [...items.filter(item => !isMoved(item)), ...items.filter(isMoved)];
}

function searchCatalog(query: string): TileSection[] {
  return CATALOG_SECTIONS.map(({title, kinds}) => {
    const entries = TILE_KEYS.filter(key => kinds.includes(TILE_CATALOG[key].kind)).map(key => {
      const {label, shortLabel = ''} = TILE_CATALOG[key];
      return {key, searchKey: toSearchKey(`${label} ${shortLabel} ${title}`)};
    });
    return {title, tiles: filterBySearch(entries, query).map(({key}) => createTile(key))};
  });
}

/** The sections that match `query`. Tiles and sections that `layout` already has come last. */
export function listGallerySections(
  layout: Layout,
  apps: readonly {packageName: string; searchKey: string}[],
  query: string,
): TileSection[] {
  const addedIds = new Set(layout.tiles.map(tile => tile.id));
  const isAdded = (tile: TilePlacement) => addedIds.has(tile.id);
  const appTiles = filterBySearch(apps, query)
    .slice(0, MAX_APP_COUNT)
    .map(({packageName}) => createTile('app', {packageName}));
  const sections = [...searchCatalog(query), {title: 'Apps', tiles: appTiles}]
    .filter(({tiles}) => tiles.length > 0)
    .map(({title, tiles}) => ({title, tiles: moveToEnd(tiles, isAdded)}));
  return moveToEnd(sections, ({tiles}) => tiles.every(isAdded));
}
