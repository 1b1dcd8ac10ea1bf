import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Badge } from '@/components/feedback/Badge';
import { Icon } from '@/components/icons/Icon';
import { Text } from '@/components/text/Text';
import { useIsLargeText } from '@/theme/fontScale';

import type { TabAppearance } from './Area';

interface TabButtonProps {
  tab: TabAppearance;
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({ tab, isSelected, onPress }: TabButtonProps): ReactElement {
  // The compiler cannot analyse a hook that is a prop. A tab's hook never changes between renders.
  'use no memo';
  const badgeCount = tab.useBadgeCount?.() ?? 0;
  const isLargeText = useIsLargeText();
  const tone = isSelected ? 'primary' : 'tertiary';
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount > 0 ? `${tab.label}, ${badgeCount} unread` : tab.label}
      onPress={onPress}
      className={`min-h-large min-w-16 grow items-center gap-0.5 pb-1.5 pt-2 active:opacity-60 ${isLargeText ? 'px-3' : 'px-1'}`}
    >
      <View>
        <Icon icon={tab.icon} size="large" tone={tone} weight={isSelected ? 'fill' : 'regular'} />
        <Badge count={badgeCount} className="absolute -top-1 left-4" />
      </View>
      <Text variant="caption" tone={tone} weight={isSelected ? 'bold' : 'medium'}>
        {tab.label}
      </Text>
    </Pressable>
  );
}
