import {useCallback, useEffect} from 'react';
import {
  Easing,
  ReduceMotion,
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

const DRAWING_DURATION_MS = 2800;
const HIDE_DELAY_MS = 500;

interface Demonstration {
  /** The drawn fraction of the centre line; 0 while the demonstration is not playing. */
  progress: SharedValue<number>;
  playDemonstration: () => void;
  stopDemonstration: () => void;
}

/** Plays once for each `letter`. Under reduced motion it plays only on request. */
export function useDemonstration(letter: string): Demonstration {
  const progress = useSharedValue(0);
  const isMotionReduced = useReducedMotion();

  const stopDemonstration = useCallback(() => progress.set(0), [progress]);
  const playDemonstration = useCallback(() => {
    const reduceMotion = ReduceMotion.Never;
    progress.set(
      withSequence(
        reduceMotion,
        withTiming(0, {duration: 0}),
        withTiming(1, {
          duration: DRAWING_DURATION_MS,
          easing: Easing.inOut(Easing.sin),
          reduceMotion,
        }),
        withDelay(HIDE_DELAY_MS, withTiming(0, {duration: 0}), reduceMotion),
      ),
    );
  }, [progress]);

  useEffect(() => {
    if (!isMotionReduced) {
      playDemonstration();
    }
    return stopDemonstration;
  }, [letter, isMotionReduced, playDemonstration, stopDemonstration]);

  return {progress, playDemonstration, stopDemonstration};
}
