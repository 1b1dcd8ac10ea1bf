import { memo, type ReactElement } from 'react';

import { Button } from '@/components/buttons/Button';
import { Avatar } from '@/components/layout/Avatar';
import { Text } from '@/components/text/Text';
import { joinDetails } from '@/lib/joinDetails';
import { useIsLargeText } from '@/theme/fontScale';

import { isExpected, type Attendee } from './attendance';
import { AttendeeStatusPill, describeStatus } from './AttendeeStatusPill';
import { describeIdentity } from './checkinText';
import { PersonRow } from './PersonRow';

interface AttendeeRowProps {
  attendee: Attendee;
  /** Adds a button to an attendee who has a seat and has not arrived. */
  onCheckIn?: (attendee: Attendee) => void;
  onPress?: (attendee: Attendee) => void;
}

export const AttendeeRow = memo(function AttendeeRow({
  attendee,
  onCheckIn,
  onPress,
}: AttendeeRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const identity = describeIdentity(attendee);
  const note = joinDetails(
    attendee.isMarkedComplete && 'Marked complete',
    attendee.isSyncPending && 'Waiting to sync',
  );
  const button = onCheckIn && isExpected(attendee) && (
    <Button
      label="Check in"
      accessibilityLabel={`Check in ${attendee.name}, ${identity}`}
      variant="tinted"
      size="small"
      onPress={() => onCheckIn(attendee)}
    />
  );
  return (
    <PersonRow
      title={attendee.name}
      subtitle={
        button && attendee.status === 'no_show' ? joinDetails('No-show', identity) : identity
      }
      accessibilityLabel={joinDetails(
        attendee.name,
        identity,
        describeStatus(attendee.status),
        note,
      )}
      leading={
        !isLargeText && (
          <Avatar
            name={attendee.name}
            tone={attendee.status === 'checked_in' ? 'success' : 'neutral'}
          />
        )
      }
      detail={!button && <AttendeeStatusPill status={attendee.status} />}
      action={button}
      hasChevron={false}
      onPress={onPress && (() => onPress(attendee))}
    >
      {note ? (
        <Text
          variant="caption"
          weight="medium"
          tone={attendee.isSyncPending ? 'warning' : 'primary'}
        >
          {note}
        </Text>
      ) : null}
    </PersonRow>
  );
});
