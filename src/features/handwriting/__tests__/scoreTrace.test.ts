import {
  createExactTrace,
  createHalfTrace,
  createJitteredTrace,
  createScribble,
  LETTERS,
  measureAcceptanceRate,
  OTHER_LETTER_PAIRS,
  SAME_LETTER_PAIRS,
} from '@test/syntheticTraces';

import {MIN_TRACE_SIMILARITY, scoreTrace} from '../logic/scoreTrace';
import {CANVAS_SIZE, type Stroke} from '../logic/stroke';

/** The y coordinate of the top of a letter without an ascender. */
const MEAN_LINE_Y = 215;

function listAcceptedLetters(transformTrace: (trace: Stroke) => Stroke[]) {
  return LETTERS.filter(
    letter =>
      scoreTrace(letter, transformTrace(createExactTrace(letter))) >=
      MIN_TRACE_SIMILARITY,
  );
}

function translateTrace(trace: Stroke, offset: number) {
  return trace.map(({x, y}) => ({x: x + offset, y: y + offset}));
}

function createZigzag(lineCount: number) {
  return Array.from({length: lineCount + 1}, (_, index) => ({
    x: (index % 2) * CANVAS_SIZE,
    y: (index / lineCount) * CANVAS_SIZE,
  }));
}

type TraceCase = [string, (trace: Stroke) => Stroke[]];

it.each<TraceCase>([
  ['an exact trace', trace => [trace]],
  ['a trace in the reverse direction', trace => [[...trace].reverse()]],
  [
    'strokes with gaps in another order',
    trace => [trace.slice(103), trace.slice(0, 50), trace.slice(53, 100)],
  ],
  ['a slightly displaced trace', trace => [translateTrace(trace, 45)]],
  [
    'a trace that shakes by the width of the glyph',
    trace => [
      trace.map(({x, y}, index) => ({
        x: x + 30 * Math.sin(index * 1.1),
        y: y + 30 * Math.sin(index * 0.9),
      })),
    ],
  ],
  [
    'a fast trace with few points',
    trace => [trace.filter((_, index) => index % 7 === 0)],
  ],
  ['a letter traced twice', trace => [trace, translateTrace(trace, 15)]],
  [
    'a trace beside an accidental tap',
    trace => [
      trace,
      [
        {x: 30, y: 30},
        {x: 40, y: 40},
      ],
    ],
  ],
])('accepts %s of every letter', (_, transformTrace) => {
  expect(listAcceptedLetters(transformTrace)).toEqual(LETTERS);
});

it.each<TraceCase>([
  ['a dot', trace => [trace.slice(0, 1)]],
  ['a short dash', trace => [trace.slice(0, 6)]],
  ['the first half', trace => [trace.slice(0, trace.length / 2)]],
  ['the second half', trace => [trace.slice(trace.length / 2)]],
  ['a trace without its head', trace => [trace.slice(45)]],
  ['a trace without its tail', trace => [trace.slice(0, -16)]],
  ['a trace far from the glyph', trace => [translateTrace(trace, 200)]],
  ['a trace with a surplus line', trace => [trace, createZigzag(1)]],
  ['a sparse scribble over the canvas', () => [createZigzag(4)]],
  ['a dense scribble over the canvas', () => [createZigzag(40)]],
])('rejects %s for every letter', (_, transformTrace) => {
  expect(listAcceptedLetters(transformTrace)).toEqual([]);
});

it('scores an empty canvas 0', () => {
  expect(scoreTrace('ກ', [])).toBe(0);
});

it('scores a remote stroke no lower than 0', () => {
  expect(scoreTrace('ກ', [translateTrace(createExactTrace('ກ'), 900)])).toBe(0);
});

it('scores an exact trace close to 1', () => {
  expect(scoreTrace('ກ', [createExactTrace('ກ')])).toBeCloseTo(1, 1);
});

it('rejects ບ for ປ', () => {
  expect(scoreTrace('ປ', [createExactTrace('ບ')])).toBeLessThan(
    MIN_TRACE_SIMILARITY,
  );
});

it.each([...'ປຝຟຢ'])('rejects %s without its ascender', letter => {
  const trace = createExactTrace(letter).filter(({y}) => y >= MEAN_LINE_Y);

  expect(scoreTrace(letter, [trace])).toBeLessThan(MIN_TRACE_SIMILARITY);
});

it('accepts at least 95% of jittered traces', () => {
  const rate = measureAcceptanceRate(SAME_LETTER_PAIRS, createJitteredTrace, {
    seed: 1,
    tracesPerPair: 10,
  });

  expect(rate).toBeGreaterThanOrEqual(0.95);
});

it('accepts at most 2% of jittered traces of other letters', () => {
  const rate = measureAcceptanceRate(OTHER_LETTER_PAIRS, createJitteredTrace, {
    seed: 2,
    tracesPerPair: 1,
  });

  expect(rate).toBeLessThanOrEqual(0.02);
});

it.each([
  ['ໜ', 'ໝ'],
  ['ຮ', 'ຣ'],
])(
  'accepts at most 20%% of jittered traces of %s for %s',
  (drawn, expected) => {
    const rate = measureAcceptanceRate(
      [[expected, drawn]],
      createJitteredTrace,
      {
        seed: 5,
        tracesPerPair: 100,
      },
    );

    expect(rate).toBeLessThanOrEqual(0.2);
  },
);

it('rejects an exact trace of every other letter', () => {
  const acceptedPairs = OTHER_LETTER_PAIRS.filter(
    ([expected, drawn]) =>
      scoreTrace(expected, [createExactTrace(drawn)]) >= MIN_TRACE_SIMILARITY,
  );

  expect(acceptedPairs).toEqual([]);
});

it('rejects random halves of a letter', () => {
  const rate = measureAcceptanceRate(SAME_LETTER_PAIRS, createHalfTrace, {
    seed: 3,
    tracesPerPair: 3,
  });

  expect(rate).toBe(0);
});

it('rejects random scribbles over the glyph', () => {
  const rate = measureAcceptanceRate(SAME_LETTER_PAIRS, createScribble, {
    seed: 4,
    tracesPerPair: 5,
  });

  expect(rate).toBe(0);
});
