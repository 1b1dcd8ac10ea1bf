import type { ReactElement } from 'react';

import { StatusPill, type StatusPillProps } from '@/components/feedback/StatusPill';

import type { RegistrationStatus } from './attendance';

const PILLS: Record<RegistrationStatus, StatusPillProps> = {
  registered: { label: 'Registered', tone: 'primary' },
  checked_in: { label: 'Checked in', tone: 'success' },
  no_show: { label: 'No-show', tone: 'danger' },
  waitlisted: { label: 'Waitlisted', tone: 'warning' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

export function describeStatus(status: RegistrationStatus): string {
  return PILLS[status].label;
}

export function AttendeeStatusPill({ status }: { status: RegistrationStatus }): ReactElement {
  return <StatusPill {...PILLS[status]} />;
}
