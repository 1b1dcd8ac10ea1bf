import { useNavigation } from '@react-navigation/native';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import type { ReactElement } from 'react';

import { useAuditLogQuery } from '@/api/auditLog';
import { useTimeZone } from '@/api/useTimeZone';
import { AuditLogRow } from '@/components/auditLog/AuditLogRow';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { QueryState } from '@/components/feedback/QueryState';
import { DataList } from '@/components/layout/DataList';
import { ListGroupItem } from '@/components/layout/ListGroup';
import { Screen } from '@/components/layout/Screen';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { StackHeader } from '@/components/layout/StackHeader';
import { formatDay, getZoneLabel, groupByDate } from '@/lib/schoolTime';
import { useCurrentTime } from '@/lib/useCurrentTime';

export function AuditLogScreen(): ReactElement {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const nowMs = useCurrentTime();
  const query = useAuditLogQuery();
  return (
    <Screen>
      <StackHeader title="Audit log" onBack={navigation.goBack} />
      <QueryState
        query={query}
        skeleton={<ListSkeleton variant="rows" />}
        errorTitle="Couldn’t load the audit log"
      >
        {(entries) => (
          <DataList
            data={groupByDate(entries, ({ createdAt }) => createdAt, timeZone).flatMap(
              ({ items }) =>
                items.map((entry, index) => ({ entry, index, rowCount: items.length })),
            )}
            hasRowGap={false}
            keyExtractor={({ entry }) => entry.id}
            renderItem={({ item: { entry, index, rowCount } }) => (
              <>
                {index === 0 && (
                  <SectionHeading
                    title={formatDay(entry.createdAt, timeZone, nowMs)}
                    detail={getZoneLabel(entry.createdAt, timeZone) ?? undefined}
                    className="pb-3 pt-4"
                  />
                )}
                <ListGroupItem index={index} rowCount={rowCount}>
                  <AuditLogRow entry={entry} />
                </ListGroupItem>
              </>
            )}
            onRefresh={query.refetch}
            pagination={query}
            contentContainerStyle={{ paddingTop: 0 }}
            ListEmptyComponent={
              <EmptyState
                icon={ClipboardTextIcon}
                title="Nothing recorded yet"
                message="Role changes, imports, exports, moderation and deletions will appear here."
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
