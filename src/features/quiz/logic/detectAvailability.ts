import {findLocalClip} from '@features/audio';
import type {HealthResponse} from '@core/api';
import type {Services} from '@core/services';

import type {Availability} from './question';
import type {QuizWord, SpokenText} from './quizWord';

/** On a slower connection the quiz starts without the questions that need the server. */
export const HEALTH_TIMEOUT_MS = 3000;

function fetchEngines({
  api,
}: Services): Promise<HealthResponse['engines'] | undefined> {
  return new Promise(resolve => {
    const timer = setTimeout(() => resolve(undefined), HEALTH_TIMEOUT_MS);
    api
      .fetchHealth()
      .then(
        ({engines}) => resolve(engines),
        () => resolve(undefined),
      )
      .finally(() => clearTimeout(timer));
  });
}

export function listSpokenTexts(words: QuizWord[]): SpokenText[] {
  return words.flatMap(word => (word.example ? [word, word.example] : word));
}

async function listTextsWithoutClip(
  services: Services,
  texts: SpokenText[],
): Promise<string[]> {
  const clips = await Promise.all(
    texts.map(({utterance}) => findLocalClip(services, utterance)),
  );
  return texts.filter((_, index) => !clips[index]).map(({lao}) => lao);
}

export async function detectAvailability(
  services: Services,
  words: QuizWord[],
): Promise<Availability> {
  const [engines, hasDeviceVoice, microphoneStatus] = await Promise.all([
    fetchEngines(services),
    services.deviceVoice.hasVoice('lo'),
    services.permissions.checkPermission('microphone'),
  ]);
  const canPlayAnyText = hasDeviceVoice || engines?.audio.status === 'ready';
  return {
    canSpeak:
      engines?.speech.status === 'ready' && microphoneStatus !== 'denied',
    inaudibleTexts: canPlayAnyText
      ? []
      : await listTextsWithoutClip(services, listSpokenTexts(words)),
  };
}
