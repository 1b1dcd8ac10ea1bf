import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useMemo, type ReactElement } from 'react';

import { createEventForm } from '@/api/eventFormMapping';
import { useEventQuery } from '@/api/events';
import { useVenueClashesQuery } from '@/api/organizerQueries';
import { useTimeZone } from '@/api/useTimeZone';
import { CheckboxRow } from '@/components/inputs/CheckboxRow';
import { Field } from '@/components/inputs/Field';
import { ListGroup } from '@/components/layout/ListGroup';
import { IconText } from '@/components/text/IconText';
import { formatDateKey } from '@/lib/organize/series';
import { listVenueBookings } from '@/lib/organize/venueBookings';
import { getDateKey } from '@/lib/schoolTime';

import type { SeriesPlan } from './useSeriesPlan';

interface SeriesDatesProps {
  plan: SeriesPlan;
  eventId: string;
}

export function SeriesDates({ plan, eventId }: SeriesDatesProps): ReactElement {
  const timeZone = useTimeZone();
  const { data: detail } = useEventQuery(eventId);
  const form = useMemo(() => detail && createEventForm(detail, timeZone), [detail, timeZone]);
  const bookings = form ? listVenueBookings(form, plan.listedDates, timeZone) : [];
  const { data: clashes = [] } = useVenueClashesQuery({ bookings });
  const clashesByDate = new Map(
    clashes.map((clash) => [getDateKey(clash.startAt, timeZone), clash]),
  );
  return (
    <Field label="Untick any holidays" error={plan.error}>
      <ListGroup>
        {plan.listedDates.map((date) => {
          const clash = clashesByDate.get(date);
          return (
            <CheckboxRow
              key={date}
              title={formatDateKey(date)}
              isChecked={plan.chosenDates.includes(date)}
              onChange={() => plan.toggleDate(date)}
            >
              {clash && (
                <IconText
                  icon={WarningIcon}
                  tone="warning"
                >{`${clash.venueName} is booked for “${clash.eventTitle}”`}</IconText>
              )}
            </CheckboxRow>
          );
        })}
      </ListGroup>
    </Field>
  );
}
