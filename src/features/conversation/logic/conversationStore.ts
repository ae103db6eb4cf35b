import {createStore, type StoreApi} from 'zustand';

import {getAudioStore} from '@features/audio';
import {getHistoryStore} from '@features/history';
import {
  getMicrophoneStore,
  recognizeClip,
  type RecordedClip,
} from '@features/recording';
import {translateText} from '@features/translate';
import {getErrorMessageKey} from '@core/api';
import {isAppActive} from '@core/hooks';
import type {Services} from '@core/services';
import {
  detectLanguage,
  getDirectionFrom,
  getTargetLanguage,
  isBlank,
  type Language,
} from '@core/text';

import {getTurnUtterance, type PendingTurn, type Turn} from './turn';

export interface Conversation {
  /** Oldest first. */
  turns: Turn[];
  /** Each speaker has their own, so that one person's turn never discards the other's. */
  pendingTurns: Partial<Record<Language, PendingTurn>>;
  submitClip(speaker: Language, clip: RecordedClip): Promise<void>;
  submitText(speaker: Language, text: string): Promise<void>;
  /** Cancels the speaker's request and clears their pending turn. */
  discardPendingTurn(speaker: Language): void;
}

function playTurn(services: Services, turn: Turn): void {
  // Sound would enter the other person's recording, or a call. The turn can be replayed.
  if (isAppActive() && !getMicrophoneStore(services).getState().isReserved) {
    getAudioStore(services).getState().playUtterance(getTurnUtterance(turn));
  }
}

export function createConversationStore(
  services: Services,
): StoreApi<Conversation> {
  const abortControllers: Partial<Record<Language, AbortController>> = {};
  const store = createStore<Conversation>(() => ({
    turns: [],
    pendingTurns: {},
    submitClip,
    submitText,
    discardPendingTurn: speaker => replacePendingTurn(speaker, undefined),
  }));

  /** Returns a signal that aborts when `pendingTurn` is replaced in turn. */
  function replacePendingTurn(
    speaker: Language,
    pendingTurn: PendingTurn | undefined,
  ): AbortSignal {
    const abortController = new AbortController();
    abortControllers[speaker]?.abort();
    abortControllers[speaker] = abortController;
    store.setState(({pendingTurns}) => ({
      pendingTurns: {...pendingTurns, [speaker]: pendingTurn},
    }));
    return abortController.signal;
  }

  /** Shows `pendingTurn` during a request. Resolves to `undefined` when it fails or is cancelled. */
  async function runRequest<Response>(
    speaker: Language,
    pendingTurn: PendingTurn,
    sendRequest: (signal: AbortSignal) => Promise<Response>,
    retryTurn: () => void,
  ): Promise<Response | undefined> {
    const signal = replacePendingTurn(speaker, pendingTurn);
    try {
      const response = await sendRequest(signal);
      return signal.aborted ? undefined : response;
    } catch (error) {
      if (!signal.aborted) {
        replacePendingTurn(speaker, {
          status: 'failed',
          text: pendingTurn.text,
          messageKey: getErrorMessageKey(error),
          retryTurn,
        });
      }
      return undefined;
    }
  }

  function addTurn(content: Omit<Turn, 'id'>): void {
    const {direction, source, target} = content;
    const id = getHistoryStore(services)
      .getState()
      .addTranslation({direction, source, target, mode: 'conversation'});
    const turn = {...content, id};
    store.setState(({turns}) => ({turns: [...turns, turn]}));
    playTurn(services, turn);

    const listener = getTargetLanguage(direction);
    // Below the new turn, an earlier "Didn't catch that" would seem to refer to it.
    if (store.getState().pendingTurns[listener]?.status === 'unrecognized') {
      replacePendingTurn(listener, undefined);
    }
  }

  async function submitClip(
    speaker: Language,
    clip: RecordedClip,
  ): Promise<void> {
    const response = await runRequest(
      speaker,
      {status: 'recognizing'},
      signal => recognizeClip(services, clip, {language: speaker}, signal),
      () => submitClip(speaker, clip),
    );
    if (!response) {
      return;
    }
    clip.deleteFile();
    const {text, alternatives} = response;
    if (!isBlank(text)) {
      await submitText(speaker, text);
    } else if (alternatives.length > 0) {
      replacePendingTurn(speaker, {status: 'uncertain', alternatives});
    } else {
      replacePendingTurn(speaker, {status: 'unrecognized'});
    }
  }

  async function submitText(speaker: Language, input: string): Promise<void> {
    const text = input.trim();
    const direction = getDirectionFrom(detectLanguage(text) ?? speaker);
    const response = await runRequest(
      speaker,
      {status: 'translating', text},
      signal => translateText(services, {direction, text}, signal),
      () => submitText(speaker, text),
    );
    if (!response) {
      return;
    }
    if (isBlank(response.target)) {
      replacePendingTurn(speaker, {status: 'untranslated', text});
    } else {
      replacePendingTurn(speaker, undefined);
      addTurn({...response, direction, source: text});
    }
  }

  return store;
}
