import {memoizeSelector} from './memoizeSelector';

test('a change in a field that the selector did not read keeps the selection', () => {
  const select = memoizeSelector(({torch}) => ({torch}));

  expect(select({torch: 1, audio: 1})).toBe(select({torch: 1, audio: 2}));
});

test('a change in a field that the selector read gives a new selection', () => {
  const select = memoizeSelector(({torch}) => torch);
  select({torch: 1});

  expect(select({torch: 2})).toBe(2);
});

test('a field that was missing at first is followed too', () => {
  const select = memoizeSelector(({torch}) => torch);
  select({});

  expect(select({torch: 1})).toBe(1);
});

test('a field that only a later branch reads is followed from then on', () => {
  const select = memoizeSelector(state => (state.isGranted ? state.level : null));
  select({isGranted: false, level: 1});
  select({isGranted: true, level: 1});

  expect(select({isGranted: true, level: 2})).toBe(2);
});
