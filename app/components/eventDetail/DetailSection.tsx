import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text/Text';

interface DetailSectionProps {
  title: string;
  children: ReactNode;
}

export function DetailSection({ title, children }: DetailSectionProps): ReactElement {
  return (
    <View className="gap-2 pt-1">
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}
