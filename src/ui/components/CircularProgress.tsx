import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';

import {useTheme} from '@ui/theme';

import {convertToPercent} from './ProgressBar';

interface CircularProgressProps {
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers. */
  label: string;
  size: number;
  /** Shown in the centre. */
  children?: ReactNode;
}

export function CircularProgress({
  progress,
  label,
  size,
  children,
}: CircularProgressProps): ReactElement {
  const {colors} = useTheme();
  const percent = convertToPercent(progress);
  const strokeWidth = Math.max(3, size / 9);
  const center = size / 2;
  const circle = {
    cx: center,
    cy: center,
    r: center - strokeWidth / 2,
    fill: 'none',
    strokeWidth,
  };
  const circumference = 2 * Math.PI * circle.r;

  return (
    <View
      accessible
      accessibilityLabel={label}
      accessibilityRole="progressbar"
      aria-valuemax={100}
      aria-valuemin={0}
      aria-valuenow={percent}
      style={[styles.container, {height: size, width: size}]}
    >
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.surfaceMuted} />
          {percent > 0 && (
            <Circle
              {...circle}
              stroke={colors.primary}
              strokeDasharray={[(circumference * percent) / 100, circumference]}
              strokeLinecap="round"
              transform={`rotate(-90 ${center} ${center})`}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center', justifyContent: 'center'},
});
