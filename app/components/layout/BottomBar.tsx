import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface BottomBarProps {
  children: ReactNode;
  /** Lays out the content, as in `flex-row items-center`. */
  className?: string;
}

/** Holds a screen's main actions above the home bar. Place it after the scrolling content. */
export function BottomBar({ children, className = '' }: BottomBarProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="border-t border-outline bg-background" style={{ paddingBottom: bottom }}>
      <View className={`gap-3 px-page py-3 ${className}`}>{children}</View>
    </View>
  );
}
