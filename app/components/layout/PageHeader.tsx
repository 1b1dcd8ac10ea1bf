import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text/Text';

interface PageHeaderProps {
  title: string;
  overline?: string;
  action?: ReactNode;
}

export function PageHeader({ title, overline, action }: PageHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3 px-page py-3">
      <View className="flex-1">
        {overline ? (
          <Text variant="overline" tone="primary">
            {overline}
          </Text>
        ) : null}
        <Text role="heading" variant="pageTitle">
          {title}
        </Text>
      </View>
      {action}
    </View>
  );
}
