import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/buttons/Button';
import { Icon, type IconComponent } from '@/components/icons/Icon';
import { Text } from '@/components/text/Text';
import { ICON_SIZES } from '@/theme/sizing';
import { CONTAINER_TONES, type ContainerTone } from '@/theme/tones';

export interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message?: string;
  tone?: ContainerTone;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'primary',
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  const { className, contentTone } = CONTAINER_TONES[tone];
  return (
    <View className="grow items-center justify-center gap-4 px-page py-10">
      <View className={`h-20 w-20 items-center justify-center rounded-sheet ${className}`}>
        <Icon icon={icon} size={ICON_SIZES.hero} tone={contentTone} weight="duotone" />
      </View>
      <View className="w-full max-w-80 gap-1.5">
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        {message ? (
          <Text tone="secondary" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      <View className="min-w-44 max-w-full gap-1">
        {action && <Button size="medium" {...action} />}
        {secondaryAction && <Button size="medium" variant="text" {...secondaryAction} />}
      </View>
    </View>
  );
}
