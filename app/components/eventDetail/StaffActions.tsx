import { useNavigation } from '@react-navigation/native';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { ScanIcon } from 'phosphor-react-native/src/icons/Scan';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import type { ReactElement } from 'react';

import type { EventSummary } from '@/api/events';
import { Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';

export function StaffActions({ event }: { event: EventSummary }): ReactElement {
  const navigation = useNavigation();
  const { id: eventId, status } = event;
  const buttonProps = { variant: 'tinted', size: 'medium' } as const;
  return (
    <ButtonRow>
      {status !== 'draft' && (
        <Button
          {...buttonProps}
          label="Attendees"
          icon={UsersIcon}
          onPress={() => navigation.navigate('Attendees', { eventId })}
        />
      )}
      {(status === 'draft' || status === 'published') && (
        <Button
          {...buttonProps}
          label="Edit event"
          icon={PencilSimpleIcon}
          onPress={() => navigation.navigate('EventEditor', { eventId })}
        />
      )}
      {status === 'published' && (
        <Button
          {...buttonProps}
          label="Scan tickets"
          icon={ScanIcon}
          onPress={() => navigation.navigate('Scanner', { eventId })}
        />
      )}
    </ButtonRow>
  );
}
