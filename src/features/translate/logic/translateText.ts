import type {Sentence, TranslateRequest, TranslateResponse} from '@core/api';
import {type Dictionary, loadDictionary} from '@core/dictionary';
import type {Services} from '@core/services';
import {type Direction, selectSides} from '@core/text';

import {findDownloadedSentence} from './findDownloadedSentence';
import {findLocalTranslation, translatePhrase} from './findLocalTranslation';

function translateSentence(
  dictionary: Dictionary,
  direction: Direction,
  sentence: Sentence,
): TranslateResponse {
  const phrase = dictionary.phrases.find(({lao}) => lao === sentence.lao);
  if (phrase) {
    return translatePhrase(dictionary, direction, phrase);
  }
  // The course is newer than the bundled dictionary, and has pinyin only for its words.
  const {target, roman} = selectSides(direction, {pinyin: '', ...sentence});
  return {
    target,
    roman,
    translationMethod: 'phrasebook',
    tokens: [],
    phrases: [],
    unknownWords: [],
  };
}

/** Answers an exact match on the device, and anything else through the server. */
export async function translateText(
  services: Services,
  request: TranslateRequest,
  signal: AbortSignal,
): Promise<TranslateResponse> {
  const dictionary = await loadDictionary();
  const localTranslation = findLocalTranslation(dictionary, request);
  if (localTranslation) {
    return localTranslation;
  }
  const sentence = await findDownloadedSentence(services, dictionary, request);
  return sentence
    ? translateSentence(dictionary, request.direction, sentence)
    : services.api.translateText(request, signal);
}
