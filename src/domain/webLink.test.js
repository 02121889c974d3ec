import {MAX_LINK_LENGTH, parseWebLink} from './webLink';

test.each([
  ['https://example.com', 'example.com'],
  ['http://Shop.Example.com:8080/menu?table=4#drinks', 'shop.example.com'],
  ['https://bank.example@other.example/login', 'other.example'],
  ['https://other.example#@bank.example', 'other.example'],
  ['https://other.example/@bank.example', 'other.example'],
  ['http://[2001:db8::1]/', '[2001:db8::1]'],
  ['https://example.com/café', 'example.com'],
])('the host of %s is %s', (url, host) => {
  expect(parseWebLink(url)).toEqual({url, host});
});

test('outer white space is removed and the scheme is put in lower case', () => {
  expect(parseWebLink(' HTTPS://EXAMPLE.COM/A\n').url).toBe('https://EXAMPLE.COM/A');
});

test.each([
  ['plain text', 'example.com'],
  ['an intent URI', 'intent://scan/#Intent;scheme=https;end'],
  ['a file URI', 'file:///sdcard/notes.txt'],
  ['a link inside a sentence', 'See https://example.com'],
  ['a link followed by text', 'https://example.com and more'],
  ['a link without a host', 'https:///path'],
  ['a backslash', 'https://other.example\\@bank.example'],
  ['two user info separators', 'https://a@bank.example@other.example'],
  ['a Cyrillic letter in the host', 'https://ex\u0430mple.com'],
  ['a percent-encoded host', 'https://%65xample.com'],
  ['a direction override', 'https://example.com/\u202Efdp.exe'],
  ['a line break', 'https://exam\nple.com'],
])('%s is not a link', (_description, text) => {
  expect(parseWebLink(text)).toBeNull();
});

test('a URL one character over the limit is not a link', () => {
  const url = 'https://example.com/'.padEnd(MAX_LINK_LENGTH, 'a');

  expect(parseWebLink(url)).not.toBeNull();
  expect(parseWebLink(`${url}a`)).toBeNull();
});
