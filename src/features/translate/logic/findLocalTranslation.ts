import type {
  AlignedToken,
  TranslateRequest,
  TranslateResponse,
} from '@core/api';
import type {Dictionary, DictionaryPhrase, PhraseToken} from '@core/dictionary';
import {type Direction, selectSides} from '@core/text';

function convertTokens(
  direction: Direction,
  tokens: PhraseToken[],
): AlignedToken[] {
  return tokens.map(([zh, lao, entryId]) => ({
    ...(direction === 'zh-lo'
      ? {source: zh, target: lao}
      : {source: lao, target: zh}),
    entryId: entryId ?? undefined,
  }));
}

export function translatePhrase(
  dictionary: Dictionary,
  direction: Direction,
  phrase: DictionaryPhrase,
): TranslateResponse {
  const {target, roman} = selectSides(direction, phrase);
  return {
    target,
    roman,
    translationMethod: 'phrasebook',
    tokens: convertTokens(
      direction,
      direction === 'zh-lo' ? phrase.laoTokens : phrase.zhTokens,
    ),
    phrases: dictionary.getPhrases(phrase.related),
    unknownWords: [],
  };
}

/** Answers a request that exactly matches a bundled phrase or word, as the server would. */
export function findLocalTranslation(
  dictionary: Dictionary,
  {direction, text}: TranslateRequest,
): TranslateResponse | undefined {
  const phrase = dictionary.findExactPhrase(direction, text);
  if (phrase) {
    return translatePhrase(dictionary, direction, phrase);
  }
  const entry = dictionary.findExactEntry(direction, text);
  if (entry) {
    const {target, roman} = selectSides(direction, entry);
    return {
      target,
      roman,
      translationMethod: 'dictionary',
      tokens: convertTokens(direction, [[entry.zh, entry.lao, entry.id]]),
      phrases: dictionary.getPhrases(entry.examples),
      unknownWords: [],
    };
  }
  return undefined;
}
