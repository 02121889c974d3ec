import {type Layout, TILE_SPANS, type TilePlacement, type TileSize} from './layout';
import {packTiles} from './packTiles';
import {DEFAULT_LAYOUT_ID} from './settings';
import {TILE_CATALOG} from './tileCatalog';
import type {TileKey} from './tileKeys';

/** The tile has no position until it is packed. */
export function createTile(
  key: TileKey,
  options: {pageGroup?: number; size?: TileSize; packageName?: string} = {},
): TilePlacement {
  const {kind, defaultSize} = TILE_CATALOG[key];
  const {pageGroup = 0, size = defaultSize, packageName = null} = options;
  const id = packageName === null ? key : `${key}.${packageName}`;
  return {id, kind, key, packageName, pageGroup, col: 0, row: 0, ...TILE_SPANS[size]};
}

const DEFAULT_GRID = {gridCols: 4, gridRows: 5};

const WIDE_KEYS: readonly TileKey[] = ['wifi', 'flashlight'];

const PAGES: readonly (readonly TileKey[])[] = [
  [
    'wifi',
    'music',
    'flashlight',
    'brightness',
    'volume_media',
    'mobile_data',
    'bluetooth',
    'ring_mode',
    'dnd',
    'rotation',
    'recorder',
    'screenshot',
    'camera',
  ],
  [
    'calendar',
    'battery',
    'volume_ring',
    'volume_alarm',
    'volume_notification',
    'location',
    'hotspot',
    'nfc',
    'qr_scanner',
    'calculator',
    'timer',
    'lock_screen',
    'power_menu',
  ],
];

export const DEFAULT_LAYOUT: Layout = {
  id: DEFAULT_LAYOUT_ID,
  ...DEFAULT_GRID,
  tiles: packTiles(
    PAGES.flatMap((keys, pageGroup) =>
      keys.map(key =>
        createTile(key, {pageGroup, size: WIDE_KEYS.includes(key) ? '2x1' : undefined}),
      ),
    ),
    DEFAULT_GRID,
  ),
};
