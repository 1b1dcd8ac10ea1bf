import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errorMessages';
import type { useEventQuery } from '@/api/events';
import { useIsOnline } from '@/api/online';
import { Notice } from '@/components/feedback/Notice';
import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';

/** Takes the position of the schedule while only a cached summary of the event exists. */
export function MissingDetail({
  query,
}: {
  query: ReturnType<typeof useEventQuery>;
}): ReactElement {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <Notice
        icon={WifiSlashIcon}
        isAnnounced={false}
        message="The full details will load when you reconnect."
      />
    );
  }
  if (query.error && !query.isFetching) {
    return (
      <Notice
        tone="danger"
        title="Couldn’t load the full details"
        message={getErrorMessage(query.error)}
        action={{ label: 'Try again', onPress: () => void query.refetch() }}
      />
    );
  }
  return (
    <Skeleton className="gap-3 pt-2">
      <SkeletonBlock className="h-5 w-1/3" />
      <SkeletonBlock className="h-4 w-full" />
      <SkeletonBlock className="h-4 w-2/3" />
    </Skeleton>
  );
}
