import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '@/api/online';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';

interface ScreenProps {
  /** Draws under the status bar. Offset the top controls by `useEdgeToEdgeTopInset()`. */
  isEdgeToEdge?: boolean;
  /** Pass false where the screen shows the connection state itself. */
  hasOfflineBanner?: boolean;
  children: ReactNode;
}

/** The root of every screen: background, top and side safe areas, and the offline banner. */
export function Screen({
  isEdgeToEdge = false,
  hasOfflineBanner = true,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isBannerVisible = !useIsOnline() && hasOfflineBanner;
  const paddingTop = isEdgeToEdge && !isBannerVisible ? 0 : insets.top;
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {isBannerVisible && <OfflineBanner />}
      <View className="flex-1">{children}</View>
    </View>
  );
}

/** Returns the top inset of an edge-to-edge screen, which is 0 under the offline banner. */
export function useEdgeToEdgeTopInset(): number {
  const { top } = useSafeAreaInsets();
  return useIsOnline() ? top : 0;
}
