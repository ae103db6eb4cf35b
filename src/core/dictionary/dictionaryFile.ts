import type {Phrase} from '@core/api';

export type LaoTone =
  'lowRising' | 'highRising' | 'midLevel' | 'highFalling' | 'lowFalling';

type PartOfSpeech =
  | 'n'
  | 'v'
  | 'adj'
  | 'adv'
  | 'name'
  | 'time'
  | 'loc'
  | 'pron'
  | 'det'
  | 'num'
  | 'clf'
  | 'aux'
  | 'prep'
  | 'conj'
  | 'part'
  | 'intj';

/** In the order of the phrasebook. */
export const PHRASE_TOPICS = [
  'emergency',
  'basics',
  'shopping',
  'food',
  'transport',
  'hotel',
  'medical',
  'border',
  'work',
  'safety',
  'business',
  'services',
  'social',
  'daily',
  'signs',
] as const;
export type PhraseTopic = (typeof PHRASE_TOPICS)[number];

export interface DictionaryEntry {
  id: string;
  zh: string;
  lao: string;
  en: string;
  pos: PartOfSpeech;
  class?: string;
  classifier?: {lao: string; zh: string};
  roman: string;
  pinyin: string;
  syllables: [lao: string, roman: string, tone: LaoTone][];
  /** The directions in which this entry is the translation of its headword. */
  preferred: 'both' | 'zh-lo' | 'lo-zh' | 'none';
  /** Indexes into `phrases`. */
  examples: number[];
}

export type PhraseToken = [zh: string, lao: string, entryId: string | null];

export interface DictionaryPhrase extends Phrase {
  /** `null` for a course sentence or an example, which has no match keys. */
  topic: PhraseTopic | null;
  /** Match keys of every wording. */
  zhKeys: string[];
  laoKeys: string[];
  /** Aligned words in Lao order, and in Chinese order. */
  laoTokens: PhraseToken[];
  zhTokens: PhraseToken[];
  /** Indexes into `phrases`. */
  related: number[];
}

/** The output of the server's `export-dictionary` command. */
export interface DictionaryFile {
  simplifiedCharacters: Record<string, string>;
  /** Most frequent first. */
  entries: DictionaryEntry[];
  phrases: DictionaryPhrase[];
}

export async function readDictionaryFile(): Promise<DictionaryFile> {
  // A dynamic import defers evaluation, so the first screen does not wait for the dictionary.
  const module = await import('./generated/dictionary.json');
  return module.default as unknown as DictionaryFile;
}
