import { TicketIcon } from 'phosphor-react-native/src/icons/Ticket';

import { refreshTicketsAndReminders } from '@/api/reminders';
import { TicketSync } from '@/components/ticket/TicketSync';
import { MyEventsScreen } from '@/screens/tickets/MyEventsScreen';
import { TicketScreen } from '@/screens/tickets/TicketScreen';

import type { Area } from '../Area';
import { Stack } from '../Stack';

export type TicketsTabParamList = {
  MyEvents: undefined;
};

export type TicketsParamList = {
  Ticket: { registrationId: string };
};

export const ticketsArea: Area<TicketsParamList> = {
  tab: {
    name: 'MyEvents',
    path: 'my-events',
    label: 'My events',
    icon: TicketIcon,
    component: MyEventsScreen,
  },
  renderScreens: () => <Stack.Screen name="Ticket" component={TicketScreen} />,
  paths: { Ticket: 'tickets/:registrationId' },
  BackgroundWork: TicketSync,
  runBackgroundFetch: refreshTicketsAndReminders,
};
