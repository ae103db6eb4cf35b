import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';

import {useTheme} from '@ui/theme';

import {
  convertToPercent,
  getProgressAccessibilityProps,
  type ProgressProps,
} from './progressProps';

interface CircularProgressProps extends ProgressProps {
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
      {...getProgressAccessibilityProps(label, percent)}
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
