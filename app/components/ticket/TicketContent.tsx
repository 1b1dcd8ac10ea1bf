import { useFocusEffect } from '@react-navigation/native';
import { CalendarPlusIcon } from 'phosphor-react-native/src/icons/CalendarPlus';
import { CloudCheckIcon } from 'phosphor-react-native/src/icons/CloudCheck';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';

import { hasFeature, useCurrentUser } from '@/api/currentUser';
import { Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { DetailSection } from '@/components/eventDetail/DetailSection';
import { SessionTimeline } from '@/components/eventDetail/SessionTimeline';
import { useOpenTab } from '@/components/navigation/useOpenTab';
import { useAddToCalendar } from '@/components/registration/useAddToCalendar';
import { IconText } from '@/components/text/IconText';
import { useDeviceServices } from '@/device';
import {
  getAttendanceVenue,
  hasOwnSchedule,
  type ScheduledRegistration,
} from '@/lib/registrationSchedule';

import { TicketCard } from './TicketCard';

interface TicketContentProps {
  registration: ScheduledRegistration;
  ticketCode: string;
}

export function TicketContent({ registration, ticketCode }: TicketContentProps): ReactElement {
  const user = useCurrentUser();
  const { brightness } = useDeviceServices();
  const openTab = useOpenTab();
  const addToCalendar = useAddToCalendar();
  const venue = getAttendanceVenue(registration);
  useFocusEffect(useCallback(() => brightness.maximize(), [brightness]));
  return (
    <>
      <TicketCard registration={registration} ticketCode={ticketCode} />
      <IconText icon={CloudCheckIcon} className="justify-center">
        Saved on this phone. Works without signal.
      </IconText>
      {hasOwnSchedule(registration) && (
        <DetailSection title="Your sessions">
          <SessionTimeline sessions={registration.sessions} />
        </DetailSection>
      )}
      <View className="grow justify-end">
        <ButtonRow>
          <Button
            label="Add to calendar"
            variant="secondary"
            icon={CalendarPlusIcon}
            onPress={() => addToCalendar(registration)}
          />
          {venue && hasFeature(user, 'map') && (
            <Button
              label="Show on map"
              variant="secondary"
              icon={MapTrifoldIcon}
              onPress={() => openTab({ screen: 'Map', params: { venueId: venue.id } })}
            />
          )}
        </ButtonRow>
      </View>
    </>
  );
}
