import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text/Text';

interface SectionHeadingProps {
  title: string;
  detail?: string;
  action?: ReactNode;
  className?: string;
}

export function SectionHeading({
  title,
  detail,
  action,
  className = '',
}: SectionHeadingProps): ReactElement {
  return (
    <View className={`flex-row items-center gap-3 ${className}`}>
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text role="heading" variant="sectionHeading" className="shrink">
            {title}
          </Text>
          {detail ? (
            <Text variant="supporting" tone="secondary" className="shrink">
              {detail}
            </Text>
          ) : null}
        </View>
        <View className="h-0.5 w-8 rounded-full bg-primary-text" />
      </View>
      {action}
    </View>
  );
}
