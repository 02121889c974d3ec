import {DEFAULT_DRAFT, MAX_UNDO_COUNT, recordEdit, undoEdit} from './layoutDraft';

const INITIAL_HISTORY = {draft: DEFAULT_DRAFT, previousDrafts: []};

test('undo restores the draft before the last edit', () => {
  const history = recordEdit(INITIAL_HISTORY, {...DEFAULT_DRAFT, panelPosition: 'top'});
  expect(undoEdit(history)).toEqual(INITIAL_HISTORY);
});

test('an edit that changes nothing adds no undo step', () => {
  expect(recordEdit(INITIAL_HISTORY, {...DEFAULT_DRAFT})).toBe(INITIAL_HISTORY);
});

test('undo without an edit changes nothing', () => {
  expect(undoEdit(INITIAL_HISTORY)).toBe(INITIAL_HISTORY);
});

test('the history keeps only the latest steps', () => {
  const history = Array.from({length: MAX_UNDO_COUNT + 1}, (_, index) => ({
    ...DEFAULT_DRAFT,
    panelPosition: index % 2 === 0 ? 'top' : 'center',
  })).reduce(recordEdit, INITIAL_HISTORY);
  expect(history.previousDrafts).toHaveLength(MAX_UNDO_COUNT);
});
