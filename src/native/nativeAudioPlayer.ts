import {createSound} from 'react-native-nitro-sound';

import {type AudioPlayer, PLAYBACK_RATES} from '@core/services';

import {createExclusivePlayback} from './exclusivePlayback';

export function createNativeAudioPlayer(): AudioPlayer {
  const {startPlayback, stopPlayback} = createExclusivePlayback();
  const sound = createSound();
  // iOS reports an interruption, such as a call, as the end only while a progress listener is set.
  sound.addPlayBackListener(() => {});

  async function playSound(
    path: string,
    rate: number,
    signal: AbortSignal,
  ): Promise<void> {
    const ended = new Promise<void>(resolve => {
      sound.addPlaybackEndListener(() => resolve());
      signal.addEventListener('abort', () => resolve());
    });
    await sound.startPlayer(path);
    try {
      // Android rejects a rate until the player exists; iOS keeps the previous rate.
      await sound.setPlaybackSpeed(rate);
    } catch (error) {
      await sound.stopPlayer();
      throw error;
    }
    await ended;
    // iOS reports the end up to 100 ms early, so stopping then would cut the final tone.
    if (signal.aborted) {
      await sound.stopPlayer();
    }
  }

  return {
    playFile: (path, speed) =>
      startPlayback(signal => playSound(path, PLAYBACK_RATES[speed], signal)),
    stopPlayback,
  };
}
