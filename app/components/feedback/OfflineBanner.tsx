import { useQueryClient } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import { useSyncExternalStore, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/icons/Icon';
import { Text } from '@/components/text/Text';

/** Returns when the cache last received data, in epoch milliseconds, or 0 if it is empty. */
function useLastUpdateMs(): number {
  const queryCache = useQueryClient().getQueryCache();
  return useSyncExternalStore(
    (listener) => queryCache.subscribe((event) => event.type === 'updated' && listener()),
    () => Math.max(0, ...queryCache.getAll().map((query) => query.state.dataUpdatedAt)),
  );
}

function formatBannerText(lastUpdateMs: number): string {
  if (lastUpdateMs === 0) return 'Offline';
  return `Offline · updated ${format(lastUpdateMs, isToday(lastUpdateMs) ? 'HH:mm' : 'd MMM')}`;
}

export function OfflineBanner(): ReactElement {
  const lastUpdateMs = useLastUpdateMs();
  return (
    <View
      accessible
      role="status"
      className="flex-row items-center justify-center gap-1.5 bg-warning-container px-page py-1.5"
    >
      <Icon icon={WifiSlashIcon} size="tiny" tone="warning" weight="bold" />
      <Text variant="supporting" weight="semibold" tone="warning" className="shrink">
        {formatBannerText(lastUpdateMs)}
      </Text>
    </View>
  );
}
