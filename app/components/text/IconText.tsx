import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from '@/components/icons/Icon';
import type { Tone } from '@/theme/tones';
import type { TextVariant } from '@/theme/typography';
import { useTextStyle } from '@/theme/useTextStyle';

import { Text } from './Text';

interface IconTextProps {
  icon: IconComponent;
  children: ReactNode;
  variant?: TextVariant;
  tone?: Tone;
  iconTone?: Tone;
  className?: string;
}

/** Wrapping text with an icon beside its first line, such as a venue name. */
export function IconText({
  icon,
  children,
  variant = 'supporting',
  tone = 'secondary',
  iconTone = tone,
  className = '',
}: IconTextProps): ReactElement {
  const { lineHeight } = useTextStyle(variant, tone);
  return (
    <View className={`flex-row items-start gap-1.5 ${className}`}>
      <View className="justify-center" style={{ minHeight: lineHeight }}>
        <Icon icon={icon} size={variant === 'body' ? 'medium' : 'tiny'} tone={iconTone} />
      </View>
      <Text variant={variant} tone={tone} className="shrink">
        {children}
      </Text>
    </View>
  );
}
