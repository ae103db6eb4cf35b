import type {Utterance} from '@features/audio';
import type {ErrorMessageKey, TranslateResponse} from '@core/api';
import {getTargetLanguage, type TextPair} from '@core/text';

export interface Turn extends TranslateResponse, TextPair {
  /** The ID of its history record. */
  id: string;
}

/** A turn that has no translation yet. `text` is set once it has been recognised, typed or picked. */
export type PendingTurn = {text?: string} & (
  | {status: 'recognizing' | 'unrecognized' | 'translating' | 'untranslated'}
  | {status: 'uncertain'; alternatives: string[]}
  | {status: 'failed'; messageKey: ErrorMessageKey; retryTurn(): void}
);

export function getTurnUtterance({direction, target}: Turn): Utterance {
  return {language: getTargetLanguage(direction), text: target};
}
