import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { QueryState } from '@/components/feedback/QueryState';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';

/** Stands in for an editor whose row has not loaded, or is missing from the loaded `query`. */
export function PendingScreen({
  title,
  query,
}: {
  title: string;
  query: UseQueryResult;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <StackHeader title={title} onBack={navigation.goBack} />
      <QueryState query={query} skeleton={<ListSkeleton variant="rows" />}>
        {() => (
          <EmptyState
            icon={TrashIcon}
            tone="neutral"
            title="This has been deleted"
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
