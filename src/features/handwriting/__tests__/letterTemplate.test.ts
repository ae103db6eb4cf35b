/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import {Skia} from '@shopify/react-native-skia';

import {createExactTrace, LETTERS} from '@test/syntheticTraces';

import {getLetterTemplate, hasLetterTemplate} from '../logic/letterTemplate';
import {calculateDistance} from '../logic/stroke';

/** Half the width of a stem, plus the distance of a curve's control point from the outline. */
const MAX_OUTLINE_DISTANCE = 80;

function parseOutline(letter: string) {
  return Skia.Path.MakeFromSVGString(getLetterTemplate(letter).outline)!;
}

it.each(LETTERS)('keeps the centre line of %s inside its glyph', letter => {
  const outline = parseOutline(letter);
  const outsidePoints = createExactTrace(letter).filter(
    ({x, y}) => !outline.contains(x, y),
  );

  expect(outsidePoints).toEqual([]);
});

it.each(LETTERS)(
  'covers the whole glyph of %s with its centre line',
  letter => {
    const outline = parseOutline(letter);
    const trace = createExactTrace(letter);
    const uncoveredPoints = Array.from(
      {length: outline.countPoints()},
      (_, index) => outline.getPoint(index),
    ).filter(outlinePoint =>
      trace.every(
        point => calculateDistance(point, outlinePoint) > MAX_OUTLINE_DISTANCE,
      ),
    );

    expect(uncoveredPoints).toHaveLength(0);
  },
);

it.each(['າ', 'ກາ', 'ก', '', 'constructor'])(
  'has no template for "%s"',
  text => {
    expect(hasLetterTemplate(text)).toBe(false);
  },
);

it('has a template for every consonant', () => {
  expect(LETTERS.filter(hasLetterTemplate)).toEqual(LETTERS);
});

it('names a letter without a template in its error', () => {
  expect(() => getLetterTemplate('A')).toThrow('letter "A" has no');
});
