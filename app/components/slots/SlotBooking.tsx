import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import type { EventDetail } from '@/api/events';
import { useConfirm } from '@/components/feedback/useConfirm';
import { useToast } from '@/components/feedback/useToast';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { RegistrationResult } from '@/components/registration/RegistrationResult';
import { useRegistrationForm } from '@/components/registration/useRegistrationForm';

import { SlotPicker } from './SlotPicker';

interface SlotBookingProps {
  event: EventDetail;
  onRefresh: () => Promise<unknown>;
}

/** The picker, then its result. It asks before unsaved choices are left behind. */
export function SlotBooking({ event, onRefresh }: SlotBookingProps): ReactElement {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const [isChangeSaved, setIsChangeSaved] = useState(false);
  const form = useRegistrationForm(event, () => {
    showToast('Sessions updated');
    setIsChangeSaved(true);
  });
  const { createdRegistration } = form;

  const isLeavingGuarded = form.hasUnsavedChanges && !createdRegistration && !isChangeSaved;
  usePreventRemove(isLeavingGuarded, async ({ data }) => {
    const isConfirmed = await confirm({
      title: 'Leave without saving?',
      message: 'The times you picked aren’t booked yet.',
      confirmLabel: 'Leave',
      cancelLabel: 'Keep choosing',
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  // Leaves only after the render that lifts the guard.
  useEffect(() => {
    if (isChangeSaved) navigation.goBack();
  }, [isChangeSaved, navigation]);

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
