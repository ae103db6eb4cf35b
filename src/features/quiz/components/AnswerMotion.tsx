import {type ReactElement, useEffect} from 'react';
import type {ViewProps} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import {durationMs} from '@ui/theme';

const SHAKE_OFFSETS = [-8, 8, -5, 0];
const PULSE_SCALES = [1.04, 1];

function createKeyframes(values: number[]): number {
  const duration = durationMs.transition / values.length;
  return withSequence(...values.map(value => withTiming(value, {duration})));
}

interface AnswerMotionProps extends ViewProps {
  /** `undefined` until there is an answer. */
  isCorrect: boolean | undefined;
}

/** Pulses its children for a correct answer and shakes them for a wrong one. */
export function AnswerMotion({
  isCorrect,
  style,
  ...viewProps
}: AnswerMotionProps): ReactElement {
  const offset = useSharedValue(0);
  const scale = useSharedValue(1);
  const motionStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offset.get()}, {scale: scale.get()}],
  }));
  useEffect(() => {
    if (isCorrect) {
      scale.set(createKeyframes(PULSE_SCALES));
    } else if (isCorrect === false) {
      offset.set(createKeyframes(SHAKE_OFFSETS));
    }
  }, [isCorrect, offset, scale]);
  return <Animated.View style={[style, motionStyle]} {...viewProps} />;
}
