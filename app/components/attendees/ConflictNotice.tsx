import { useState, type ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import type { Attendance } from '@/components/checkin/useAttendance';
import { Notice } from '@/components/feedback/Notice';
import { Sheet } from '@/components/layout/Sheet';

import { ConflictCard } from './ConflictCard';

const MAX_SHOWN_CONFLICT_COUNT = 20;

interface ConflictNoticeProps {
  attendance: Attendance;
  conflicts: Schemas['CheckinConflict'][];
}

export function ConflictNotice({ attendance, conflicts }: ConflictNoticeProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  if (isOpen && conflicts.length === 0) setIsOpen(false);
  const title = conflicts.length === 1 ? '1 sync conflict' : `${conflicts.length} sync conflicts`;
  return (
    <>
      {conflicts.length > 0 && (
        <Notice
          tone="warning"
          title={title}
          message="Someone may have been let in without being checked in."
          isAnnounced={false}
          action={{ label: 'Review', onPress: () => setIsOpen(true) }}
        />
      )}
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        subtitle="These scans didn’t count. Check the person in if they attended."
      >
        {conflicts.slice(0, MAX_SHOWN_CONFLICT_COUNT).map((conflict) => (
          <ConflictCard
            key={conflict.registrationId}
            eventId={attendance.eventId}
            conflict={conflict}
            attendee={attendance.findAttendee(conflict.registrationId)}
          />
        ))}
      </Sheet>
    </>
  );
}
