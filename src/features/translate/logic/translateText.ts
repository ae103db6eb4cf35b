import type {Clip} from '@features/audio';
import type {Sentence, TranslateRequest, TranslateResponse} from '@core/api';
import {loadDictionary} from '@core/dictionary';
import type {Services} from '@core/services';
import {type Direction, selectSides} from '@core/text';

import {findDownloadedSentence} from './findDownloadedSentence';
import {findLocalTranslation} from './findLocalTranslation';

export interface TextTranslation extends TranslateResponse {
  /** The clip of `target` in a downloaded course. */
  packageClip?: Clip;
}

function convertSentence(
  direction: Direction,
  sentence: Sentence,
): TranslateResponse {
  // A course has pinyin only for its words.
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
): Promise<TextTranslation> {
  const dictionary = await loadDictionary();
  const sentence = await findDownloadedSentence(services, dictionary, request);
  const response =
    findLocalTranslation(dictionary, request) ??
    (sentence && convertSentence(request.direction, sentence)) ??
    (await services.api.translateText(request, signal));
  return sentence?.lao === response.target
    ? {...response, packageClip: sentence.packageClip}
    : response;
}
