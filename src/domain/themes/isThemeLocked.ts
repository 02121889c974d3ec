import {colord, type Colord} from 'colord';
import {BUILT_IN_THEMES} from '../builtInThemes';
import type {Theme} from '../theme';
import {sampleGradient} from './color';
import {getBackgroundStops, type ThemeLook} from './themeLook';

// Differences up to these are not visible without a side-by-side comparison.
const CHANNEL_TOLERANCE = 8;
const CORNER_RADIUS_TOLERANCE = 2;
const TRANSPARENCY_TOLERANCE = 3;
const BLUR_TOLERANCE = 3;

const GRADIENT_SAMPLE_COUNT = 3;

function areColorsAlike(first: Colord, second: Colord): boolean {
  const a = first.toRgb();
  const b = second.toRgb();
  return (
    Math.max(Math.abs(a.r - b.r), Math.abs(a.g - b.g), Math.abs(a.b - b.b)) <= CHANNEL_TOLERANCE
  );
}

/** Compares samples, since different lists of stops can draw the same background. */
function areBackgroundsAlike(first: ThemeLook, second: ThemeLook): boolean {
  const firstSamples = sampleGradient(getBackgroundStops(first), GRADIENT_SAMPLE_COUNT);
  const secondSamples = sampleGradient(getBackgroundStops(second), GRADIENT_SAMPLE_COUNT);
  return firstSamples.every((sample, index) => {
    const counterpart = secondSamples[index];
    return counterpart !== undefined && areColorsAlike(sample, counterpart);
  });
}

/**
 * `style` is not compared: several styles draw the same colors alike. The numeric fields come
 * first because they reject most pairs before any color is parsed.
 */
function areLooksAlike(first: ThemeLook, second: ThemeLook): boolean {
  return (
    first.tileShape === second.tileShape &&
    Math.abs(first.cornerRadius - second.cornerRadius) <= CORNER_RADIUS_TOLERANCE &&
    Math.abs(first.transparency - second.transparency) <= TRANSPARENCY_TOLERANCE &&
    (second.transparency === 0 || Math.abs(first.blur - second.blur) <= BLUR_TOLERANCE) &&
    areColorsAlike(colord(first.accent), colord(second.accent)) &&
    areColorsAlike(colord(first.textColor), colord(second.textColor)) &&
    areBackgroundsAlike(first, second)
  );
}

/**
 * Edits, copies and share codes inherit `premium`. A code's flag can be forged, so a theme that
 * looks like a premium built-in is locked too.
 */
export function isThemeLocked(theme: ThemeLook & Pick<Theme, 'premium'>, isPro: boolean): boolean {
  if (isPro) {
    return false;
  }
  return (
    theme.premium ||
    (theme.bgType !== 'image' &&
      BUILT_IN_THEMES.some(builtIn => builtIn.premium && areLooksAlike(theme, builtIn)))
  );
}
