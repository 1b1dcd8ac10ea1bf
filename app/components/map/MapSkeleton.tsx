import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';

const BUILDING_ROW_KEYS = ['north', 'middle', 'south'];

export function MapSkeleton(): ReactElement {
  return (
    <Skeleton className="gap-10 px-page pt-3">
      <SkeletonBlock className="h-12" />
      {BUILDING_ROW_KEYS.map((key) => (
        <View key={key} className="flex-row gap-10">
          <SkeletonBlock className="h-28 flex-1" />
          <SkeletonBlock className="h-28 flex-1" />
        </View>
      ))}
    </Skeleton>
  );
}
