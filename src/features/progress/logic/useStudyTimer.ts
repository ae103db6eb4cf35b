import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef} from 'react';

import {useIsAppActive} from '@core/hooks';
import {useServices} from '@core/services';

import {getStudyStore, type StudySubject} from './studyStore';

/** Time beyond this since the last interaction is idle and does not count. */
const IDLE_TIMEOUT_MS = 45_000;

/**
 * Counts the active time on a screen towards the daily goal. Returns the function to call on each
 * interaction, such as an answer.
 */
export function useStudyTimer(subject: StudySubject): () => void {
  const services = useServices();
  const isFocused = useIsFocused();
  const isRunning = useIsAppActive() && isFocused;
  const lastActivityMs = useRef<number>(undefined);

  const markActivity = (): void => {
    const startMs = lastActivityMs.current;
    if (startMs === undefined) {
      return;
    }
    lastActivityMs.current = services.clock.now();
    const endMs = Math.min(lastActivityMs.current, startMs + IDLE_TIMEOUT_MS);
    getStudyStore(services)
      .getState()
      .recordStudy(subject, (endMs - startMs) / 1000, endMs);
  };
  const recordRemainder = useEffectEvent(markActivity);

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    lastActivityMs.current = services.clock.now();
    return () => {
      recordRemainder();
      lastActivityMs.current = undefined;
    };
  }, [isRunning, services]);

  return markActivity;
}
