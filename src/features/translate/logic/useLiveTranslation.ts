import {useEffect, useState} from 'react';

import {
  type ErrorMessageKey,
  getErrorMessageKey,
  type TranslateResponse,
} from '@core/api';
import {useServices} from '@core/services';
import {type Direction, isBlank, isTooLong, type TextPair} from '@core/text';

import type {HistoryWriter} from './historyWriter';
import {translateText} from './translateText';

const DEBOUNCE_MS = 600;

export interface TranslationResult extends TranslateResponse, TextPair {
  translationId: string;
}

export type TranslationState =
  | {status: 'idle'}
  | {status: 'loading'; previousResult?: TranslationResult}
  | {status: 'translated'; result: TranslationResult}
  | {status: 'untranslated'}
  | {status: 'failed'; messageKey: ErrorMessageKey};

export interface TranslationInput {
  direction: Direction;
  text: string;
  /** False for text that was chosen or retried, which needs no debounce. */
  isTyped: boolean;
}

function startLoading(state: TranslationState): TranslationState {
  if (state.status === 'translated') {
    return {status: 'loading', previousResult: state.result};
  }
  return state.status === 'loading' ? state : {status: 'loading'};
}

/** Translates each new `input` object and saves its result. Only the latest one is shown. */
export function useLiveTranslation(
  input: TranslationInput,
  historyWriter: HistoryWriter,
): TranslationState {
  const services = useServices();
  const [state, setState] = useState<TranslationState>({status: 'idle'});

  useEffect(() => {
    if (isBlank(input.text) || isTooLong(input.text)) {
      setState({status: 'idle'});
      return undefined;
    }
    const {direction} = input;
    const source = input.text.trim();
    const abortController = new AbortController();
    const {signal} = abortController;

    const showResponse = (response: TranslateResponse): void => {
      if (isBlank(response.target)) {
        setState({status: 'untranslated'});
        return;
      }
      const translationId = historyWriter.saveResult(
        direction,
        source,
        response.target,
      );
      setState({
        status: 'translated',
        result: {...response, direction, source, translationId},
      });
    };
    const sendRequest = (): void => {
      translateText(services, {direction, text: source}, signal).then(
        response => !signal.aborted && showResponse(response),
        error =>
          !signal.aborted &&
          setState({status: 'failed', messageKey: getErrorMessageKey(error)}),
      );
    };

    setState(startLoading);
    const timer = setTimeout(sendRequest, input.isTyped ? DEBOUNCE_MS : 0);
    return () => {
      clearTimeout(timer);
      abortController.abort();
    };
  }, [services, historyWriter, input]);

  return state;
}
