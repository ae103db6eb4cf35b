import type {Utterance} from '@features/audio';
import {findPackageClip} from '@features/downloads';
import {
  type CourseManifest,
  getExample,
  type SpokenSentence,
  type Word,
} from '@core/api';

import type {LoadedCourse} from './loadCourse';

/** Returns the words in the order of `wordIds`. */
export function selectWords(
  manifest: CourseManifest,
  wordIds: string[],
): Word[] {
  return wordIds.flatMap(
    wordId => manifest.words.find(({id}) => id === wordId) ?? [],
  );
}

/** Also accepts a dialogue line. */
export function createWordUtterance(
  {packageDirectory}: LoadedCourse,
  word: SpokenSentence,
): Utterance {
  return {
    language: 'lo',
    text: word.lao,
    packageClip: findPackageClip(packageDirectory, word),
  };
}

export function createExampleUtterance(
  course: LoadedCourse,
  word: Word,
): Utterance {
  return createWordUtterance(course, getExample(word));
}
