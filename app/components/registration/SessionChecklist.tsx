import type { ReactElement } from 'react';

import type { EventSession } from '@/api/events';
import { useTimeZone } from '@/api/useTimeZone';
import { CheckboxRow } from '@/components/inputs/CheckboxRow';
import { ListGroup } from '@/components/layout/ListGroup';
import { joinDetails } from '@/lib/joinDetails';
import { formatSessionDetails, getSessionName } from '@/lib/registrationSchedule';
import { formatSeatsLeft } from '@/lib/seatLabels';

import type { RegistrationForm } from './useRegistrationForm';

export function SessionChecklist({ form }: { form: RegistrationForm }): ReactElement {
  const timeZone = useTimeZone();
  const { selectedSessions } = form;

  function setSessionChecked(session: EventSession, isChecked: boolean): void {
    const otherSessions = selectedSessions.filter(({ id }) => id !== session.id);
    form.selectSessions(isChecked ? [...otherSessions, session] : otherSessions);
  }

  return (
    <ListGroup>
      {form.event.sessions.map((session) => {
        const isChecked = selectedSessions.includes(session);
        const seats = session.seatsLeft !== null && formatSeatsLeft(session.seatsLeft);
        return (
          <CheckboxRow
            key={session.id}
            title={getSessionName(session)}
            subtitle={joinDetails(formatSessionDetails(session, timeZone), seats)}
            isChecked={isChecked}
            isDisabled={!isChecked && form.isSessionTaken(session)}
            hasError={form.overlaps.some((pair) => pair.includes(session))}
            onChange={(nextIsChecked) => setSessionChecked(session, nextIsChecked)}
          />
        );
      })}
    </ListGroup>
  );
}
