import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { Text } from '@/components/text/Text';
import { useIsLargeText } from '@/theme/fontScale';

export interface StackHeaderProps {
  title: string;
  subtitle?: string;
  onBack: () => void;
  /** Decoration before the title, dropped at large font scales. */
  leading?: ReactNode;
  actions?: ReactNode;
}

export function StackHeader({
  title,
  subtitle,
  onBack,
  leading,
  actions,
}: StackHeaderProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View className="flex-row items-center gap-1 px-2 py-2">
      <IconButton icon={ArrowLeftIcon} label="Back" onPress={onBack} />
      {leading && !isLargeText ? <View className="mr-2">{leading}</View> : null}
      <View className="flex-1 pr-2">
        <Text role="heading" variant={subtitle && !isLargeText ? 'cardTitle' : 'heading'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="secondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}
