import {loadDictionary} from '@core/dictionary';

import {checkSpelling, formatLetter, splitLetters} from '../logic/spelling';

it('rejects ໄກ for ໄກ່ and reports the missing tone mark', () => {
  expect(checkSpelling('ໄກ່', 'ໄກ')).toEqual({
    isCorrect: false,
    missingLetters: ['\u0EC8'],
    extraLetters: [],
  });
});

it('requires the tone mark of ບໍ່', () => {
  expect(checkSpelling('ບໍ່', 'ບໍ').isCorrect).toBe(false);
});

it.each([
  ['ຊື່', 'ຊ\u0EC8\u0EB7'],
  ['ນ້ຳ', 'ນ\u0EB3\u0EC9'],
  ['ນ້ຳ', 'ນ\u0ECD\u0EC9າ'],
])('accepts an equivalent mark order for %s', (expected, actual) => {
  expect(checkSpelling(expected, actual).isCorrect).toBe(true);
});

it('rejects the right letters in the wrong order', () => {
  expect(checkSpelling('ໄປ', 'ປໄ')).toEqual({
    isCorrect: false,
    missingLetters: [],
    extraLetters: [],
  });
});

it('reports a letter that is used once too often', () => {
  expect(checkSpelling('ນາ', 'ນານ').extraLetters).toEqual(['ນ']);
});

it('shows only combining marks on a dotted circle', () => {
  expect(splitLetters('ໄກ່').map(formatLetter)).toEqual(['ໄ', 'ກ', '◌່']);
});

it('accepts every dictionary word spelt from its own tiles', async () => {
  const {entries} = await loadDictionary();

  expect(
    entries.filter(
      ({lao}) => !checkSpelling(lao, splitLetters(lao).join('')).isCorrect,
    ),
  ).toEqual([]);
});
