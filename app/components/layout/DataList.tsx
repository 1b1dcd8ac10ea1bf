import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/buttons/Button';
import { Spinner } from '@/components/feedback/Spinner';
import { PAGE_MARGIN } from '@/theme/sizing';

import { ListCell } from './ListCell';
import { useRefreshControl } from './useRefreshControl';

/** The part of an infinite query's result that the list needs. */
interface Pagination {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
}

interface DataListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  ref?: Ref<FlashListRef<Item>>;
  onRefresh?: () => Promise<unknown>;
  pagination?: Pagination;
  /** Pass false for ListGroupItem rows. */
  hasRowGap?: boolean;
}

function RowGap(): ReactElement {
  return <View className="h-3" />;
}

function NextPageFooter({ pagination }: { pagination: Pagination }): ReactElement {
  return (
    <View className="min-h-14 items-center justify-center">
      {pagination.isFetchingNextPage ? (
        <Spinner label="Loading more" />
      ) : (
        <Button
          label={pagination.isFetchNextPageError ? 'Couldn’t load more. Try again' : 'Show more'}
          variant="text"
          size="medium"
          onPress={pagination.fetchNextPage}
        />
      )}
    </View>
  );
}

/** A FlashList with page margins, pull to refresh and next-page loading. */
export function DataList<Item>({
  onRefresh,
  pagination,
  hasRowGap = true,
  contentContainerStyle,
  ...props
}: DataListProps<Item>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);

  function loadNextPage(): void {
    if (!pagination?.hasNextPage || pagination.isFetching || pagination.isFetchNextPageError)
      return;
    pagination.fetchNextPage();
  }

  return (
    <FlashList
      CellRendererComponent={ListCell}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // The default keeps the old first row in view, which hides rows that are added above it.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      onEndReached={loadNextPage}
      ItemSeparatorComponent={hasRowGap ? RowGap : undefined}
      ListFooterComponent={
        pagination?.hasNextPage ? <NextPageFooter pagination={pagination} /> : null
      }
      contentContainerStyle={StyleSheet.flatten([
        { paddingHorizontal: PAGE_MARGIN, paddingTop: 12, paddingBottom: bottom + PAGE_MARGIN },
        contentContainerStyle,
      ])}
      {...props}
    />
  );
}
