import type { ReactElement } from 'react';

import { useTimeZone } from '@/api/useTimeZone';
import { Button } from '@/components/buttons/Button';
import { isExpected, type Attendee, type RosterEvent } from '@/components/checkin/attendance';
import { AttendeeStatusPill } from '@/components/checkin/AttendeeStatusPill';
import { describeIdentity, listSessions } from '@/components/checkin/checkinText';
import { useConfirm } from '@/components/feedback/useConfirm';
import { ListGroup } from '@/components/layout/ListGroup';
import { ListRow } from '@/components/layout/ListRow';
import { Sheet } from '@/components/layout/Sheet';
import { formatDayAndTime, formatTime } from '@/lib/schoolTime';

import { CompletionSwitch } from './CompletionSwitch';

interface AttendeeSheetProps {
  event: RosterEvent;
  attendee: Attendee | undefined;
  isOpen: boolean;
  onClose: () => void;
  /** Absent until check-in opens. */
  onCheckIn?: (attendee: Attendee) => void;
  onUndoCheckin: (attendee: Attendee) => void;
}

export function AttendeeSheet({
  event,
  attendee,
  isOpen,
  onClose,
  onCheckIn,
  onUndoCheckin,
}: AttendeeSheetProps): ReactElement | null {
  const timeZone = useTimeZone();
  const confirm = useConfirm();
  if (!attendee) return null;
  const isCheckedIn = attendee.status === 'checked_in';

  const undoCheckin = async (): Promise<void> => {
    const isConfirmed =
      event.certificateType === 'none' ||
      (await confirm({
        title: 'Undo this check-in?',
        message: `If ${attendee.name} has a certificate, it will be withdrawn.`,
        confirmLabel: 'Undo check-in',
        cancelLabel: 'Keep check-in',
        isDestructive: true,
      }));
    if (isConfirmed) onUndoCheckin(attendee);
  };

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={attendee.name}
      subtitle={describeIdentity(attendee)}
    >
      <ListGroup
        footnote={attendee.isSyncPending ? 'Saved on this phone and waiting to sync.' : undefined}
      >
        <ListRow title="Status" detail={<AttendeeStatusPill status={attendee.status} />} />
        {isCheckedIn && attendee.checkedInAt ? (
          <ListRow title="Arrived" detail={formatDayAndTime(attendee.checkedInAt, timeZone)} />
        ) : null}
        {listSessions(attendee, event).map((session) => (
          <ListRow
            key={session.id}
            title={session.title}
            subtitle={session.hostName ?? undefined}
            detail={formatTime(session.startAt, timeZone)}
          />
        ))}
      </ListGroup>
      {isCheckedIn && event.certificateType === 'completion' && (
        <CompletionSwitch eventId={event.id} attendee={attendee} />
      )}
      {isCheckedIn && (
        <Button label="Undo check-in" variant="secondary" onPress={() => void undoCheckin()} />
      )}
      {onCheckIn && isExpected(attendee) && (
        <Button label="Check in" onPress={() => onCheckIn(attendee)} />
      )}
    </Sheet>
  );
}
