import {
  calculateShapeError,
  compareSamples,
  type Sample,
  sampleStroke,
} from './compareSamples';
import {getLetterTemplate} from './letterTemplate';
import type {Stroke} from './stroke';

export const MIN_TRACE_SIMILARITY = 0.7;

/** Scores exactly `MIN_TRACE_SIMILARITY`. About half of the ascender that distinguishes ປ from ບ. */
const MAX_PEAK_DISTANCE = 88;
/** Trace length over template length. It allows tracing the letter twice. */
const MAX_LENGTH_RATIO = 2.5;
/** Letters of a group differ by little more than an unsteady trace differs from its own letter. */
const CONFUSABLE_GROUPS = [
  'ກຄດຕ',
  'ຍນບມ',
  'ສອ',
  'ທຫ',
  'ຣຮ',
  'ລວ',
  'ໜໝ',
  'ບປ',
  'ຍຢ',
  'ພຟ',
  'ຂຊ',
  'ປຢ',
];
/** A confusable letter matches when its error is below this fraction of the expected letter's. */
const CONFUSABLE_ERROR_RATIO = 0.85;
const CONFUSABLE_SCORE_FACTOR = 0.6;

/** Returns the similarity of `strokes` to the template of `letter`, from 0 to 1. */
export function scoreTrace(letter: string, strokes: readonly Stroke[]): number {
  const template = sampleLetter(letter);
  const trace = strokes.flatMap(sampleStroke);
  if (trace.length === 0 || trace.length > template.length * MAX_LENGTH_RATIO) {
    return 0;
  }
  const {peakDistance, parallelism} = compareSamples(trace, template);
  const similarity = Math.min(scorePeakDistance(peakDistance), parallelism);
  if (similarity < MIN_TRACE_SIMILARITY) {
    return similarity;
  }
  const shapeError = calculateShapeError(trace, template);
  const matchesOtherLetter = listConfusableLetters(letter).some(
    otherLetter =>
      calculateShapeError(trace, sampleLetter(otherLetter)) <
      shapeError * CONFUSABLE_ERROR_RATIO,
  );
  return matchesOtherLetter ? similarity * CONFUSABLE_SCORE_FACTOR : similarity;
}

function sampleLetter(letter: string): Sample[] {
  return sampleStroke(getLetterTemplate(letter).centerLine);
}

function scorePeakDistance(peakDistance: number): number {
  const penalty =
    (1 - MIN_TRACE_SIMILARITY) * (peakDistance / MAX_PEAK_DISTANCE) ** 2;
  return Math.max(0, 1 - penalty);
}

function listConfusableLetters(letter: string): string[] {
  return CONFUSABLE_GROUPS.filter(group => group.includes(letter))
    .flatMap(group => [...group])
    .filter(otherLetter => otherLetter !== letter);
}
