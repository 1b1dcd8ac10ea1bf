import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useIsOnline } from '@/api/online';
import { useTheme } from '@/theme/ThemeProvider';

/** Spins from a pull until `onRefresh` settles, so background refetches do not move the list. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const startRefresh = (): void => {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };

  return (
    <RefreshControl
      // An offline refetch stays pending until the connection returns.
      refreshing={isRefreshing && isOnline}
      onRefresh={startRefresh}
      tintColor={colors.primaryText}
      colors={[colors.primaryText]}
      progressBackgroundColor={colors.surface}
    />
  );
}
