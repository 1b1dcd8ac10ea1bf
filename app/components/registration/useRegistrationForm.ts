import { useState } from 'react';

import { hasErrorCode } from '@/api/ApiError';
import type { EventDetail, EventSession } from '@/api/events';
import { useIsOnline } from '@/api/online';
import { useSaveRegistrationMutation } from '@/api/registrationMutations';
import { useActiveRegistration, type Registration } from '@/api/registrations';
import { useDeviceServices } from '@/device';
import { findReplacedSlots, hasAppointmentSlots } from '@/lib/appointmentSlots';
import { findOverlappingSessions, sortByStartTime } from '@/lib/sessionClashes';

export interface RegistrationForm {
  event: EventDetail;
  /** Set once a new registration exists, even if the response to its request was lost. */
  createdRegistration: Registration | undefined;
  isChange: boolean;
  isForWaitlist: boolean;
  selectedSessions: EventSession[];
  overlaps: [EventSession, EventSession][];
  /** The chosen sessions that the last attempt lost to someone else. */
  lostSessions: EventSession[];
  error: Error | null;
  hasUnsavedChanges: boolean;
  isSubmitting: boolean;
  canSubmit: boolean;
  isSessionTaken: (session: EventSession) => boolean;
  selectSessions: (sessions: EventSession[]) => void;
  submitChoice: () => void;
}

function findLostSessions({ sessions }: EventDetail, error: unknown): EventSession[] {
  if (!hasErrorCode(error, 'session_full')) return [];
  const fullSessionIds = error.details.sessionIds as string[];
  return sessions.filter(({ id }) => fullSessionIds.includes(id));
}

/** Registers for `event`, or changes the sessions of the registration that exists on mount. */
export function useRegistrationForm(event: EventDetail, onChanged: () => void): RegistrationForm {
  const { playHaptic } = useDeviceServices();
  const isOnline = useIsOnline();
  const mutation = useSaveRegistrationMutation();
  const registration = useActiveRegistration(event.id);
  const [initialRegistrationId] = useState(registration?.id);
  const [draftIds, setDraftIds] = useState<string[] | null>(null);

  const isChange = registration !== undefined && registration.id === initialRegistrationId;
  const isForWaitlist = registration ? registration.status === 'waitlisted' : event.seatsLeft === 0;
  const savedIds = registration?.sessionIds ?? [];
  const selectedIds = draftIds ?? savedIds;
  const selectedSessions =
    event.sessions.length === 1
      ? event.sessions
      : sortByStartTime(event.sessions.filter(({ id }) => selectedIds.includes(id)));
  const overlaps = findOverlappingSessions(selectedSessions);
  const lostSessions = findLostSessions(event, mutation.error);

  function selectSessions(sessions: EventSession[]): void {
    if (mutation.isPending) return;
    mutation.reset();
    setDraftIds(sessions.map(({ id }) => id));
  }

  /** A failed move falls back to the booked slot, which the next save would otherwise release. */
  function deselectLostSessions(error: Error): void {
    const lost = findLostSessions(event, error);
    const kept = selectedSessions.filter((session) => !lost.includes(session));
    const restored = hasAppointmentSlots(event.sessions)
      ? findReplacedSlots(registration?.sessions ?? [], lost)
      : [];
    setDraftIds([...kept, ...restored].map(({ id }) => id));
  }

  function submitChoice(): void {
    const sessionIds = selectedSessions.map(({ id }) => id);
    mutation.mutate(
      { event, sessionIds, registrationId: isChange ? registration.id : undefined },
      {
        onSuccess: ({ status }) => {
          playHaptic(status === 'waitlisted' ? 'warning' : 'success');
          if (isChange) onChanged();
        },
        onError: (error) => {
          playHaptic('error');
          deselectLostSessions(error);
        },
      },
    );
  }

  return {
    event,
    createdRegistration: isChange ? undefined : registration,
    isChange,
    isForWaitlist,
    selectedSessions,
    overlaps,
    lostSessions,
    error: mutation.error,
    hasUnsavedChanges: [...selectedIds].sort().join() !== [...savedIds].sort().join(),
    isSubmitting: mutation.isPending,
    canSubmit: isOnline && selectedSessions.length > 0 && overlaps.length === 0,
    // A waitlist entry holds no session seats, so it may name a full session.
    isSessionTaken: ({ id, seatsLeft }) =>
      !isForWaitlist &&
      !savedIds.includes(id) &&
      (seatsLeft === 0 || lostSessions.some((lost) => lost.id === id)),
    selectSessions,
    submitChoice,
  };
}
