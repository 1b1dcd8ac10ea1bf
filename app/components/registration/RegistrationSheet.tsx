import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { EventDetail } from '@/api/events';
import { useToast } from '@/components/feedback/useToast';
import { Sheet } from '@/components/layout/Sheet';
import { isScheduledEvent } from '@/lib/eventFilters';

import { AttendanceSummary } from './AttendanceSummary';
import { ConfirmRegistrationButton } from './ConfirmRegistrationButton';
import { EventClashWarning } from './EventClashWarning';
import { RegistrationProblem } from './RegistrationProblem';
import { RegistrationResult } from './RegistrationResult';
import { SessionChecklist } from './SessionChecklist';
import { useRegistrationForm } from './useRegistrationForm';
import { WaitlistNotice } from './WaitlistNotice';

interface RegistrationSheetProps {
  event: EventDetail;
  isOpen: boolean;
  onClose: () => void;
}

/** Give each opening its own `key`, because the form's mode is decided on mount. */
export function RegistrationSheet({
  event,
  isOpen,
  onClose,
}: RegistrationSheetProps): ReactElement {
  const navigation = useNavigation();
  const showToast = useToast();
  const form = useRegistrationForm(event, () => {
    onClose();
    showToast('Sessions updated');
  });
  const { createdRegistration } = form;

  function openTicket(registrationId: string): void {
    onClose();
    navigation.navigate('Ticket', { registrationId });
  }

  if (createdRegistration) {
    return (
      <Sheet isOpen={isOpen} onClose={onClose} title="Your registration" isTitleHidden>
        <RegistrationResult
          registration={createdRegistration}
          onOpenTicket={() => openTicket(createdRegistration.id)}
          onDone={onClose}
        />
      </Sheet>
    );
  }

  const hasChoice = event.sessions.length > 1;
  const singleSessionTitle = form.isForWaitlist ? 'Join the waitlist' : 'Save your seat';
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={hasChoice ? 'Choose your sessions' : singleSessionTitle}
      subtitle={hasChoice ? 'Leave five minutes between sessions.' : undefined}
    >
      {hasChoice && <SessionChecklist form={form} />}
      {!hasChoice && isScheduledEvent(event) && (
        <AttendanceSummary attendance={{ event, sessions: event.sessions }} />
      )}
      <WaitlistNotice form={form} />
      <EventClashWarning form={form} />
      <RegistrationProblem form={form} />
      <ConfirmRegistrationButton form={form} />
    </Sheet>
  );
}
