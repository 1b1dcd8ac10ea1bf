import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Spinner } from '@/components/feedback/Spinner';
import { Icon, type IconComponent } from '@/components/icons/Icon';
import { Text } from '@/components/text/Text';

import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { className: 'bg-primary', tone: 'onFill' },
  secondary: { className: 'border border-outline bg-surface', tone: 'default' },
  tinted: { className: 'bg-primary-container', tone: 'primary' },
  danger: { className: 'bg-danger', tone: 'onFill' },
  text: { className: '', tone: 'primary' },
  dangerText: { className: '', tone: 'danger' },
  overlay: { className: 'bg-glass', tone: 'onFill' },
} as const;

const SIZES = {
  small: { className: 'min-h-small py-1', textVariant: 'label', iconSize: 'small' },
  medium: { className: 'min-h-medium py-2', textVariant: 'label', iconSize: 'small' },
  large: { className: 'min-h-large py-2.5', textVariant: 'cardTitle', iconSize: 'medium' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconComponent;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  className = '',
}: ButtonProps): ReactElement {
  const { tone, className: variantClassName } = VARIANTS[variant];
  const { textVariant, iconSize, className: sizeClassName } = SIZES[size];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => void onPress()}
      className={`max-w-full justify-center ${className}`}
    >
      <View
        className={`flex-row items-center justify-center gap-2 rounded-control px-3 ${variantClassName} ${sizeClassName} ${isDisabled ? 'opacity-50' : ''}`}
      >
        {isLoading ? (
          <Spinner tone={tone} />
        ) : (
          icon && <Icon icon={icon} size={iconSize} tone={tone} />
        )}
        <Text variant={textVariant} tone={tone} className="shrink text-center">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
