import {createStore} from 'zustand';

import {createStoreHook, defineSingleton} from '@core/services';

const LEVEL_COUNT = 20;
const SILENCE_DECIBELS = -55;
const LOUD_SPEECH_DECIBELS = -10;

interface MicrophoneState {
  /** True from a press until its clip is complete. No other recording can start meanwhile. */
  isReserved: boolean;
  /** The latest `LEVEL_COUNT` input levels, oldest first, each from 0 to 1. */
  levels: number[];
  elapsedMs: number;
}

export const IDLE_MICROPHONE: MicrophoneState = {
  isReserved: false,
  levels: new Array(LEVEL_COUNT).fill(0),
  elapsedMs: 0,
};

export function appendLevel(levels: number[], decibels: number): number[] {
  const level =
    (decibels - SILENCE_DECIBELS) / (LOUD_SPEECH_DECIBELS - SILENCE_DECIBELS);
  return [...levels.slice(1), Math.min(Math.max(level, 0), 1)];
}

export const getMicrophoneStore = defineSingleton(() =>
  createStore(() => IDLE_MICROPHONE),
);
export const useMicrophone = createStoreHook(getMicrophoneStore);
