import {normalizeText} from '@core/text';

const DOTTED_CIRCLE = '\u25CC';
/** Includes ຳ, whose ring is written above the previous consonant. */
const COMBINING_MARK = /[\u0EB1\u0EB3-\u0EBC\u0EC8-\u0ECD]/;
const SEPARATORS = /[\s-]/g;

export interface SpellingCheck {
  isCorrect: boolean;
  missingLetters: string[];
  extraLetters: string[];
}

/** Returns the letters and marks of `text` in normalised order. */
export function splitLetters(text: string): string[] {
  return Array.from(normalizeText(text.replace(SEPARATORS, '')));
}

export function isCombiningMark(letter: string): boolean {
  return COMBINING_MARK.test(letter);
}

export function formatLetter(letter: string): string {
  return isCombiningMark(letter) ? DOTTED_CIRCLE + letter : letter;
}

/** Removes one occurrence from `letters` for each of `removedLetters`. */
function subtractLetters(
  letters: string[],
  removedLetters: string[],
): string[] {
  return Array.from(
    removedLetters.reduce(
      (text, letter) => text.replace(letter, ''),
      letters.join(''),
    ),
  );
}

export function checkSpelling(expected: string, actual: string): SpellingCheck {
  const expectedLetters = splitLetters(expected);
  const actualLetters = splitLetters(actual);
  return {
    isCorrect: expectedLetters.join('') === actualLetters.join(''),
    missingLetters: subtractLetters(expectedLetters, actualLetters),
    extraLetters: subtractLetters(actualLetters, expectedLetters),
  };
}
