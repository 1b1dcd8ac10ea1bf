import type { ReactElement } from 'react';

import type { EventSession } from '@/api/events';
import { useTimeZone } from '@/api/useTimeZone';
import { Avatar } from '@/components/layout/Avatar';
import { ListGroup } from '@/components/layout/ListGroup';
import { ListRow } from '@/components/layout/ListRow';
import { Text } from '@/components/text/Text';
import {
  describeHost,
  groupSlotsByHost,
  hasAppointmentSlots,
  type HostGroup,
} from '@/lib/appointmentSlots';
import { formatTimeRange } from '@/lib/schoolTime';
import { useIsLargeText } from '@/theme/fontScale';

import { DetailSection } from './DetailSection';
import { SessionTimeline } from './SessionTimeline';

function HostRow({ host }: { host: HostGroup }): ReactElement {
  const timeZone = useTimeZone();
  const isLargeText = useIsLargeText();
  const firstSlot = host.slots.at(0);
  const lastSlot = host.slots.at(-1);
  return (
    <ListRow
      title={host.hostName}
      subtitle={
        firstSlot && lastSlot && formatTimeRange(firstSlot.startAt, lastSlot.endAt, timeZone)
      }
      leading={!isLargeText && <Avatar name={host.hostName} />}
    >
      <Text variant="supporting" tone="secondary">
        {describeHost(host)}
      </Text>
    </ListRow>
  );
}

interface EventScheduleProps {
  sessions: EventSession[];
  isUpcoming: boolean;
}

export function EventSchedule({ sessions, isUpcoming }: EventScheduleProps): ReactElement | null {
  if (sessions.length === 0) return null;
  return (
    <DetailSection title="Schedule">
      {hasAppointmentSlots(sessions) ? (
        <ListGroup>
          {groupSlotsByHost(sessions).map((host) => (
            <HostRow key={host.hostName} host={host} />
          ))}
        </ListGroup>
      ) : (
        <SessionTimeline sessions={sessions} hasSeatCounts={isUpcoming} />
      )}
    </DetailSection>
  );
}
