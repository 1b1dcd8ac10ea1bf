import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '@/theme/fontScale';

/** Puts short fields side by side, and stacks them at large font scales. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View className={isLargeText ? 'gap-4' : 'flex-row gap-3'}>
      {Children.map(
        children,
        (child) => child && <View className={isLargeText ? '' : 'flex-1'}>{child}</View>,
      )}
    </View>
  );
}
