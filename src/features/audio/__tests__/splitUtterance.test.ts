import fc from 'fast-check';

import {MAX_SEGMENT_LENGTHS, splitUtterance} from '../logic/splitUtterance';

function splitText(language, text) {
  return splitUtterance({language, text}).map(segment => segment.text);
}

it('leaves a short text of several sentences whole', () => {
  expect(splitText('zh', '你好。谢谢！')).toEqual(['你好。谢谢！']);
});

it('splits at the end of a sentence rather than at a later comma', () => {
  const sentence = `${'早'.repeat(12)}，${'晚'.repeat(12)}。`;

  expect(splitText('zh', sentence + sentence)).toEqual([sentence, sentence]);
});

it('does not split a number at its separator', () => {
  const words = 'ລາຄາ'.repeat(24);

  expect(splitText('lo', `${words} 25.000 ກີບ`)).toEqual([words, '25.000 ກີບ']);
});

it('splits Lao without spaces at the start of a syllable', () => {
  expect(splitText('lo', 'ເຂົ້າໜຽວ'.repeat(14))).toEqual([
    'ເຂົ້າໜຽວ'.repeat(12),
    'ເຂົ້າໜຽວ'.repeat(2),
  ]);
});

it('leaves no segment of punctuation alone', () => {
  expect(splitText('zh', `${'好'.repeat(30)}。`).at(-1)).toBe('好好好。');
});

it('keeps every character, in segments within the limit', () => {
  const unit = fc.constantFrom(...'ເກ່າ好。， .5\n');
  fc.assert(
    fc.property(fc.string({unit, maxLength: 900, size: 'max'}), text => {
      const segments = splitText('lo', text);

      expect(segments.join('').replace(/\s/g, '')).toBe(
        text.replace(/\s/g, ''),
      );
      expect(
        Math.max(...segments.map(({length}) => length)),
      ).toBeLessThanOrEqual(MAX_SEGMENT_LENGTHS.lo);
    }),
  );
});
