import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

interface ChipRowProps {
  children: ReactNode;
  /** Use `-mx-page` inside a parent that has page margins. */
  className?: string;
}

/** Scrolls its chips from screen edge to screen edge. */
export function ChipRow({ children, className }: ChipRowProps): ReactElement {
  return (
    <View className={className}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-page"
      >
        {children}
      </ScrollView>
    </View>
  );
}
