import {parseHexColor} from './parseHexColor';

test.each([
  '#AABBCC',
  '#abc',
  'aabbcc',
  ' # AA BB CC\n',
  '##aabbcc',
  '0xAABBCC',
  '#aabbcc;',
  '＃ＡＡＢＢＣＣ',
  '\u200E#AABBCC',
])('reads %j', text => {
  expect(parseHexColor(text)).toBe('#AABBCC');
});

test.each(['', '#', '#ab', '#abcd', '#AABBCCDD', '#GGGGGG', 'red'])('refuses %j', text => {
  expect(parseHexColor(text)).toBeNull();
});
