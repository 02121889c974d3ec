import * as v from 'valibot';
import {createIntegerSchema, IdSchema, PackageNameSchema, TimestampSchema} from './fields';
import {RING_MODES} from './sound';
import {DEFAULT_THEME_ID} from './theme';
import {SHORTCUT_KEYS} from './tileKeys';

const PANEL_POSITIONS = ['top', 'center', 'bottom'] as const;
export type PanelPosition = (typeof PANEL_POSITIONS)[number];

const OPEN_ANIMATIONS = ['slide', 'fade', 'zoom', 'bounce'] as const;
export type OpenAnimation = (typeof OPEN_ANIMATIONS)[number];

const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export const DEFAULT_LAYOUT_ID = 'main';

export const SettingsSchema = v.object({
  serviceEnabled: v.boolean(),
  /** False until the panel has run once; Home shows the first-launch card until then. */
  hasCompletedSetup: v.boolean(),
  activeThemeId: IdSchema,
  activeLayoutId: IdSchema,
  activeProfileId: v.nullable(IdSchema),
  panelPosition: v.picklist(PANEL_POSITIONS),
  openAnimation: v.picklist(OPEN_ANIMATIONS),
  isPro: v.boolean(),
  lastVerifiedPurchaseAt: v.nullable(TimestampSchema),
  appearance: v.picklist(APPEARANCES),
  hapticsEnabled: v.boolean(),
  /** The last flashlight level. Android resets the level each time the torch goes off. */
  torchLevel: v.nullable(createIntegerSchema(1, 10_000)),
  /** Set while Do Not Disturb is on because this app chose silent mode. */
  ringModeBeforeSilent: v.nullable(v.picklist(RING_MODES)),
  /** From API 35 each app has a DND rule of its own, and Android reports only their union. */
  isOwnDndRuleOn: v.boolean(),
  /** The app that the user picked for a shortcut that had no handler. */
  shortcutApps: v.record(v.picklist(SHORTCUT_KEYS), PackageNameSchema),
  /** The recorder asks for the notification permission only once. */
  hasOfferedRecorderNotifications: v.boolean(),
});
export type Settings = v.InferOutput<typeof SettingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  serviceEnabled: false,
  hasCompletedSetup: false,
  activeThemeId: DEFAULT_THEME_ID,
  activeLayoutId: DEFAULT_LAYOUT_ID,
  activeProfileId: null,
  panelPosition: 'bottom',
  openAnimation: 'slide',
  isPro: false,
  lastVerifiedPurchaseAt: null,
  appearance: 'system',
  hapticsEnabled: true,
  torchLevel: null,
  ringModeBeforeSilent: null,
  isOwnDndRuleOn: false,
  shortcutApps: {},
  hasOfferedRecorderNotifications: false,
};
