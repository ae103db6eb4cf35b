import {createStore, type StoreApi} from 'zustand';

import {
  createStoreHook,
  defineSingleton,
  type PlaybackSpeed,
  type Services,
} from '@core/services';

import {
  type AudioSource,
  selectAudioSource,
  type Voice,
} from './selectAudioSource';
import {splitUtterance} from './splitUtterance';
import type {Utterance} from './utterance';

export type PlaybackStatus = 'idle' | 'loading' | 'playing' | 'failed';

export interface Playback {
  utterance: Utterance;
  speed: PlaybackSpeed;
  status: PlaybackStatus;
  /** Known once loading has finished. */
  voice?: Voice;
}

interface AudioState {
  /** The current or most recent playback. */
  playback?: Playback;
  /** Replaces the current sound. Resolves when it has ended, was stopped or has failed. */
  playUtterance(utterance: Utterance, speed?: PlaybackSpeed): Promise<void>;
  stopAudio(): Promise<void>;
}

function createAudioStore(services: Services): StoreApi<AudioState> {
  const {audioPlayer, deviceVoice} = services;
  let abortController = new AbortController();

  const stopOutputs = async (): Promise<void> => {
    await Promise.allSettled([
      audioPlayer.stopPlayback(),
      deviceVoice.stopSpeaking(),
    ]);
  };
  const playSource = (
    source: AudioSource,
    utterance: Utterance,
    speed: PlaybackSpeed,
  ): Promise<void> =>
    source.voice === 'device'
      ? deviceVoice.speakText(utterance.text, utterance.language, speed)
      : audioPlayer.playFile(source.path, speed);

  return createStore<AudioState>(set => ({
    async playUtterance(utterance, speed = 'normal') {
      abortController.abort();
      abortController = new AbortController();
      const {signal} = abortController;
      const playback: Playback = {utterance, speed, status: 'loading'};
      const reportStatus = (status: PlaybackStatus, voice?: Voice): void => {
        if (!signal.aborted) {
          set({playback: {...playback, status, voice}});
        }
      };

      reportStatus('loading');
      try {
        await stopOutputs();
        let voice: Voice | undefined;
        let segmentEnd = Promise.resolve();
        for (const segment of splitUtterance(utterance)) {
          // A segment loads while the previous one plays, which a failure does not cut short.
          const pendingSource = selectAudioSource(services, segment);
          await Promise.all([segmentEnd, pendingSource.catch(() => {})]);
          const source = await pendingSource;
          if (signal.aborted) {
            return;
          }
          voice = source.voice;
          reportStatus('playing', voice);
          segmentEnd = playSource(source, segment, speed);
        }
        await segmentEnd;
        reportStatus('idle', voice);
      } catch {
        reportStatus('failed');
      }
    },

    async stopAudio() {
      abortController.abort();
      set(({playback}) => ({
        playback: playback && {...playback, status: 'idle'},
      }));
      await stopOutputs();
    },
  }));
}

export const getAudioStore = defineSingleton(createAudioStore);
export const useAudio = createStoreHook(getAudioStore);
