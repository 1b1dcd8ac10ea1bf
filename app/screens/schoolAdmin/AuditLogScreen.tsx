import { useNavigation } from '@react-navigation/native';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import type { ReactElement } from 'react';

import { useAuditLogQuery } from '@/api/auditLog';
import { AuditLogRow } from '@/components/auditLog/AuditLogRow';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { QueryState } from '@/components/feedback/QueryState';
import { RefreshFailureNotice } from '@/components/feedback/RefreshFailureNotice';
import { DayGroupedList } from '@/components/layout/DayGroupedList';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';

export function AuditLogScreen(): ReactElement {
  const navigation = useNavigation();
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
          <DayGroupedList
            items={entries}
            renderRow={(entry) => <AuditLogRow entry={entry} />}
            onRefresh={query.refetch}
            pagination={query}
            ListHeaderComponent={<RefreshFailureNotice query={query} />}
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
