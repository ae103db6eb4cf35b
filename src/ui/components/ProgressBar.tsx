import type {ReactElement} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {createStyleHook, durationMs, radius} from '@ui/theme';

export function convertToPercent(progress: number): number {
  return Math.floor(Math.min(Math.max(progress, 0), 1) * 100);
}

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  progress,
  label,
  style,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = convertToPercent(progress);
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, {
      duration: durationMs.transition,
    }),
  }));
  return (
    <View
      accessible
      accessibilityLabel={label}
      accessibilityRole="progressbar"
      aria-valuemax={100}
      aria-valuemin={0}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <Animated.View style={[styles.fill, widthStyle]} />
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  track: {
    backgroundColor: colors.surfaceMuted,
    borderRadius: radius.pill,
    height: 10,
    overflow: 'hidden',
  },
  fill: {
    backgroundColor: colors.primary,
    borderRadius: radius.pill,
    height: '100%',
  },
}));
