import type { ReactElement } from 'react';

import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';

export function ConversationSkeleton(): ReactElement {
  return (
    <Skeleton className="gap-5 px-page pt-3">
      <SkeletonBlock className="h-14 w-3/4" />
      <SkeletonBlock className="h-10 w-1/2" />
      <SkeletonBlock className="h-14 w-2/3 self-end" />
      <SkeletonBlock className="h-20 w-3/4" />
      <SkeletonBlock className="h-10 w-1/3 self-end" />
    </Skeleton>
  );
}
