import {createContext, useContext, useEffect, useEffectEvent} from 'react';

import {useAudio} from '@features/audio';
import {useServices} from '@core/services';

import type {SpokenText} from './quizWord';
import {playSoundEffect, type SoundEffect} from './soundEffects';

export const InaudibleTextsContext = createContext<string[]>([]);

interface QuizAudio {
  canPlay(text: SpokenText): boolean;
  /** Does nothing for a text that cannot be played, so an offline quiz reports no failures. */
  playText(text: SpokenText): void;
}

export function useQuizAudio(): QuizAudio {
  const inaudibleTexts = useContext(InaudibleTextsContext);
  const playUtterance = useAudio(state => state.playUtterance);
  const canPlay = ({lao}: SpokenText): boolean => !inaudibleTexts.includes(lao);
  return {
    canPlay,
    playText(text) {
      if (canPlay(text)) {
        playUtterance(text.utterance);
      }
    },
  };
}

/** Plays `text` on mount. */
export function useAutoplay(text: SpokenText): void {
  const {playText} = useQuizAudio();
  const startPlayback = useEffectEvent(() => playText(text));
  useEffect(() => startPlayback(), []);
}

/** Plays `effect` on mount, and then `nextText`. */
export function useSoundEffect(
  effect: SoundEffect,
  nextText?: SpokenText,
): void {
  const services = useServices();
  const {playText} = useQuizAudio();
  const playNextText = useEffectEvent(() => nextText && playText(nextText));
  useEffect(() => {
    const abortController = new AbortController();
    const {signal} = abortController;
    playSoundEffect(services, effect, signal).then(() => {
      if (!signal.aborted) {
        playNextText();
      }
    });
    return () => abortController.abort();
  }, [services, effect]);
}
