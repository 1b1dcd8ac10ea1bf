import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getProgressAccessibilityProps, getProgressFraction, type ProgressProps } from './progress';

const FILL_CLASSES = {
  primary: 'bg-primary',
  success: 'bg-success',
  warning: 'bg-warning-text',
  danger: 'bg-danger',
};

interface ProgressBarProps extends ProgressProps {
  tone?: keyof typeof FILL_CLASSES;
}

export function ProgressBar({ tone = 'primary', ...progress }: ProgressBarProps): ReactElement {
  return (
    <View
      {...getProgressAccessibilityProps(progress)}
      className="h-2 overflow-hidden rounded-full bg-track"
    >
      <View
        className={`h-full rounded-full ${FILL_CLASSES[tone]}`}
        style={{ width: `${getProgressFraction(progress) * 100}%` }}
      />
    </View>
  );
}
