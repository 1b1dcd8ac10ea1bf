import type { FlashListRef } from '@shopify/flash-list';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import type { SchoolUser, useUsersQuery } from '@/api/users';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { QueryState } from '@/components/feedback/QueryState';
import { RefreshFailureNotice } from '@/components/feedback/RefreshFailureNotice';
import { DataList } from '@/components/layout/DataList';
import { ListGroupItem } from '@/components/layout/ListGroup';
import { Text } from '@/components/text/Text';
import { formatCount } from '@/lib/formatCount';

import { PersonRow } from './PersonRow';

interface PeopleListProps {
  query: ReturnType<typeof useUsersQuery>;
  /** The list returns to its first row when this changes. */
  searchQuery: string | undefined;
  header: ReactNode;
  onSelect: (user: SchoolUser) => void;
  onClearFilters: () => void;
}

export function PeopleList({
  query,
  searchQuery,
  header,
  onSelect,
  onClearFilters,
}: PeopleListProps): ReactElement {
  const { users = [], totalCount = 0 } = query.data ?? {};
  const listRef = useRef<FlashListRef<SchoolUser>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [searchQuery]);
  return (
    <DataList
      ref={listRef}
      data={users}
      hasRowGap={false}
      keyExtractor={(user) => user.id}
      renderItem={({ item: user, index }) => (
        <ListGroupItem index={index} rowCount={users.length}>
          <PersonRow user={user} onPress={() => onSelect(user)} />
        </ListGroupItem>
      )}
      onRefresh={query.refetch}
      pagination={query}
      contentContainerStyle={{ paddingTop: 0 }}
      ListHeaderComponent={
        <View className="gap-3 pb-2">
          {header}
          <RefreshFailureNotice query={query} />
          {totalCount > 0 && (
            <Text role="heading" variant="eyebrow" tone="primary">
              {formatCount(totalCount, 'person', 'people')}
            </Text>
          )}
        </View>
      }
      // The loading and error states are inside the list, so that the filters stay reachable.
      ListEmptyComponent={
        <View className="-mx-page">
          <QueryState
            query={{
              // An earlier search's empty result says nothing about the current one.
              data: query.isPlaceholderData ? undefined : query.data,
              error: query.error,
              isFetching: query.isFetching,
              refetch: query.refetch,
            }}
            skeleton={<ListSkeleton variant="rows" />}
            errorTitle="Couldn’t load the people"
          >
            {() => (
              <EmptyState
                icon={MagnifyingGlassIcon}
                title="No one matches"
                message="Try another name or fewer filters."
                action={{ label: 'Show everyone', variant: 'tinted', onPress: onClearFilters }}
              />
            )}
          </QueryState>
        </View>
      }
    />
  );
}
