import fc from 'fast-check';
import {themeArbitrary} from '../../../test/support/themeArbitraries';
import {getPreviewBackdrop} from './getPreviewBackdrop';

test('every theme has a backdrop of at least two opaque colors', () => {
  fc.assert(
    fc.property(themeArbitrary, theme => {
      expect(getPreviewBackdrop(theme).join('')).toMatch(/^(#[0-9A-F]{6}){2,}$/);
    }),
    {seed: 4},
  );
});
