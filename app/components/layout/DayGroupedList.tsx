import type { ComponentProps, ReactElement } from 'react';

import { useTimeZone } from '@/api/useTimeZone';
import { formatDay, getZoneLabel, groupByDate } from '@/lib/schoolTime';
import { useCurrentTime } from '@/lib/useCurrentTime';

import { DataList } from './DataList';
import { ListGroupItem } from './ListGroup';
import { SectionHeading } from './SectionHeading';

interface DayGroupedListProps<Item> extends Pick<
  ComponentProps<typeof DataList>,
  'onRefresh' | 'pagination' | 'ListHeaderComponent' | 'ListEmptyComponent'
> {
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
}

/** A DataList with a heading and a group of rows for each day of `createdAt` in the school's zone. */
export function DayGroupedList<Item extends { id: string; createdAt: string }>({
  items,
  renderRow,
  ...listProps
}: DayGroupedListProps<Item>): ReactElement {
  const timeZone = useTimeZone();
  const nowMs = useCurrentTime();
  const rows = groupByDate(items, ({ createdAt }) => createdAt, timeZone).flatMap((group) =>
    group.items.map((item, index) => ({ item, index, rowCount: group.items.length })),
  );
  return (
    <DataList
      {...listProps}
      data={rows}
      hasRowGap={false}
      keyExtractor={({ item }) => item.id}
      contentContainerStyle={{ paddingTop: 0 }}
      renderItem={({ item: { item, index, rowCount } }) => (
        <>
          {index === 0 && (
            <SectionHeading
              title={formatDay(item.createdAt, timeZone, nowMs)}
              detail={getZoneLabel(item.createdAt, timeZone) ?? undefined}
              className="pb-3 pt-5"
            />
          )}
          <ListGroupItem index={index} rowCount={rowCount}>
            {renderRow(item)}
          </ListGroupItem>
        </>
      )}
    />
  );
}
