import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { SkeletonBlock } from '@/components/feedback/Skeleton';

export function AttendeesSkeleton(): ReactElement {
  return (
    <>
      <View className="gap-3 px-page pt-3">
        <SkeletonBlock className="h-48 w-full" />
        <SkeletonBlock className="h-11 w-full" />
      </View>
      <ListSkeleton variant="rows" />
    </>
  );
}
