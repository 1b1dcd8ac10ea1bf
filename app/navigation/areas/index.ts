import type { Area } from '../Area';
import { campusAdminArea } from './campusAdmin';
import { chatArea } from './chat';
import { checkinArea } from './checkin';
import { eventsArea } from './events';
import { mapArea } from './map';
import { notificationsArea } from './notifications';
import { organizeArea } from './organize';
import { profileArea } from './profile';
import { schoolAdminArea } from './schoolAdmin';
import { ticketsArea } from './tickets';

/** In the order of the tab bar. */
export const SIGNED_IN_AREAS: Area[] = [
  eventsArea,
  ticketsArea,
  chatArea,
  mapArea,
  organizeArea,
  profileArea,
  notificationsArea,
  checkinArea,
  campusAdminArea,
  schoolAdminArea,
];
