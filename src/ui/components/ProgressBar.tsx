import type {ReactElement} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {createStyleHook, durationMs, radius} from '@ui/theme';

import {
  convertToPercent,
  getProgressAccessibilityProps,
  type ProgressProps,
} from './progressProps';

interface ProgressBarProps extends ProgressProps {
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
      {...getProgressAccessibilityProps(label, percent)}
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
