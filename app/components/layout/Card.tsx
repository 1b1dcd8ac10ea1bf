import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { ELEVATION } from '@/theme/elevation';

const PADDING_CLASSES = { none: '', compact: 'p-3', regular: 'p-4' };

interface CardProps {
  children: ReactNode;
  padding?: keyof typeof PADDING_CLASSES;
  elevation?: keyof typeof ELEVATION;
  /** Makes the card one button, so it must contain no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  className?: string;
}

export function Card({
  children,
  padding = 'regular',
  elevation = 'card',
  onPress,
  accessibilityLabel,
  className = '',
}: CardProps): ReactElement {
  const props = {
    className: `rounded-card border border-outline bg-surface ${PADDING_CLASSES[padding]} ${className}`,
    style: ELEVATION[elevation],
    'aria-label': accessibilityLabel,
  };
  return onPress ? (
    <Touchable {...props} onPress={() => void onPress()}>
      {children}
    </Touchable>
  ) : (
    <View {...props} {...(accessibilityLabel ? { accessible: true, role: 'group' } : {})}>
      {children}
    </View>
  );
}
