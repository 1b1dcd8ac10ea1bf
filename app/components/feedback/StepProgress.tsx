import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getProgressAccessibilityProps } from './progress';

interface StepProgressProps {
  /** Zero-based. */
  stepIndex: number;
  stepCount: number;
  className?: string;
}

export function StepProgress({
  stepIndex,
  stepCount,
  className = '',
}: StepProgressProps): ReactElement {
  const label = `Step ${stepIndex + 1} of ${stepCount}`;
  return (
    <View
      {...getProgressAccessibilityProps({ value: stepIndex + 1, max: stepCount, label })}
      className={`flex-row gap-1.5 ${className}`}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          className={`h-1 flex-1 rounded-full ${index <= stepIndex ? 'bg-primary' : 'bg-track'}`}
        />
      ))}
    </View>
  );
}
