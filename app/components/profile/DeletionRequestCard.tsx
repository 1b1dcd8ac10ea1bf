import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useCurrentUser } from '@/api/currentUser';
import type { DeletionRequest } from '@/api/deletionRequests';
import { Button } from '@/components/buttons/Button';
import { StatusPill } from '@/components/feedback/StatusPill';
import { Avatar } from '@/components/layout/Avatar';
import { Card } from '@/components/layout/Card';
import { Text } from '@/components/text/Text';
import { getDeadlineStatus } from '@/lib/deletionDeadline';
import { getRoleLabel } from '@/lib/roleLabels';
import { formatShortDate } from '@/lib/schoolTime';
import { useIsLargeText } from '@/theme/fontScale';

interface DeletionRequestCardProps {
  request: DeletionRequest;
  isConfirming: boolean;
  onConfirm: () => void;
}

export function DeletionRequestCard({
  request,
  isConfirming,
  onConfirm,
}: DeletionRequestCardProps): ReactElement {
  const user = useCurrentUser();
  const isLargeText = useIsLargeText();
  const requestDate = formatShortDate(request.requestedAt, user.school.timezone);
  return (
    <Card className="gap-3">
      <View accessible className="flex-row gap-3">
        {!isLargeText && <Avatar name={request.name} />}
        <View className="flex-1 gap-0.5">
          <StatusPill {...getDeadlineStatus(request)} />
          <Text variant="cardTitle" className="max-w-full self-start">
            {request.name}
          </Text>
          {request.email ? (
            <Text variant="supporting" tone="secondary">
              {request.email}
            </Text>
          ) : null}
          <Text variant="supporting" tone="secondary">
            {getRoleLabel(request)} · Asked on {requestDate}
          </Text>
        </View>
      </View>
      {request.id === user.id ? (
        <Text variant="supporting" tone="tertiary">
          This is your own request. Another staff member must confirm it.
        </Text>
      ) : (
        <Button
          label="Confirm deletion"
          accessibilityLabel={`Confirm deletion for ${request.name}`}
          variant="secondary"
          size="medium"
          isLoading={isConfirming}
          onPress={onConfirm}
        />
      )}
    </Card>
  );
}
