import * as v from 'valibot';
import {createIntegerSchema, IdSchema} from '../fields';
import type {ProfileSettings, SwitchChoice} from '../profile';
import {RING_MODES} from '../sound';

/** In the order in which results list them. */
export const SETTING_KEYS = ['ringMode', 'dnd', 'brightness', 'rotation', 'theme'] as const;
export type SettingKey = (typeof SETTING_KEYS)[number];

const BrightnessSchema = v.union([
  v.object({percent: createIntegerSchema(0, 100)}),
  // Several raw values share one percent, so a value to restore is kept raw.
  v.object({rawValue: v.number(), isAdaptive: v.boolean()}),
]);
export type BrightnessValue = v.InferOutput<typeof BrightnessSchema>;

/** What an apply, an undo or a restore writes. An absent setting is left as it is. */
export const SettingValuesSchema = v.partial(
  v.object({
    ringMode: v.picklist(RING_MODES),
    dnd: v.boolean(),
    /** In values to restore: DND was on only by the rule of the user or of another app. */
    isDndForeign: v.boolean(),
    brightness: BrightnessSchema,
    rotation: v.boolean(),
    theme: IdSchema,
  }),
);
export type SettingValues = v.InferOutput<typeof SettingValuesSchema>;

function convertChoice(choice: SwitchChoice): boolean | undefined {
  return choice === 'leave' ? undefined : choice === 'on';
}

export function getProfileValues(profile: ProfileSettings): SettingValues {
  return {
    ringMode: profile.ringMode === 'leave' ? undefined : profile.ringMode,
    dnd: convertChoice(profile.dnd),
    brightness: profile.brightness === null ? undefined : {percent: profile.brightness},
    rotation: convertChoice(profile.rotation),
    theme: profile.themeId ?? undefined,
  };
}

/** The settings of `preferred`, and those of `fallback` where `preferred` has none. */
export function mergeValues(preferred: SettingValues, fallback: SettingValues): SettingValues {
  return {
    ringMode: preferred.ringMode ?? fallback.ringMode,
    dnd: preferred.dnd ?? fallback.dnd,
    isDndForeign: (preferred.dnd === undefined ? fallback : preferred).isDndForeign,
    brightness: preferred.brightness ?? fallback.brightness,
    rotation: preferred.rotation ?? fallback.rotation,
    theme: preferred.theme ?? fallback.theme,
  };
}
