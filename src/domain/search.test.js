import {filterBySearch, toSearchKey} from './search';

function search(labels, query) {
  const items = labels.map(label => ({label, searchKey: toSearchKey(label)}));
  return filterBySearch(items, query).map(item => item.label);
}

test.each([
  ['case', 'CAMERA', 'Camera'],
  ['accents in the label', 'cafe', 'Café'],
  ['accents in the query', 'mëtro', 'Metro'],
  ['letters with a stroke', 'lodz', 'Łódź'],
  ['the Turkish dotted capital I', 'iski', 'İSKİ'],
  ['punctuation', 'wifi', 'Wi-Fi'],
  ['surrounding spaces', ' notes\u00A0', 'Notes'],
  ['word order', 'volume ring', 'Ring volume'],
])('search ignores %s', (_, query, label) => {
  expect(search([label, 'Other'], query)).toEqual([label]);
});

test('an empty query keeps every item', () => {
  expect(search(['Clock', '微信'], '')).toEqual(['Clock', '微信']);
});

test('every word of the query must match', () => {
  expect(search(['Ring volume', 'Alarm volume'], 'alarm vol')).toEqual(['Alarm volume']);
});
