import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';

import { OfflineCatalogSync } from '@/components/event/OfflineCatalogSync';
import { EventDetailScreen } from '@/screens/events/EventDetailScreen';
import { EventsScreen } from '@/screens/events/EventsScreen';
import { SlotPickerScreen } from '@/screens/events/SlotPickerScreen';

import type { Area } from '../Area';
import { Stack } from '../Stack';

export type EventsTabParamList = {
  Events: undefined;
};

export type EventsParamList = {
  EventDetail: { eventId: string };
  SlotPicker: { eventId: string };
};

export const eventsArea: Area<EventsParamList> = {
  tab: {
    name: 'Events',
    path: 'events',
    label: 'Events',
    icon: CalendarDotsIcon,
    component: EventsScreen,
  },
  renderScreens: () => (
    <>
      <Stack.Screen name="EventDetail" component={EventDetailScreen} />
      <Stack.Screen name="SlotPicker" component={SlotPickerScreen} />
    </>
  ),
  paths: { EventDetail: 'events/:eventId', SlotPicker: 'events/:eventId/slots' },
  BackgroundWork: OfflineCatalogSync,
};
