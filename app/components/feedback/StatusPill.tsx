import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from '@/components/icons/Icon';
import { Text } from '@/components/text/Text';
import { CONTAINER_TONES, type ContainerTone } from '@/theme/tones';

export interface StatusPillProps {
  label: string;
  tone?: ContainerTone;
  icon?: IconComponent;
}

export function StatusPill({ label, tone = 'neutral', icon }: StatusPillProps): ReactElement {
  const { className, contentTone } = CONTAINER_TONES[tone];
  // The outer row keeps the pill at its own width inside a column.
  return (
    <View className="max-w-full flex-row">
      <View
        className={`shrink flex-row items-center gap-1 rounded-card px-2 py-[3px] ${className}`}
      >
        {icon && <Icon icon={icon} size="tiny" tone={contentTone} weight="fill" />}
        <Text variant="caption" weight="semibold" tone={contentTone} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
