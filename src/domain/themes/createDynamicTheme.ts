import {argbFromHex, hexFromArgb, Hct} from '@material/material-color-utilities';
import {DYNAMIC_THEME_ID, type Theme} from '../theme';
import {defineTheme} from './defineTheme';

const NEUTRAL_COLOR = '#777777';

/** Below this chroma a color reads as gray, and its hue is noise. */
const MIN_CHROMA = 6;

const BACKGROUND = {minChroma: 14, maxChroma: 28, tone: 14};
const ACCENT = {minChroma: 36, maxChroma: 56, tone: 82};
const TEXT = {minChroma: 4, maxChroma: 4, tone: 97};

/** A fixed tone gives the same contrast for every hue. */
function createRoleColor(sourceColor: string, role: typeof BACKGROUND): string {
  const {hue, chroma} = Hct.fromInt(argbFromHex(sourceColor));
  const roleChroma =
    chroma < MIN_CHROMA ? 0 : Math.min(role.maxChroma, Math.max(role.minChroma, chroma));
  return hexFromArgb(Hct.from(hue, roleChroma, role.tone).toInt()).toUpperCase();
}

/** `wallpaperColors` lists the primary color first. Without any, the theme is neutral gray. */
export function createDynamicTheme(wallpaperColors: readonly string[] | null): Theme {
  const [primary = NEUTRAL_COLOR, secondary = primary] = wallpaperColors ?? [];
  const theme = defineTheme('glass', {
    id: DYNAMIC_THEME_ID,
    name: 'Dynamic',
    premium: false,
    bgColors: [createRoleColor(primary, BACKGROUND), createRoleColor(secondary, BACKGROUND)],
    accent: createRoleColor(primary, ACCENT),
    textColor: createRoleColor(primary, TEXT),
    tileShape: 'squircle',
    cornerRadius: 32,
    blur: 20,
    transparency: 16,
  });
  return {...theme, dynamic: true};
}
