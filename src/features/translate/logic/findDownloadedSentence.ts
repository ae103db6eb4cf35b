import type {Clip} from '@features/audio';
import {findPackageClip, loadDownloadedCourses} from '@features/downloads';
import {
  type CourseManifest,
  getExample,
  type SpokenSentence,
  type TranslateRequest,
} from '@core/api';
import type {Dictionary} from '@core/dictionary';
import type {Services} from '@core/services';

type SentenceIndex = Map<string, SpokenSentence>;

interface DownloadedSentence extends SpokenSentence {
  packageClip?: Clip;
}

const indexesByManifest = new WeakMap<CourseManifest, SentenceIndex>();

/** Indexes the words, examples and dialogue lines by direction and match key. */
function createSentenceIndex(
  dictionary: Dictionary,
  {words, units}: CourseManifest,
): SentenceIndex {
  const sentences = [
    ...units.flatMap(unit => unit.dialogue),
    ...words.map(getExample),
    ...words,
  ];
  return new Map(
    sentences.flatMap(sentence => [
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
): Promise<DownloadedSentence | undefined> {
  const key = direction + dictionary.createMatchKey(text);
  for (const {manifest, packageDirectory} of await loadDownloadedCourses(
    services,
  )) {
    const index =
      indexesByManifest.get(manifest) ??
      createSentenceIndex(dictionary, manifest);
    indexesByManifest.set(manifest, index);
    const sentence = index.get(key);
    if (sentence) {
      return {
        ...sentence,
        packageClip: findPackageClip(packageDirectory, sentence),
      };
    }
  }
  return undefined;
}
