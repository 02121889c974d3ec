import {findMakerGuide, GENERIC_GUIDE, getStepIntents, MAKER_GUIDES} from './makerGuides';
import {APP_INFO_INTENT} from './permissionPages';

test.each([
  ['Xiaomi', 'Redmi', 'Xiaomi'],
  ['Xiaomi', 'POCO', 'Xiaomi'],
  ['samsung', 'samsung', 'Samsung'],
  ['HUAWEI', 'HUAWEI', 'Huawei'],
  ['HONOR', 'HONOR', 'Honor'],
  ['OPPO', 'OPPO', 'Oppo'],
  ['realme', 'realme', 'Realme'],
  ['OnePlus', 'OnePlus', 'OnePlus'],
  ['vivo', 'iQOO', 'Vivo'],
  ['asus', 'asus', 'Asus'],
  ['TECNO MOBILE LIMITED', 'TECNO', 'Tecno'],
  ['INFINIX MOBILITY LIMITED', 'Infinix', 'Tecno'],
  ['motorola', 'motorola', 'Motorola'],
  ['Sony', 'Sony', 'Sony'],
  ['Google', 'google', 'Google'],
])('manufacturer %s with brand %s gets the %s guide', (manufacturer, brand, expectedName) => {
  expect(findMakerGuide({manufacturer, brand}).name).toBe(expectedName);
});

test('the brand takes precedence over the manufacturer', () => {
  expect(findMakerGuide({manufacturer: 'HUAWEI', brand: 'HONOR'}).name).toBe('Honor');
});

test("the manufacturer decides when the brand is a carrier's", () => {
  expect(findMakerGuide({manufacturer: 'SONY', brand: 'docomo'}).name).toBe('Sony');
});

test.each(['Fairphone', ''])('manufacturer "%s" gets the generic guide', manufacturer => {
  expect(findMakerGuide({manufacturer, brand: manufacturer})).toBe(GENERIC_GUIDE);
});

test('every step falls back to App info', () => {
  const steps = [...MAKER_GUIDES, GENERIC_GUIDE].flatMap(guide => guide.steps);

  expect(new Set(steps.map(step => getStepIntents(step).at(-1)))).toEqual(
    new Set([APP_INFO_INTENT]),
  );
});
