import {loadDownloadedCourses} from '@features/downloads';
import {
  type CourseManifest,
  listSpokenSentences,
  type SpokenSentence,
  type TranslateRequest,
} from '@core/api';
import type {Dictionary} from '@core/dictionary';
import type {Services} from '@core/services';

type SentenceIndex = Map<string, SpokenSentence>;

const indexesByManifest = new WeakMap<CourseManifest, SentenceIndex>();

/** Indexes the words, examples and dialogue lines by direction and match key. */
function createSentenceIndex(
  dictionary: Dictionary,
  manifest: CourseManifest,
): SentenceIndex {
  return new Map(
    listSpokenSentences(manifest).flatMap(sentence => [
      [`zh-lo${dictionary.createMatchKey(sentence.zh)}`, sentence],
      [`lo-zh${dictionary.createMatchKey(sentence.lao)}`, sentence],
    ]),
  );
}

/** Returns the word, example or dialogue line of a downloaded course that exactly matches `text`. */
export async function findDownloadedSentence(
  services: Services,
  dictionary: Dictionary,
  {direction, text}: TranslateRequest,
): Promise<SpokenSentence | undefined> {
  const key = direction + dictionary.createMatchKey(text);
  for (const {manifest} of await loadDownloadedCourses(services)) {
    const index =
      indexesByManifest.get(manifest) ??
      createSentenceIndex(dictionary, manifest);
    indexesByManifest.set(manifest, index);
    const sentence = index.get(key);
    if (sentence) {
      return sentence;
    }
  }
  return undefined;
}
