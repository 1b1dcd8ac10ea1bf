import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useIsOnline } from '@/api/online';

import { Notice } from './Notice';

interface RefreshFailureNoticeProps {
  query: Pick<UseQueryResult, 'isRefetchError' | 'isFetching' | 'refetch'>;
  className?: string;
}

/** Marks cached data as old when the phone has a network but the server did not answer. */
export function RefreshFailureNotice({
  query,
  className,
}: RefreshFailureNoticeProps): ReactElement | null {
  const isOnline = useIsOnline();
  if (!isOnline || !query.isRefetchError) return null;
  return (
    <Notice
      tone="warning"
      className={className}
      message="Couldn’t refresh. This is what’s saved on your phone."
      action={{
        label: 'Try again',
        isLoading: query.isFetching,
        onPress: () => void query.refetch(),
      }}
    />
  );
}
