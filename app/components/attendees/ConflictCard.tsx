import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDismissConflictMutation, useWalkInMutation } from '@/api/attendees';
import { getErrorMessage } from '@/api/errorMessages';
import type { Schemas } from '@/api/types';
import { useTimeZone } from '@/api/useTimeZone';
import { Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { buildUnlistedAttendee, type Attendee } from '@/components/checkin/attendance';
import { describeIdentity } from '@/components/checkin/checkinText';
import { Notice } from '@/components/feedback/Notice';
import { Card } from '@/components/layout/Card';
import { Text } from '@/components/text/Text';
import { formatDayAndTime } from '@/lib/schoolTime';

import { WALK_IN_ERROR_MESSAGES } from './walkInErrors';

interface ConflictCardProps {
  eventId: string;
  conflict: Schemas['CheckinConflict'];
  attendee?: Attendee;
}

export function ConflictCard({
  eventId,
  conflict,
  attendee = buildUnlistedAttendee(conflict.registrationId),
}: ConflictCardProps): ReactElement {
  const timeZone = useTimeZone();
  const walkIn = useWalkInMutation(eventId);
  const dismissal = useDismissConflictMutation(eventId);
  const reason =
    conflict.outcome === 'not_registered'
      ? 'Their registration had been cancelled.'
      : 'Check-in wasn’t open at that time.';

  return (
    <Card className="gap-3">
      <View className="gap-0.5">
        <Text variant="cardTitle">{attendee.name}</Text>
        <Text variant="supporting" tone="secondary">
          {describeIdentity(attendee)}
        </Text>
      </View>
      <View className="gap-0.5">
        <Text>{reason}</Text>
        <Text variant="supporting" tone="secondary">
          {`Scanned by ${conflict.scannedByName} · ${formatDayAndTime(conflict.scannedAt, timeZone)}`}
        </Text>
      </View>
      {walkIn.isError && (
        <Notice tone="danger" message={getErrorMessage(walkIn.error, WALK_IN_ERROR_MESSAGES)} />
      )}
      {dismissal.isError && <Notice tone="danger" message={getErrorMessage(dismissal.error)} />}
      <ButtonRow>
        <Button
          label="Check in"
          accessibilityLabel={`Check in ${attendee.name}`}
          size="medium"
          isLoading={walkIn.isPending}
          onPress={() => walkIn.mutate(conflict.userId)}
        />
        <Button
          label="Dismiss"
          accessibilityLabel={`Dismiss the conflict for ${attendee.name}`}
          variant="secondary"
          size="medium"
          isLoading={dismissal.isPending}
          onPress={() => dismissal.mutate(conflict.registrationId)}
        />
      </ButtonRow>
    </Card>
  );
}
