import * as v from 'valibot';
import {PRESET_NAMES} from '../test/fakes/presets';

export const FONT_SCALES = ['1', '1.3', '2'] as const;

const SearchParamsSchema = v.object({
  scenario: v.optional(v.picklist(['ready', 'panel'])),
  device: v.optional(v.picklist(PRESET_NAMES), 'pixel-36'),
  clock: v.optional(v.picklist(['running', 'frozen']), 'running'),
  frame: v.optional(v.picklist(['auto', 'none']), 'auto'),
  fontScale: v.optional(v.picklist(FONT_SCALES), '1'),
  keyboard: v.optional(v.picklist(['on', 'off']), 'off'),
});

/** Throws on a parameter value that is not one of the listed ones. */
export function parsePreviewOptions(search: string) {
  const params = v.parse(SearchParamsSchema, Object.fromEntries(new URLSearchParams(search)));
  return {
    scenario: params.scenario,
    preset: params.device,
    isClockFrozen: params.clock === 'frozen',
    hasFrame: params.frame === 'auto',
    fontScale: Number(params.fontScale),
    hasKeyboard: params.keyboard === 'on',
  };
}

export type PreviewOptions = ReturnType<typeof parsePreviewOptions>;
