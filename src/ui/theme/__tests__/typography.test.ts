import fc from 'fast-check';

import {splitScriptRuns} from '../typography';

it('gives each script its own run', () => {
  expect(splitScriptRuns('ນ້ຳ 水 water')).toEqual([
    {text: 'ນ້ຳ ', script: 'lao'},
    {text: '水', script: 'han'},
    {text: ' water', script: 'latin'},
  ]);
});

it('keeps a Lao mark in the run of its dotted circle', () => {
  expect(splitScriptRuns('◌່')).toEqual([{text: '◌່', script: 'lao'}]);
});

it('loses no character', () => {
  fc.assert(
    fc.property(fc.string({unit: 'grapheme'}), text => {
      expect(
        splitScriptRuns(text)
          .map(run => run.text)
          .join(''),
      ).toBe(text);
    }),
    {seed: 1},
  );
});
