import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ReactElement } from 'react';

import { getErrorMessage, type ErrorMessages } from '@/api/errorMessages';
import { useIsOnline } from '@/api/online';
import { useTimeZone } from '@/api/useTimeZone';
import { Notice } from '@/components/feedback/Notice';
import { getSessionName } from '@/lib/registrationSchedule';
import { formatTime } from '@/lib/schoolTime';
import { describeOverlap, SESSION_BUFFER_MINUTES } from '@/lib/sessionClashes';

import type { RegistrationForm } from './useRegistrationForm';

const UNCONFIRMED_MESSAGE = 'We didn’t get an answer. Try again: you won’t be booked twice.';

const ERROR_MESSAGES: ErrorMessages = {
  offline: 'You were offline. Please try again.',
  timeout: UNCONFIRMED_MESSAGE,
  network_error: UNCONFIRMED_MESSAGE,
  sessions_overlap: `Sessions overlap. Leave ${SESSION_BUFFER_MINUTES} minutes between them.`,
  already_registered: 'You’re already registered. Check your connection to load your ticket.',
  registration_not_open: 'Registration hasn’t opened yet.',
  registration_closed: 'Registration has closed.',
  registration_cancelled: 'This registration has been cancelled.',
};

/** The one thing that most keeps the form from being saved, if there is any. */
export function RegistrationProblem({ form }: { form: RegistrationForm }): ReactElement | null {
  const isOnline = useIsOnline();
  const timeZone = useTimeZone();
  if (form.overlaps.length > 0) {
    const message = form.overlaps.map(describeOverlap).join(' ');
    return <Notice tone="danger" title="Sessions overlap" message={message} />;
  }
  if (!isOnline) {
    return (
      <Notice
        tone="warning"
        icon={WifiSlashIcon}
        title={form.isChange ? 'Connect to change sessions' : 'Connect to register'}
        message="You can confirm as soon as you’re back online."
      />
    );
  }
  if (form.lostSessions.length > 0) {
    const names = form.lostSessions
      .map((session) => `${getSessionName(session)} at ${formatTime(session.startAt, timeZone)}`)
      .join(', ');
    const keptNote = form.selectedSessions.length > 0 ? ' Your other choices are kept.' : '';
    const nextStep = form.event.sessions.length > 1 ? ` Pick another.${keptNote}` : '';
    return <Notice tone="danger" title="Someone just took this" message={`${names}.${nextStep}`} />;
  }
  if (!form.error) return null;
  return <Notice tone="danger" message={getErrorMessage(form.error, ERROR_MESSAGES)} />;
}
