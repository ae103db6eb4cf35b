import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';

import {getAudioStore, type Utterance} from '@features/audio';
import {useServices} from '@core/services';

interface SequentialPlayback {
  /** The index that the sequence has reached; `undefined` when it is not running. */
  activeIndex?: number;
  /** Plays `utterances` one after another, until the last one ends or one fails. */
  playSequence(utterances: Utterance[]): Promise<void>;
  /** Ends the sequence without silencing the current sound. */
  endSequence(): void;
}

export function useSequentialPlayback(): SequentialPlayback {
  const audioStore = getAudioStore(useServices());
  const navigation = useNavigation();
  const [activeIndex, setActiveIndex] = useState<number>();
  const abortController = useRef<AbortController>(undefined);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        abortController.current?.abort(),
      ),
    [navigation],
  );

  const endSequence = (): void => {
    abortController.current?.abort();
    setActiveIndex(undefined);
  };

  const playSequence = async (utterances: Utterance[]): Promise<void> => {
    abortController.current = new AbortController();
    const {signal} = abortController.current;
    for (const [index, utterance] of utterances.entries()) {
      setActiveIndex(index);
      await audioStore.getState().playUtterance(utterance);
      if (signal.aborted) {
        return;
      }
      if (audioStore.getState().playback?.status === 'failed') {
        break;
      }
    }
    endSequence();
  };

  return {activeIndex, playSequence, endSequence};
}
