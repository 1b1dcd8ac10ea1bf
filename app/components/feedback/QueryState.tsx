import type { UseQueryResult } from '@tanstack/react-query';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { getErrorMessage } from '@/api/errorMessages';
import { useIsOnline } from '@/api/online';

import { ErrorState } from './ErrorState';
import { ListSkeleton } from './ListSkeleton';
import { LoadingState } from './LoadingState';

interface QueryStateProps<Data> {
  query: Pick<UseQueryResult<unknown, unknown>, 'error' | 'isFetching'> & {
    data: Data | undefined;
    refetch: () => unknown;
  };
  skeleton?: ReactNode;
  errorTitle?: string;
  children: (data: Data) => ReactNode;
}

/** Renders the query's data, even if stale, or else its offline, error or loading state. */
export function QueryState<Data>({
  query,
  skeleton = <ListSkeleton />,
  errorTitle,
  children,
}: QueryStateProps<Data>): ReactNode {
  const isOnline = useIsOnline();
  if (query.data !== undefined) return children(query.data);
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
