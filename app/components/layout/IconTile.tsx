import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from '@/components/icons/Icon';
import { ICON_SIZES } from '@/theme/sizing';
import { CONTAINER_TONES, type ContainerTone } from '@/theme/tones';

interface IconTileProps {
  icon: IconComponent;
  tone?: ContainerTone;
}

export function IconTile({ icon, tone = 'primary' }: IconTileProps): ReactElement {
  const { className, contentTone } = CONTAINER_TONES[tone];
  return (
    <View className={`h-10 w-10 items-center justify-center rounded-control ${className}`}>
      <Icon icon={icon} size={ICON_SIZES.medium} tone={contentTone} />
    </View>
  );
}
