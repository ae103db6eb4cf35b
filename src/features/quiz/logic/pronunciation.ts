import {distance} from 'fastest-levenshtein';

import {MIN_PRONUNCIATION_SCORE} from '@features/progress';
import {createMatchKey} from '@core/text';

import type {Outcome, Question} from './question';

const PUNCTUATION = /[.,?!;:-]/g;

function normalizeSpeech(text: string): string {
  return createMatchKey(text).replace(PUNCTUATION, '');
}

function calculateSimilarity(first: string, second: string): number {
  const length = Math.max(first.length, second.length, 1);
  return Math.floor((100 * (length - distance(first, second))) / length);
}

/** Returns the normalised edit similarity, from 0 to 100. */
export function scorePronunciation(
  targetText: string,
  recognizedText: string,
): number {
  return calculateSimilarity(
    normalizeSpeech(targetText),
    normalizeSpeech(recognizedText),
  );
}

/** Scores a word or syllable against the closest part of `recognizedText`, which has no word boundaries. */
export function scoreSegment(segment: string, recognizedText: string): number {
  const expected = normalizeSpeech(segment);
  const actual = normalizeSpeech(recognizedText);
  let bestScore = 0;
  for (let start = 0; start < actual.length; start++) {
    for (let length = 1; length <= expected.length + 1; length++) {
      bestScore = Math.max(
        bestScore,
        calculateSimilarity(expected, actual.slice(start, start + length)),
      );
    }
  }
  return bestScore;
}

export function isPassingScore(score: number): boolean {
  return score >= MIN_PRONUNCIATION_SCORE;
}

/** The whole text decides the question, and each word's own score decides that word. */
export function gradeSpeech(
  {target, words}: Question<'repeat'>,
  recognizedText: string,
): Outcome {
  const score = scorePronunciation(target.lao, recognizedText);
  return {
    isCorrect: isPassingScore(score),
    wordAnswers: words.map(({id, lao}) => {
      const pronScore =
        lao === target.lao ? score : scoreSegment(lao, recognizedText);
      return {wordId: id, isCorrect: isPassingScore(pronScore), pronScore};
    }),
  };
}
