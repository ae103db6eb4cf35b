import {useEffect, useEffectEvent, useState} from 'react';

import {
  recognizeClip,
  type RecordedClip,
  type Recording,
  useRecording,
} from '@features/recording';
import type {SpeechResponse} from '@core/api';
import {useServices} from '@core/services';

interface SpeechListeners {
  /** `recognizedText` is empty for speech that the server could not identify. */
  onSpeech(recognizedText: string): void;
  onUnavailable(cause: 'microphone' | 'server'): void;
}

interface SpeechAttempt {
  recording: Recording;
  clip?: RecordedClip;
  /** `undefined` while `clip` is being recognised. */
  response?: SpeechResponse;
}

/** Records the learner saying `expectedText` and recognises it. Silence calls no listener. */
export function useSpeechAttempt(
  expectedText: string,
  {onSpeech, onUnavailable}: SpeechListeners,
): SpeechAttempt {
  const services = useServices();
  const [{clip, response}, setAttempt] = useState<
    Omit<SpeechAttempt, 'recording'>
  >({});
  const recording = useRecording({
    onAttempt: () => setAttempt({}),
    onClip: recordedClip => setAttempt({clip: recordedClip}),
  });
  const reportUnavailable = useEffectEvent(onUnavailable);
  const reportResponse = useEffectEvent(
    (speech: SpeechResponse | undefined) => {
      if (!speech) {
        onUnavailable('server');
        return;
      }
      setAttempt({clip, response: speech});
      if (speech.status !== 'no_speech') {
        onSpeech(speech.text);
      }
    },
  );

  useEffect(() => {
    if (recording.failure === 'denied') {
      reportUnavailable('microphone');
    }
  }, [recording.failure]);

  useEffect(() => {
    if (!clip) {
      return undefined;
    }
    const abortController = new AbortController();
    const {signal} = abortController;
    recognizeClip(services, clip, {language: 'lo', expectedText}, signal)
      .catch(() => undefined)
      .then(speech => {
        if (!signal.aborted) {
          reportResponse(speech);
        }
      });
    return () => abortController.abort();
  }, [services, clip, expectedText]);

  return {recording, clip, response};
}
