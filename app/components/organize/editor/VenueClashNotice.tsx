import type { ReactElement } from 'react';

import { useVenueClashesQuery } from '@/api/organizerQueries';
import { useTimeZone } from '@/api/useTimeZone';
import { Notice } from '@/components/feedback/Notice';
import { listVenueBookings } from '@/lib/organize/venueBookings';
import { formatTimeRange } from '@/lib/schoolTime';

import type { StepProps } from './StepProps';

const MAX_LISTED_CLASH_COUNT = 3;

/** A warning only: two events may share a venue on purpose. */
export function VenueClashNotice({ event, form }: StepProps): ReactElement | null {
  const timeZone = useTimeZone();
  const bookings = listVenueBookings(form, form.date ? [form.date] : [], timeZone);
  const { data: clashes = [] } = useVenueClashesQuery({ bookings, excludedEventId: event?.id });
  if (clashes.length === 0) return null;

  const lines = clashes
    .slice(0, MAX_LISTED_CLASH_COUNT)
    .map(
      ({ eventTitle, venueName, startAt, endAt }) =>
        `${venueName} is booked for “${eventTitle}”, ${formatTimeRange(startAt, endAt, timeZone)}.`,
    );
  if (clashes.length > lines.length) lines.push(`And ${clashes.length - lines.length} more.`);
  return <Notice tone="warning" title="Venue already booked" message={lines.join('\n')} />;
}
