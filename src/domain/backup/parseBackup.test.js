import {createSampleText} from '../../../test/support/backupSamples';
import {MAX_LIST_LENGTH} from './backupFormat';
import {parseBackup} from './parseBackup';

const SAMPLE_TEXT = createSampleText();

test('a backup parses to its own content', () => {
  expect(parseBackup(SAMPLE_TEXT)).toEqual({ok: true, backup: JSON.parse(SAMPLE_TEXT)});
});

test.each([
  ['a byte order mark', `\uFEFF${SAMPLE_TEXT}`],
  ['CRLF line ends', SAMPLE_TEXT.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(JSON.parse(SAMPLE_TEXT), null, '\t')],
  ['no indentation', JSON.stringify(JSON.parse(SAMPLE_TEXT))],
  ['trailing newlines', `${SAMPLE_TEXT}\n\n`],
  ['decomposed accents', SAMPLE_TEXT.normalize('NFD')],
])('a file re-saved with %s parses as the original does', (_change, text) => {
  expect(parseBackup(text)).toEqual(parseBackup(SAMPLE_TEXT));
});

test('an image of 10 MB is accepted', () => {
  const text = createSampleText(json => (json.images[0] = 'A'.repeat(10_000_000)));

  expect(parseBackup(text).ok).toBe(true);
});

test.each([
  ['empty', ''],
  ['empty', '\uFEFF \r\n'],
  ['notBackup', 'Shopping list'],
  ['notBackup', 'null'],
  ['notBackup', '[]'],
  ['notBackup', '{"name": "other-app", "version": 2}'],
  ['notBackup', '{"name": "other'],
  ['incomplete', '// Mine\n{"format": "sidelight-backup", "version": 1}'],
  ['newerVersion', '{"format": "sidelight-backup", "version": 2}'],
])('the reason is "%s" for %j', (reason, text) => {
  expect(parseBackup(text)).toEqual({ok: false, reason});
});

test('a backup that is cut at any offset is incomplete', () => {
  const prefixes = Array.from({length: SAMPLE_TEXT.length - 1}, (_, index) =>
    SAMPLE_TEXT.slice(0, index + 1),
  );

  expect(new Set(prefixes.map(text => parseBackup(text).reason))).toEqual(new Set(['incomplete']));
});

test.each([
  ['The entry “layout” is missing.', json => delete json.layout],
  ['The entry “version” is not valid.', json => (json.version = '1')],
  ['The entry “themes.0.blur” is not valid.', json => (json.themes[0].blur = 99)],
  ['The entry “images.0” is not valid.', json => (json.images[0] = 'file:///data/x.jpg')],
  ['It has more than 2000 themes.', json => (json.themes = Array(MAX_LIST_LENGTH + 1).fill(0))],
  ['One of its themes has the same ID as another theme.', json => json.themes.push(json.themes[0])],
  ['One of its themes has the same ID as another theme.', json => (json.themes[0].id = 'frost')],
  ['Two of its profiles have the same ID.', json => json.profiles.push(json.profiles[0])],
  ['Two of its schedules have the same ID.', json => json.schedules.push(json.schedules[0])],
  ['Its active theme is missing.', json => json.themes.pop()],
  ['The picture of the theme “Sunset” is missing or misplaced.', json => json.images.pop()],
  ['The theme of the profile “Gym” is missing.', json => json.themes.shift()],
  ['The profile of one of its schedules is missing.', json => json.profiles.pop()],
])('a damaged backup is refused with: %s', (detail, edit) => {
  expect(parseBackup(createSampleText(edit))).toEqual({ok: false, reason: 'invalid', detail});
});
