import {type Dispatch, useEffect, useReducer} from 'react';

import {getAudioStore} from '@features/audio';
import {useServices} from '@core/services';

import {detectAvailability} from './detectAvailability';
import {
  createQuizState,
  type QuizAction,
  type QuizSetup,
  type QuizState,
  reduceQuiz,
} from './quizState';

/** Holds a quiz's state, and replaces the questions that a failed playback shows to be unanswerable. */
export function useQuizState(
  setup: QuizSetup,
): [QuizState, Dispatch<QuizAction>] {
  const services = useServices();
  const [state, dispatch] = useReducer(reduceQuiz, setup, createQuizState);
  const {words} = setup.plan;

  useEffect(
    () =>
      getAudioStore(services).subscribe(async ({playback}) => {
        if (playback?.status !== 'failed') {
          return;
        }
        const {canSpeak, inaudibleTexts} = await detectAvailability(
          services,
          words,
        );
        dispatch({
          type: 'restrictAvailability',
          restriction: {
            canSpeak,
            inaudibleTexts: [...inaudibleTexts, playback.utterance.text],
          },
        });
      }),
    [services, words],
  );

  return [state, dispatch];
}
