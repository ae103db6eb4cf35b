import {type ReactElement, useEffect} from 'react';
import type {DimensionValue} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import {type ColorName, radius, useTheme} from '@ui/theme';

const PULSE_DURATION_MS = 700;
const MIN_OPACITY = 0.45;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
  color?: ColorName;
}

/** A pulsing block in the position of content that is loading. */
export function Skeleton({
  height,
  width = '100%',
  borderRadius = radius.small,
  color = 'surfaceMuted',
}: SkeletonProps): ReactElement {
  const {colors} = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  useEffect(() => {
    opacity.set(
      withRepeat(
        withTiming(MIN_OPACITY, {duration: PULSE_DURATION_MS}),
        -1,
        true,
      ),
    );
  }, [opacity]);

  return (
    <Animated.View
      style={[
        {backgroundColor: colors[color], borderRadius, height, width},
        pulseStyle,
      ]}
    />
  );
}
