import type { ViewProps } from 'react-native';

export interface ProgressProps {
  value: number;
  max: number;
  /** Read by screen readers. */
  label: string;
}

/** Returns `value / max` clamped to 0..1, and 0 when `max` is 0. */
export function getProgressFraction({ value, max }: ProgressProps): number {
  return max > 0 ? Math.min(Math.max(value / max, 0), 1) : 0;
}

export function getProgressAccessibilityProps({ value, max, label }: ProgressProps): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': max,
    'aria-valuenow': Math.min(value, max),
  };
}
