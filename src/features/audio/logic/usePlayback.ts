import {useTranslation} from 'react-i18next';

import type {IconName} from '@ui/components';
import type {PlaybackSpeed} from '@core/services';

import {type Playback, type PlaybackStatus, useAudio} from './audioStore';
import {getUtteranceKey, type Utterance} from './utterance';

interface PlaybackControl {
  status: PlaybackStatus;
  icon: IconName;
  label: string;
  togglePlayback(): void;
}

/** Returns the current or most recent playback if it is of `utterance`. */
export function usePlayback(utterance: Utterance): Playback | undefined {
  const key = getUtteranceKey(utterance);
  return useAudio(({playback}) =>
    playback && getUtteranceKey(playback.utterance) === key
      ? playback
      : undefined,
  );
}

/** Returns the state and action of a button that plays `utterance`. */
export function usePlaybackControl(
  utterance: Utterance,
  speed: PlaybackSpeed = 'normal',
): PlaybackControl {
  const {t} = useTranslation();
  const playback = usePlayback(utterance);
  const playUtterance = useAudio(state => state.playUtterance);
  const stopAudio = useAudio(state => state.stopAudio);
  const status = playback?.speed === speed ? playback.status : 'idle';

  if (status === 'loading' || status === 'playing') {
    return {
      status,
      icon: 'stop',
      label: t('audio.stop'),
      togglePlayback: stopAudio,
    };
  }
  const togglePlayback = (): Promise<void> => playUtterance(utterance, speed);
  if (status === 'failed') {
    return {
      status,
      icon: 'volume-off',
      label: t('common.retry'),
      togglePlayback,
    };
  }
  return speed === 'slow'
    ? {
        status,
        icon: 'slow-motion-video',
        label: t('audio.playSlowly'),
        togglePlayback,
      }
    : {status, icon: 'volume-up', label: t('audio.play'), togglePlayback};
}
