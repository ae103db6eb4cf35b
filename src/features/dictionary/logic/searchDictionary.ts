import type {
  Dictionary,
  DictionaryEntry,
  DictionaryPhrase,
} from '@core/dictionary';
import {detectLanguage, getDirectionFrom, normalizeText} from '@core/text';

import {
  createKeyColumn,
  findRows,
  type KeyColumn,
  type MatchKind,
} from './keyColumn';
import {
  foldEnglish,
  foldLetters,
  foldPinyin,
  foldRomanLoosely,
  getPinyinTones,
  removeLaoToneMarks,
  replaceEnglishVowels,
} from './searchKeys';

const MAX_RESULT_COUNT = 60;
const HAN_OR_LAO_CHARACTER = /[\u0E80-\u0EFF\u3400-\u9FFF]/;

type SearchResult = DictionaryEntry | DictionaryPhrase;

type ColumnName =
  'script' | 'tonelessLao' | 'english' | 'pinyin' | 'roman' | 'looseRoman';

export interface SearchIndex {
  dictionary: Dictionary;
  /** Words, most frequent first, then phrases. */
  rows: SearchResult[];
  columns: Record<ColumnName, KeyColumn>;
}

type Lookup = [column: ColumnName, key: string];
/** Lookups whose matches rank equally. */
type Tier = [kind: MatchKind, lookups: Lookup[]];

export function isEntry(result: SearchResult): result is DictionaryEntry {
  return 'pos' in result;
}

export function createSearchIndex(dictionary: Dictionary): SearchIndex {
  const {entries} = dictionary;
  const phrases = dictionary.phrases.filter(phrase => phrase.topic);
  const rows = [...entries, ...phrases];
  const scriptKeys = [
    ...entries.map(({zh, lao}) =>
      `${zh}|${lao}`.toLowerCase().replaceAll(' ', ''),
    ),
    ...phrases.map(({zhKeys, laoKeys}) => [...zhKeys, ...laoKeys].join('|')),
  ];
  const romanKeys = rows.map(row => row.roman);
  return {
    dictionary,
    rows,
    columns: {
      script: createKeyColumn(scriptKeys),
      tonelessLao: createKeyColumn(scriptKeys, removeLaoToneMarks),
      english: createKeyColumn(
        rows.map(row => row.en.replaceAll('; ', '|')),
        foldEnglish,
      ),
      pinyin: createKeyColumn(
        rows.map(row => row.pinyin),
        foldPinyin,
      ),
      roman: createKeyColumn(romanKeys, foldLetters),
      looseRoman: createKeyColumn(romanKeys, foldRomanLoosely),
    },
  };
}

function listScriptTiers(matchKey: string): Tier[] {
  const strict: Lookup[] = [['script', matchKey]];
  const loose: Lookup[] = [['tonelessLao', removeLaoToneMarks(matchKey)]];
  return [
    ['exact', strict],
    ['exact', loose],
    ['prefix', loose],
    ['substring', loose],
  ];
}

function listLatinTiers(query: string): Tier[] {
  const english: Lookup = ['english', foldEnglish(query).trim()];
  const phonetic: Lookup[] = [
    ['pinyin', foldPinyin(query)],
    ['roman', foldLetters(query)],
  ];
  const loose: Lookup[] = [
    ['looseRoman', foldRomanLoosely(query)],
    ['looseRoman', foldRomanLoosely(replaceEnglishVowels(query))],
  ];
  return [
    ['exact', [english, ...phonetic]],
    ['exact', loose],
    ['prefix', [english, ...phonetic]],
    ['wordStart', [english]],
    ['prefix', loose],
    ['substring', phonetic],
  ];
}

/** Among equal matches, a headword's default sense and pinyin with the typed tones come first. */
function createPriorityTest(query: string): (result: SearchResult) => boolean {
  const language = detectLanguage(query);
  if (language) {
    const preferences = ['both', getDirectionFrom(language)];
    return result => isEntry(result) && preferences.includes(result.preferred);
  }
  const tones = getPinyinTones(query);
  return result =>
    tones === '' || getPinyinTones(result.pinyin).startsWith(tones);
}

/** Searches Chinese, Lao, English, pinyin and romanisation. Exact matches come first. */
export function searchDictionary(
  {dictionary, rows, columns}: SearchIndex,
  typedQuery: string,
): SearchResult[] {
  const query = normalizeText(typedQuery).replace(/[|\n]/g, ' ');
  const tiers = HAN_OR_LAO_CHARACTER.test(query)
    ? listScriptTiers(dictionary.createMatchKey(query))
    : listLatinTiers(query);
  const hasPriority = createPriorityTest(query);

  const results = new Set<SearchResult>();
  for (const [kind, lookups] of tiers) {
    const matches = lookups
      .flatMap(([column, key]) =>
        findRows(columns[column], key, kind, MAX_RESULT_COUNT),
      )
      .sort((first, second) => first - second)
      .flatMap(rowIndex => rows[rowIndex] ?? []);
    [...matches.filter(hasPriority), ...matches].forEach(match =>
      results.add(match),
    );
    if (results.size >= MAX_RESULT_COUNT) {
      break;
    }
  }
  return Array.from(results).slice(0, MAX_RESULT_COUNT);
}
