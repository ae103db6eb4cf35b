import {
  createMatchKey,
  type Direction,
  DIRECTIONS,
  selectSides,
} from '@core/text';

import {
  type DictionaryEntry,
  type DictionaryFile,
  type DictionaryPhrase,
  type PhraseTopic,
} from './dictionaryFile';

export interface Dictionary extends DictionaryFile {
  getEntry(id: string): DictionaryEntry | undefined;
  getPhrases(indexes: number[]): DictionaryPhrase[];
  getTopicPhrases(topic: PhraseTopic): DictionaryPhrase[];
  /** Returns the entry that translates exactly `text`. */
  findExactEntry(
    direction: Direction,
    text: string,
  ): DictionaryEntry | undefined;
  findExactPhrase(
    direction: Direction,
    text: string,
  ): DictionaryPhrase | undefined;
  createMatchKey(text: string): string;
}

export function createDictionary(file: DictionaryFile): Dictionary {
  const entriesById = new Map<string, DictionaryEntry>();
  const entriesByKey = new Map<string, DictionaryEntry>();
  const phrasesByKey = new Map<string, DictionaryPhrase>();
  const phrasesByTopic: Partial<Record<PhraseTopic, DictionaryPhrase[]>> = {};

  for (const entry of file.entries) {
    entriesById.set(entry.id, entry);
    for (const direction of DIRECTIONS) {
      if (entry.preferred === direction || entry.preferred === 'both') {
        // Headwords are stored normalised, so only case and spaces separate them from their keys.
        const key = selectSides(direction, entry)
          .source.toLowerCase()
          .replaceAll(' ', '');
        entriesByKey.set(direction + key, entry);
      }
    }
  }
  for (const phrase of file.phrases) {
    if (phrase.topic) {
      (phrasesByTopic[phrase.topic] ??= []).push(phrase);
    }
    phrase.zhKeys.forEach(key => phrasesByKey.set(`zh-lo${key}`, phrase));
    phrase.laoKeys.forEach(key => phrasesByKey.set(`lo-zh${key}`, phrase));
  }
  const createKey = (text: string): string =>
    createMatchKey(text, file.simplifiedCharacters);

  return {
    ...file,
    getEntry: id => entriesById.get(id),
    getPhrases: indexes => indexes.flatMap(index => file.phrases[index] ?? []),
    getTopicPhrases: topic => phrasesByTopic[topic] ?? [],
    findExactEntry: (direction, text) =>
      entriesByKey.get(direction + createKey(text)),
    findExactPhrase: (direction, text) =>
      phrasesByKey.get(direction + createKey(text)),
    createMatchKey: createKey,
  };
}
