import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import type { EventDetail } from '@/api/events';
import type { ConfirmOptions } from '@/components/feedback/ConfirmDialog';
import { useToast } from '@/components/feedback/useToast';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { useFormExit } from '@/components/navigation/useFormExit';
import { RegistrationResult } from '@/components/registration/RegistrationResult';
import { useRegistrationForm } from '@/components/registration/useRegistrationForm';

import { SlotPicker } from './SlotPicker';

const EXIT_CONFIRMATION: ConfirmOptions = {
  title: 'Leave without saving?',
  message: 'The times you picked aren’t booked yet.',
  confirmLabel: 'Discard times',
  cancelLabel: 'Keep choosing',
  isDestructive: true,
};

interface SlotBookingProps {
  event: EventDetail;
  onRefresh: () => Promise<unknown>;
}

/** The picker, then its result. It asks before unsaved choices are left behind. */
export function SlotBooking({ event, onRefresh }: SlotBookingProps): ReactElement {
  const navigation = useNavigation();
  const showToast = useToast();
  const [isChangeSaved, setIsChangeSaved] = useState(false);
  const form = useRegistrationForm(event, () => {
    showToast('Sessions updated');
    setIsChangeSaved(true);
  });
  const { createdRegistration } = form;
  useFormExit(form.hasUnsavedChanges && !createdRegistration, isChangeSaved, EXIT_CONFIRMATION);

  if (!createdRegistration) return <SlotPicker form={form} onRefresh={onRefresh} />;
  return (
    <ScrollContent className="justify-center px-page">
      <RegistrationResult
        registration={createdRegistration}
        onOpenTicket={() =>
          navigation.dispatch(
            StackActions.replace('Ticket', { registrationId: createdRegistration.id }),
          )
        }
        onDone={navigation.goBack}
      />
    </ScrollContent>
  );
}
