import type {ViewProps} from 'react-native';

export interface ProgressProps {
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers. */
  label: string;
}

export function convertToPercent(progress: number): number {
  return Math.floor(Math.min(Math.max(progress, 0), 1) * 100);
}

export function getProgressAccessibilityProps(
  label: string,
  percent: number,
): ViewProps {
  return {
    accessible: true,
    accessibilityLabel: label,
    accessibilityRole: 'progressbar',
    'aria-valuemax': 100,
    'aria-valuemin': 0,
    'aria-valuenow': percent,
  };
}
