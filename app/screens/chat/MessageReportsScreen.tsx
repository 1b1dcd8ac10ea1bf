import { useNavigation } from '@react-navigation/native';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import type { ReactElement } from 'react';

import { useMessageReportsQuery } from '@/api/chatModeration';
import { ReportCard } from '@/components/chat/ReportCard';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryState } from '@/components/feedback/QueryState';
import { RefreshFailureNotice } from '@/components/feedback/RefreshFailureNotice';
import { DataList } from '@/components/layout/DataList';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { useRefetchOnFocus } from '@/components/navigation/useRefetchOnFocus';

export function MessageReportsScreen(): ReactElement {
  const navigation = useNavigation();
  const query = useMessageReportsQuery();
  useRefetchOnFocus(query.refetch);
  return (
    <Screen>
      <StackHeader title="Reported messages" onBack={navigation.goBack} />
      <QueryState query={query} errorTitle="Couldn’t load the reports">
        {(reports) => (
          <DataList
            data={reports}
            keyExtractor={(report) => report.id}
            renderItem={({ item }) => <ReportCard report={item} />}
            onRefresh={query.refetch}
            pagination={query}
            ListHeaderComponent={<RefreshFailureNotice query={query} className="mb-3" />}
            ListEmptyComponent={
              <EmptyState
                icon={ShieldCheckIcon}
                tone="success"
                title="No open reports"
                message="When someone reports a chat message, it waits here for review."
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
