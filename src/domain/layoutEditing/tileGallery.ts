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

function searchCatalog(query: string): TileSection[] {
  return CATALOG_SECTIONS.map(({title, kinds}) => {
    const entries = TILE_KEYS.filter(key => kinds.includes(TILE_CATALOG[key].kind)).map(key => {
      const {label, shortLabel = ''} = TILE_CATALOG[key];
      return {key, searchKey: toSearchKey(`${label} ${shortLabel} ${title}`)};
    });
    return {title, tiles: filterBySearch(entries, query).map(({key}) => createTile(key))};
  });
}

/** The sections that have a match for `query`. In each, the tiles that `layout` lacks come first. */
export function listGallerySections(
  layout: Layout,
  apps: readonly {packageName: string; searchKey: string}[],
  query: string,
): TileSection[] {
  const addedIds = new Set(layout.tiles.map(tile => tile.id));
  const appTiles = filterBySearch(apps, query)
    .slice(0, MAX_APP_COUNT)
    .map(({packageName}) => createTile('app', {packageName}));
  return [...searchCatalog(query), {title: 'Apps', tiles: appTiles}]
    .filter(({tiles}) => tiles.length > 0)
    .map(({title, tiles}) => ({
      title,
      tiles: tiles.sort((a, b) => Number(addedIds.has(a.id)) - Number(addedIds.has(b.id))),
    }));
}
