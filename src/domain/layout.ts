import * as v from 'valibot';
import {createIntegerSchema, IdSchema, PackageNameSchema} from './fields';
import {TILE_KEYS, TILE_KINDS} from './tileKeys';

export const MAX_TILE_COUNT = 200;

export interface Grid {
  gridCols: number;
  gridRows: number;
}

export const GRIDS: readonly Grid[] = [
  {gridCols: 3, gridRows: 4},
  {gridCols: 4, gridRows: 4},
  {gridCols: 4, gridRows: 5},
  {gridCols: 5, gridRows: 5},
];

export const TILE_SIZES = ['1x1', '2x1', '2x2'] as const;
export type TileSize = (typeof TILE_SIZES)[number];

const TilePlacementSchema = v.pipe(
  v.object({
    id: IdSchema,
    kind: v.picklist(TILE_KINDS),
    key: v.picklist(TILE_KEYS),
    packageName: v.nullable(PackageNameSchema),
    /** The page that the user chose. Each group starts a new page and may overflow onto more. */
    pageGroup: createIntegerSchema(0, MAX_TILE_COUNT),
    col: createIntegerSchema(0, 4),
    /** Counts through all pages: `pageIndex = floor(row / gridRows)`. */
    row: createIntegerSchema(0, MAX_TILE_COUNT * 5),
    w: createIntegerSchema(1, 2),
    h: createIntegerSchema(1, 2),
  }),
  v.check(tile => tile.h <= tile.w, 'The tile size must be 1x1, 2x1 or 2x2'),
  v.check(
    tile => (tile.key === 'app') === (tile.packageName !== null),
    'packageName must be set on app tiles and on no other',
  ),
);
export type TilePlacement = v.InferOutput<typeof TilePlacementSchema>;

export const LayoutSchema = v.pipe(
  v.object({
    id: IdSchema,
    gridCols: v.number(),
    gridRows: v.number(),
    tiles: v.pipe(v.array(TilePlacementSchema), v.maxLength(MAX_TILE_COUNT)),
  }),
  v.check(
    ({gridCols, gridRows}) =>
      GRIDS.some(grid => grid.gridCols === gridCols && grid.gridRows === gridRows),
    'gridCols and gridRows must be 3x4, 4x4, 4x5 or 5x5',
  ),
  v.check(
    ({tiles}) => new Set(tiles.map(tile => tile.id)).size === tiles.length,
    'Tile ids must be unique',
  ),
);
export type Layout = v.InferOutput<typeof LayoutSchema>;

export function getTileSize({w, h}: Pick<TilePlacement, 'w' | 'h'>): TileSize {
  if (h === 2) {
    return '2x2';
  }
  return w === 1 ? '1x1' : '2x1';
}

export const TILE_SPANS: Record<TileSize, Pick<TilePlacement, 'w' | 'h'>> = {
  '1x1': {w: 1, h: 1},
  '2x1': {w: 2, h: 1},
  '2x2': {w: 2, h: 2},
};
