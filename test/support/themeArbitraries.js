import fc from 'fast-check';
import * as v from 'valibot';
import {NameSchema} from '../../src/domain/name';
import {
  BACKGROUND_TYPES,
  MAX_BACKGROUND_COLORS,
  MAX_BLUR,
  MAX_CORNER_RADIUS,
  THEME_STYLES,
  TILE_SHAPES,
} from '../../src/domain/theme';

export const colorArbitrary = fc
  .tuple(fc.nat(255), fc.nat(255), fc.nat(255))
  .map(channels => `#${Buffer.from(channels).toString('hex').toUpperCase()}`);

const nameArbitrary = fc
  .oneof(fc.string({unit: 'grapheme', maxLength: 30}), fc.string({maxLength: 30}))
  .map(text => v.safeParse(NameSchema, text))
  .filter(result => result.success)
  .map(result => result.output);

/** Any theme that the editor can save. */
export const themeArbitrary = fc
  .record(
    {
      name: nameArbitrary,
      premium: fc.boolean(),
      style: fc.constantFrom(...THEME_STYLES),
      bgType: fc.constantFrom(...BACKGROUND_TYPES),
      bgColors: fc.array(colorArbitrary, {minLength: 1, maxLength: MAX_BACKGROUND_COLORS}),
      blur: fc.nat(MAX_BLUR),
      cornerRadius: fc.nat(MAX_CORNER_RADIUS),
      tileShape: fc.constantFrom(...TILE_SHAPES),
      accent: colorArbitrary,
      textColor: colorArbitrary,
      transparency: fc.nat(100),
    },
    {noNullPrototype: true},
  )
  .map(fields => ({
    ...fields,
    id: 'saved',
    builtIn: false,
    dynamic: false,
    bgImageUri: fields.bgType === 'image' ? 'file:///themes/image.jpg' : null,
    createdAt: '2027-01-12T09:41:00.000Z',
  }));
