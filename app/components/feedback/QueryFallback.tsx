import type { UseQueryResult } from '@tanstack/react-query';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { getErrorMessage } from '@/api/errorMessages';
import { useIsOnline } from '@/api/online';

import { ErrorState } from './ErrorState';
import { ListSkeleton } from './ListSkeleton';
import { LoadingState } from './LoadingState';

export interface QueryFallbackProps {
  query: Pick<UseQueryResult<unknown, unknown>, 'error' | 'isFetching'> & {
    refetch: () => unknown;
  };
  skeleton?: ReactNode;
  errorTitle?: string;
}

/** Renders the loading, error or offline state of a query that has no data. */
export function QueryFallback({
  query,
  skeleton = <ListSkeleton />,
  errorTitle,
}: QueryFallbackProps): ReactElement {
  const isOnline = useIsOnline();
  if (isOnline && (query.isFetching || !query.error)) {
    return <LoadingState>{skeleton}</LoadingState>;
  }

  const retryQuery = (): void => void query.refetch();
  return (
    <ScrollView contentContainerClassName="grow">
      {isOnline ? (
        <ErrorState
          title={errorTitle}
          message={getErrorMessage(query.error)}
          onRetry={retryQuery}
        />
      ) : (
        <ErrorState
          icon={WifiSlashIcon}
          tone="warning"
          title="You’re offline"
          message="This isn’t saved on your phone yet. It will load when you reconnect."
          onRetry={retryQuery}
        />
      )}
    </ScrollView>
  );
}
