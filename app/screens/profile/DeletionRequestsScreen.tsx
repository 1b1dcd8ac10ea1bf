import { useNavigation } from '@react-navigation/native';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import type { ReactElement } from 'react';

import {
  useConfirmDeletionMutation,
  useDeletionRequestsQuery,
  type DeletionRequest,
} from '@/api/deletionRequests';
import { getErrorMessage, type ErrorMessages } from '@/api/errorMessages';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryState } from '@/components/feedback/QueryState';
import { useConfirm } from '@/components/feedback/useConfirm';
import { useToast } from '@/components/feedback/useToast';
import { DataList } from '@/components/layout/DataList';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { DeletionRequestCard } from '@/components/profile/DeletionRequestCard';
import { Text } from '@/components/text/Text';

const ERROR_MESSAGES: ErrorMessages = {
  not_found: 'This request was withdrawn, so nothing was deleted.',
  last_admin: 'This is the school’s only admin. They must make someone else an admin first.',
};

export function DeletionRequestsScreen(): ReactElement {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const requestsQuery = useDeletionRequestsQuery();
  const confirmDeletion = useConfirmDeletionMutation();
  const confirmingId = confirmDeletion.isPending ? confirmDeletion.variables : null;

  async function confirmRequest({ id, name }: DeletionRequest): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete ${name}’s data?`,
      message:
        'Their account, messages and certificates will be erased, and their upcoming seats released. This can’t be undone.',
      confirmLabel: 'Delete data',
      cancelLabel: 'Not now',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await confirmDeletion.mutateAsync(id).then(
      () => showToast('Data deleted'),
      (error) => showToast(getErrorMessage(error, ERROR_MESSAGES), 'danger'),
    );
  }

  return (
    <Screen>
      <StackHeader title="Deletion requests" onBack={navigation.goBack} />
      <QueryState query={requestsQuery} errorTitle="Couldn’t load the requests">
        {(requests) => (
          <DataList
            data={requests}
            extraData={confirmingId}
            keyExtractor={(request) => request.id}
            renderItem={({ item: request }) => (
              <DeletionRequestCard
                request={request}
                isConfirming={request.id === confirmingId}
                onConfirm={() => confirmRequest(request)}
              />
            )}
            onRefresh={requestsQuery.refetch}
            pagination={requestsQuery}
            ListHeaderComponent={
              requests.length > 0 ? (
                <Text tone="secondary" className="pb-4">
                  Confirm each request within 30 days.
                </Text>
              ) : null
            }
            ListEmptyComponent={
              <EmptyState
                icon={ShieldCheckIcon}
                tone="success"
                title="No requests waiting"
                message="When someone asks for their data to be deleted, it appears here."
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
