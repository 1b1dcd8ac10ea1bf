import type { ReactElement } from 'react';
import { View } from 'react-native';

export function SheetHandle(): ReactElement {
  return (
    <View className="items-center pb-1 pt-2.5">
      <View className="h-1 w-10 rounded-full bg-outline" />
    </View>
  );
}
