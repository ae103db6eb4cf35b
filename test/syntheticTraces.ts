import fc from 'fast-check';

import type {RandomSource} from '../src/core/services/services';
import {getLetterTemplate} from '../src/features/handwriting/logic/letterTemplate';
import {
  MIN_TRACE_SIMILARITY,
  scoreTrace,
} from '../src/features/handwriting/logic/scoreTrace';
import {
  CANVAS_SIZE,
  resampleStroke,
  type Stroke,
} from '../src/features/handwriting/logic/stroke';

export const LETTERS = [...'ກຂຄງຈສຊຍດຕຖທນບປຜຝພຟມຢຣລວຫອຮໜໝ'];

const CENTER = CANVAS_SIZE / 2;
const POINT_SPACING = 10;
const MAX_OFFSET = 35;
const MAX_SCALE_ERROR = 0.08;
const MAX_SHEAR = 0.07;
const DRIFT = {amplitude: 22, wavelength: 700};
const TREMOR = {amplitude: 9, wavelength: 90};
const MAX_SENSOR_NOISE = 4;
const RANDOM_RESOLUTION = 2 ** 30;

type LetterPair = readonly [expectedLetter: string, drawnLetter: string];
type TraceGenerator = (letter: string, random: RandomSource) => Stroke;

const ALL_PAIRS = LETTERS.flatMap(expected =>
  LETTERS.map((drawn): LetterPair => [expected, drawn]),
);
export const SAME_LETTER_PAIRS = ALL_PAIRS.filter(
  ([expected, drawn]) => expected === drawn,
);
export const OTHER_LETTER_PAIRS = ALL_PAIRS.filter(
  ([expected, drawn]) => expected !== drawn,
);

export function createExactTrace(letter: string): Stroke {
  return resampleStroke(getLetterTemplate(letter).centerLine, POINT_SPACING);
}

/** A displaced, resized and slanted trace with slow drift, tremor and sensor noise. */
export function createJitteredTrace(
  letter: string,
  random: RandomSource,
): Stroke {
  const distortX = createAxisDistortion(random);
  const distortY = createAxisDistortion(random);
  return createExactTrace(letter).map(({x, y}, index) => ({
    x: distortX(x, y, index * POINT_SPACING),
    y: distortY(y, x, index * POINT_SPACING),
  }));
}

/** A contiguous half of a jittered trace. */
export function createHalfTrace(letter: string, random: RandomSource): Stroke {
  const trace = createJitteredTrace(letter, random);
  const halfLength = Math.floor(trace.length / 2);
  const startIndex = Math.round(random() * halfLength);
  return trace.slice(startIndex, startIndex + halfLength);
}

/** Lines between 5 to 29 random points within the bounding box of `letter`. */
export function createScribble(letter: string, random: RandomSource): Stroke {
  const trace = createExactTrace(letter);
  const generateCoordinate = (axis: 'x' | 'y') => {
    const values = trace.map(point => point[axis]);
    const minimum = Math.min(...values);
    return minimum + random() * (Math.max(...values) - minimum);
  };
  return Array.from({length: 5 + Math.floor(random() * 25)}, () => ({
    x: generateCoordinate('x'),
    y: generateCoordinate('y'),
  }));
}

export function measureAcceptanceRate(
  pairs: readonly LetterPair[],
  generateTrace: TraceGenerator,
  {seed, tracesPerPair}: {seed: number; tracesPerPair: number},
) {
  const random = createRandomSource(seed);
  const scores = pairs.flatMap(([expected, drawn]) =>
    Array.from({length: tracesPerPair}, () =>
      scoreTrace(expected, [generateTrace(drawn, random)]),
    ),
  );
  return (
    scores.filter(score => score >= MIN_TRACE_SIMILARITY).length / scores.length
  );
}

function createRandomSource(seed: number): RandomSource {
  const fractions = fc
    .nat(RANDOM_RESOLUTION - 1)
    .map(value => value / RANDOM_RESOLUTION);
  const [stream] = fc.sample(fc.infiniteStream(fractions, {noHistory: true}), {
    seed,
    numRuns: 1,
    unbiased: true,
  });
  return () => stream!.next().value;
}

function createAxisDistortion(random: RandomSource) {
  const generateError = (limit: number) => (2 * random() - 1) * limit;
  const createWave = ({amplitude, wavelength}: typeof DRIFT) => {
    const phase = generateError(Math.PI);
    const frequency = (2 * Math.PI * (1 + generateError(0.3))) / wavelength;
    return (distance: number) =>
      amplitude * Math.sin(phase + frequency * distance);
  };
  const offset = generateError(MAX_OFFSET);
  const scaleError = generateError(MAX_SCALE_ERROR);
  const shear = generateError(MAX_SHEAR);
  const calculateDrift = createWave(DRIFT);
  const calculateTremor = createWave(TREMOR);
  return (coordinate: number, crossCoordinate: number, distance: number) =>
    coordinate +
    offset +
    (coordinate - CENTER) * scaleError +
    (crossCoordinate - CENTER) * shear +
    calculateDrift(distance) +
    calculateTremor(distance) +
    generateError(MAX_SENSOR_NOISE);
}
