import {createLaoUtterance, type Utterance} from '@features/audio';
import type {WordStat} from '@features/progress';
import {
  getExample,
  type Sentence,
  type TeachingPoint,
  type Word,
} from '@core/api';
import type {DictionaryEntry} from '@core/dictionary';

/** A word or an example sentence. */
export interface SpokenText extends Sentence {
  utterance: Utterance;
  /** The words of a sentence, or the syllables of a word. */
  segments: string[];
}

/** `new` has never been answered; `known` has more correct answers than wrong ones. */
type Familiarity = 'new' | 'learning' | 'known';

export interface QuizWord extends SpokenText {
  id: string;
  familiarity: Familiarity;
  illustration?: string;
  teaches?: TeachingPoint;
  example?: SpokenText;
}

function getFamiliarity(stat: WordStat | undefined): Familiarity {
  if (!stat || stat.correct + stat.wrong === 0) {
    return 'new';
  }
  return stat.correct > stat.wrong ? 'known' : 'learning';
}

export function convertCourseWord(word: Word, stat?: WordStat): QuizWord {
  const example = getExample(word);
  return {
    ...word,
    familiarity: getFamiliarity(stat),
    utterance: createLaoUtterance(word),
    segments: word.syllables.map(({lao}) => lao),
    example: {
      ...example,
      utterance: createLaoUtterance(example),
      segments: word.exampleWords,
    },
  };
}

export function convertDictionaryEntry(
  entry: DictionaryEntry,
  stat?: WordStat,
): QuizWord {
  const syllables = entry.syllables.map(([lao]) => lao);
  return {
    ...entry,
    familiarity: getFamiliarity(stat),
    utterance: createLaoUtterance(entry),
    segments: syllables.length > 0 ? syllables : [entry.lao],
  };
}

function listSenses({en}: QuizWord): string[] {
  return en.toLowerCase().split(/;\s*/);
}

/** True when two words share a spelling, a sound, a meaning or a picture. */
export function areConfusable(first: QuizWord, second: QuizWord): boolean {
  return (
    first.lao === second.lao ||
    first.roman === second.roman ||
    first.zh === second.zh ||
    listSenses(first).some(sense => listSenses(second).includes(sense)) ||
    (Boolean(first.illustration) && first.illustration === second.illustration)
  );
}

/** Returns the first `count` candidates, without any that is confusable with an earlier one. */
export function selectDistinctWords(
  candidates: QuizWord[],
  count: number,
): QuizWord[] {
  const words: QuizWord[] = [];
  for (const candidate of candidates) {
    if (
      words.length < count &&
      !words.some(word => areConfusable(word, candidate))
    ) {
      words.push(candidate);
    }
  }
  return words;
}
