import * as v from 'valibot';
import {createIntegerSchema, PackageNameSchema} from './fields';

export const HANDLE_SIDES = ['left', 'right'] as const;
export type HandleSide = (typeof HANDLE_SIDES)[number];

export const HANDLE_SIZES = ['small', 'medium', 'large'] as const;
export type HandleSize = (typeof HANDLE_SIZES)[number];

/** Android honors at most 200 dp of gesture exclusion per edge, so every height stays below it. */
export const HANDLE_HEIGHTS_DP: Record<HandleSize, number> = {small: 72, medium: 112, large: 168};

export const MIN_HANDLE_OPACITY_PCT = 10;
export const MAX_EDGE_INSET_DP = 40;

export const HandleConfigSchema = v.object({
  side: v.picklist(HANDLE_SIDES),
  size: v.picklist(HANDLE_SIZES),
  /** 0 puts the handle at the top of the usable height, 100 at its bottom. */
  positionPct: createIntegerSchema(0, 100),
  opacityPct: createIntegerSchema(MIN_HANDLE_OPACITY_PCT, 100),
  edgeInsetDp: createIntegerSchema(0, MAX_EDGE_INSET_DP),
  tapToOpen: v.boolean(),
  cornerSwipe: v.boolean(),
  hiddenInPackages: v.array(PackageNameSchema),
});
export type HandleConfig = v.InferOutput<typeof HandleConfigSchema>;

export const DEFAULT_HANDLE_CONFIG: HandleConfig = {
  side: 'right',
  size: 'medium',
  // Keyboards cover up to the lower half of the screen.
  positionPct: 35,
  opacityPct: 70,
  edgeInsetDp: 0,
  tapToOpen: false,
  cornerSwipe: false,
  hiddenInPackages: [],
};
