import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { ScanIcon } from 'phosphor-react-native/src/icons/Scan';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import type { ReactElement } from 'react';

import { hasFeature, useCurrentUser } from '@/api/currentUser';
import type { EventSummary } from '@/api/events';
import { Button, type ButtonProps } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { IssueCertificatesButton } from '@/components/certificates/IssueCertificatesButton';
import type { EventPhase } from '@/lib/organize/eventPhase';

import { useEventActions } from './useEventActions';

interface NextActionsProps {
  event: EventSummary;
  phase: EventPhase;
  onDuplicate: () => void;
}

export function NextActions({ event, phase, onDuplicate }: NextActionsProps): ReactElement {
  const hasCertificates = hasFeature(useCurrentUser(), 'certificates');
  const actions = useEventActions(event);
  const edit: ButtonProps = { label: 'Edit', onPress: actions.openEditor };
  const attendees: ButtonProps = { label: 'Attendees', onPress: actions.openAttendees };
  const duplicate: ButtonProps = { label: 'Duplicate', onPress: onDuplicate };
  const checkIn: ButtonProps = {
    label: 'Check in',
    icon: ScanIcon,
    variant: 'primary',
    onPress: actions.openScanner,
  };
  const canIssueCertificates =
    phase === 'ended' && hasCertificates && event.certificateType !== 'none';
  const buttonsByPhase: Record<EventPhase, ButtonProps[]> = {
    incompleteDraft: [
      { ...edit, label: 'Continue editing', icon: PencilSimpleIcon, variant: 'tinted' },
    ],
    readyDraft: [
      {
        label: 'Publish',
        variant: 'primary',
        isLoading: actions.isPublishing,
        onPress: actions.publishDraft,
      },
      edit,
    ],
    upcoming: [{ ...attendees, icon: UsersIcon, variant: 'tinted' }, edit],
    today: [checkIn, attendees],
    running: [checkIn, attendees],
    ended: canIssueCertificates ? [attendees] : [attendees, duplicate],
    cancelled: [duplicate],
  };
  return (
    <ButtonRow>
      {canIssueCertificates && <IssueCertificatesButton eventId={event.id} size="medium" />}
      {buttonsByPhase[phase].map((button) => (
        <Button
          key={button.label}
          size="medium"
          variant="secondary"
          accessibilityLabel={`${button.label}: ${event.title}`}
          {...button}
        />
      ))}
    </ButtonRow>
  );
}
