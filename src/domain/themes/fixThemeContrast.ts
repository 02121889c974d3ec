import {colord, type Colord} from 'colord';
import {BLACK, formatHexColor, interpolateColors, WHITE} from './color';
import {isThemeReadable} from './themeContrast';
import type {ThemeLook} from './themeLook';

const BISECTION_STEP_COUNT = 6;

/** The background is most of what a theme looks like, so changing it costs the most. */
const BACKGROUND_COST_FACTOR = 3;

/** How far each field moves, from 0 (unchanged) to 1 (black, white or opaque). */
interface Adjustment {
  background: number;
  transparency: number;
  text: number;
}

/** The colors that the text and the background move toward. */
interface Targets {
  text: Colord;
  background: Colord;
}

function applyAdjustment<Look extends ThemeLook>(
  look: Look,
  targets: Targets,
  adjustment: Adjustment,
): Look {
  const moveColor = (color: string, target: Colord, fraction: number) =>
    formatHexColor(interpolateColors(colord(color), target, fraction));
  return {
    ...look,
    // An image's entry is its measured dominant color. The palette's tint adapts to it instead.
    bgColors:
      look.bgType === 'image'
        ? look.bgColors
        : look.bgColors.map(color => moveColor(color, targets.background, adjustment.background)),
    transparency: Math.round(look.transparency * (1 - adjustment.transparency)),
    textColor: moveColor(look.textColor, targets.text, adjustment.text),
  };
}

/** Bisects for the smallest fraction that `isEnough` accepts, given that it accepts 1. */
function findSmallestFraction(isEnough: (fraction: number) => boolean): number {
  if (isEnough(0)) {
    return 0;
  }
  let rejected = 0;
  let accepted = 1;
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const middle = (rejected + accepted) / 2;
    if (isEnough(middle)) {
      accepted = middle;
    } else {
      rejected = middle;
    }
  }
  return accepted;
}

/** Starts from the full adjustment, which is always readable, and reduces one field at a time. */
function findSmallestAdjustment(look: ThemeLook, targets: Targets): Adjustment {
  const adjustment: Adjustment = {background: 1, transparency: 1, text: 1};
  for (const field of ['background', 'transparency', 'text'] as const) {
    adjustment[field] = findSmallestFraction(fraction =>
      isThemeReadable(applyAdjustment(look, targets, {...adjustment, [field]: fraction})),
    );
  }
  return adjustment;
}

function createFix<Look extends ThemeLook>(look: Look, targets: Targets) {
  const adjustment = findSmallestAdjustment(look, targets);
  const fixed = applyAdjustment(look, targets, adjustment);
  const cost =
    adjustment.background * BACKGROUND_COST_FACTOR +
    (look.transparency - fixed.transparency) / 100 +
    Math.abs(colord(look.textColor).brightness() - colord(fixed.textColor).brightness());
  return {fixed, cost};
}

/**
 * Makes all of a theme's text readable with the smallest change: the text color first, then the
 * transparency, and the background only if those do not suffice. A readable theme is returned as is.
 */
export function fixThemeContrast<Look extends ThemeLook>(look: Look): Look {
  if (isThemeReadable(look)) {
    return look;
  }
  const lightText = createFix(look, {text: WHITE, background: BLACK});
  const darkText = createFix(look, {text: BLACK, background: WHITE});
  return lightText.cost <= darkText.cost ? lightText.fixed : darkText.fixed;
}
