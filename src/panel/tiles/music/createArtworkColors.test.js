import {colord} from 'colord';
import {BLACK, compositeColor, measureContrast, WHITE} from '../../../domain/themes/color';
import {createArtworkColors} from './createArtworkColors';

const SATURATED_COLORS = Array.from({length: 24}, (_, index) =>
  colord({h: index * 15, s: 100, l: 50}).toHex(),
);

function listContrasts({tint, text, secondaryText}) {
  return [WHITE, BLACK].flatMap(artwork => {
    const surface = compositeColor(colord(tint), artwork);
    return [text, secondaryText].map(color =>
      measureContrast(compositeColor(colord(color), surface), surface),
    );
  });
}

test.each([
  ['dark', '#FFFFFF'],
  ['light', '#000000'],
])('the %s tint is readable in any hue and over any artwork', (_name, text) => {
  const contrasts = SATURATED_COLORS.flatMap(sheet =>
    listContrasts(createArtworkColors({text, sheet})),
  );

  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
});
