import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium';
import type { ReactElement } from 'react';

import { useWithdrawDeletionMutation } from '@/api/deletionRequests';
import { getErrorMessage } from '@/api/errorMessages';
import { useTimeZone } from '@/api/useTimeZone';
import { Notice } from '@/components/feedback/Notice';
import { useToast } from '@/components/feedback/useToast';
import { formatShortDate } from '@/lib/schoolTime';
import { useCurrentTime } from '@/lib/useCurrentTime';

interface PendingDeletionNoticeProps {
  requestedAt: string;
  dueAt: string;
}

export function PendingDeletionNotice({
  requestedAt,
  dueAt,
}: PendingDeletionNoticeProps): ReactElement {
  const timeZone = useTimeZone();
  const showToast = useToast();
  const withdrawDeletion = useWithdrawDeletionMutation();
  const isOverdue = useCurrentTime() > Date.parse(dueAt);
  const dueDate = formatShortDate(dueAt, timeZone);
  const nextStep = isOverdue
    ? `It was due by ${dueDate}, so please contact the school office.`
    : `Your school should confirm by ${dueDate}.`;

  // The notice unmounts on success, which would drop a callback given to mutate.
  function withdrawRequest(): void {
    withdrawDeletion.mutateAsync().then(
      () => showToast('Request withdrawn'),
      (error) => showToast(getErrorMessage(error), 'danger'),
    );
  }

  return (
    <Notice
      tone={isOverdue ? 'danger' : 'warning'}
      icon={HourglassMediumIcon}
      title={isOverdue ? 'Deletion overdue' : 'Deletion requested'}
      message={`You asked on ${formatShortDate(requestedAt, timeZone)}. ${nextStep}`}
      isAnnounced={false}
      action={{
        label: 'Withdraw request',
        isLoading: withdrawDeletion.isPending,
        onPress: withdrawRequest,
      }}
    />
  );
}
