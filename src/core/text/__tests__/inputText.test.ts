import {isBlank, isTooLong} from '../inputText';
import {detectLanguage} from '../language';

it.each([
  ['ສະບາຍດີ', 'lo'],
  ['你好', 'zh'],
  ['25.000.000 ກີບ!!!', 'lo'],
  ['我要 ນ້ຳກ້ອນ', 'lo'],
  ['我xiang mai', undefined],
  ['สวัสดี', undefined],
  ['12:30', undefined],
])('detects the language of %s as %s', (text, expectedLanguage) => {
  expect(detectLanguage(text)).toBe(expectedLanguage);
});

it('counts zero-width characters as whitespace', () => {
  expect(isBlank(' \u200B\u3000\uFEFF\n')).toBe(true);
});

it('accepts 500 emoji, which are 1,000 UTF-16 code units', () => {
  expect(isTooLong('😀'.repeat(500))).toBe(false);
});

it('rejects 501 code points', () => {
  expect(isTooLong('好'.repeat(501))).toBe(true);
});
