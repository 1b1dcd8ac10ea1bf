import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text/Text';

const MAX_DISPLAYED_COUNT = 99;

interface BadgeProps {
  count: number;
  className?: string;
}

/** Hidden from screen readers: put the count in the label of the control that shows it. */
export function Badge({ count, className = '' }: BadgeProps): ReactElement | null {
  if (count <= 0) return null;
  return (
    <View
      aria-hidden
      className={`min-h-5 min-w-5 items-center justify-center rounded-full bg-danger px-1.5 ${className}`}
    >
      <Text variant="badge" tone="onFill">
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}
