import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api/online';
import { useSocketStore } from '@/api/socket/client';
import { Spinner } from '@/components/feedback/Spinner';
import { useAnnouncement } from '@/components/feedback/useAnnouncement';
import { Text } from '@/components/text/Text';

/** Without a network, the screen's offline banner shows instead. */
export function ReconnectingBanner(): ReactElement | null {
  const isOnline = useIsOnline();
  const isVisible = useSocketStore((state) => state.status === 'reconnecting') && isOnline;
  useAnnouncement(isVisible ? 'Reconnecting' : null);
  if (!isVisible) return null;
  return (
    <View className="flex-row items-center justify-center gap-2 bg-warning-container px-page py-1.5">
      <Spinner tone="warning" />
      <Text variant="supporting" weight="semibold" tone="warning" className="shrink">
        Reconnecting
      </Text>
    </View>
  );
}
