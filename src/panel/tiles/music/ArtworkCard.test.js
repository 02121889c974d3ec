import {colord} from 'colord';
import {BLACK, compositeColor, measureContrast, WHITE} from '../../../domain/themes/color';
import {ARTWORK_PALETTES} from './ArtworkCard';

test.each(Object.keys(ARTWORK_PALETTES))('the %s tint is readable over any artwork', name => {
  const {tint, text, secondaryText} = ARTWORK_PALETTES[name];

  const contrasts = [WHITE, BLACK].flatMap(artwork => {
    const surface = compositeColor(colord(tint), artwork);
    return [text, secondaryText].map(color =>
      measureContrast(compositeColor(colord(color), surface), surface),
    );
  });

  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
});
