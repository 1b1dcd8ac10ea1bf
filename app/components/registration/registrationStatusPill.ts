import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { HourglassIcon } from 'phosphor-react-native/src/icons/Hourglass';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';

import type { Registration } from '@/api/registrations';
import type { StatusPillProps } from '@/components/feedback/StatusPill';
import { formatWaitlistPosition } from '@/lib/seatLabels';

export const STATUS_PILLS: Record<Registration['status'], StatusPillProps> = {
  registered: { label: 'Registered', tone: 'success', icon: CheckCircleIcon },
  checked_in: { label: 'Checked in', tone: 'success', icon: CheckCircleIcon },
  waitlisted: { label: 'Waitlist', tone: 'warning', icon: HourglassIcon },
  no_show: { label: 'Missed', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'danger', icon: XCircleIcon },
};

/** Adds what a short status leaves out: the waitlist position, or who cancelled. */
export function getDetailedStatusPill(registration: Registration): StatusPillProps {
  const { status, waitlistPosition, event } = registration;
  const pill = STATUS_PILLS[status];
  if (event.status === 'cancelled') return { ...STATUS_PILLS.cancelled, label: 'Event cancelled' };
  if (waitlistPosition === null || event.status === 'completed') return pill;
  return { ...pill, label: `${pill.label} · ${formatWaitlistPosition(waitlistPosition)}` };
}
