import {fitFontSize} from '../logic/fitFontSize';

const LINE = {width: 200, height: 40};

it('limits a short text by the height of its box', () => {
  expect(fitFontSize('出口', LINE)).toBeCloseTo(28, 0);
});

it('shrinks a long text to the width of its box', () => {
  expect(fitFontSize('字'.repeat(10), LINE)).toBeLessThanOrEqual(20);
});

it('wraps a paragraph instead of shrinking it to one line', () => {
  expect(
    fitFontSize('字'.repeat(40), {width: 200, height: 200}),
  ).toBeGreaterThan(20);
});

it('gives Lao vowel and tone marks no width', () => {
  const box = {width: 40, height: 40};

  expect(fitFontSize('ປີ້ງໄກ່', box)).toBe(fitFontSize('ປງໄກ', box));
});
