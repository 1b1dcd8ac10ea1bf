import type { ReactElement } from 'react';

import { useRegistrationsQuery } from '@/api/registrations';
import { useTimeZone } from '@/api/useTimeZone';
import { Notice } from '@/components/feedback/Notice';
import { getAttendanceTimes, isScheduledRegistration } from '@/lib/registrationSchedule';
import { formatTimeRange } from '@/lib/schoolTime';
import { findClashingRegistrations } from '@/lib/sessionClashes';

import type { RegistrationForm } from './useRegistrationForm';

export function EventClashWarning({ form }: { form: RegistrationForm }): ReactElement | null {
  const timeZone = useTimeZone();
  const { data: registrations = [] } = useRegistrationsQuery();
  const names = findClashingRegistrations(registrations, form.event.id, form.selectedSessions)
    .filter(isScheduledRegistration)
    .map((registration) => {
      const { startAt, endAt } = getAttendanceTimes(registration);
      return `${registration.event.title} (${formatTimeRange(startAt, endAt, timeZone)})`;
    });
  if (names.length === 0) return null;
  return (
    <Notice
      tone="warning"
      title="Clashes with your plans"
      message={`You also have ${names.join(' and ')}. You can still go ahead.`}
    />
  );
}
