import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_MARGIN } from '@/theme/sizing';

import { useRefreshControl } from './useRefreshControl';

interface ScrollContentProps {
  children: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** Replaces the default margins and gap. */
  className?: string;
}

export function ScrollContent({
  children,
  onRefresh,
  className = 'gap-6 px-page pt-2',
}: ScrollContentProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      contentContainerClassName="grow"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
    >
      <View className={`grow ${className}`} style={{ paddingBottom: bottom + PAGE_MARGIN }}>
        {children}
      </View>
    </ScrollView>
  );
}
