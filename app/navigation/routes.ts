import type { NavigatorScreenParams } from '@react-navigation/native';

import type { AuthParamList } from './areas/auth';
import type { CampusAdminParamList } from './areas/campusAdmin';
import type { ChatParamList, ChatTabParamList } from './areas/chat';
import type { CheckinParamList } from './areas/checkin';
import type { EventsParamList, EventsTabParamList } from './areas/events';
import type { MapParamList, MapTabParamList } from './areas/map';
import type { NotificationsParamList } from './areas/notifications';
import type { OrganizeParamList, OrganizeTabParamList } from './areas/organize';
import type { ProfileParamList, ProfileTabParamList } from './areas/profile';
import type { SchoolAdminParamList } from './areas/schoolAdmin';
import type { TicketsParamList, TicketsTabParamList } from './areas/tickets';

export type TabParamList = EventsTabParamList &
  TicketsTabParamList &
  ChatTabParamList &
  MapTabParamList &
  OrganizeTabParamList &
  ProfileTabParamList;

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AuthParamList &
  EventsParamList &
  TicketsParamList &
  ChatParamList &
  MapParamList &
  OrganizeParamList &
  ProfileParamList &
  NotificationsParamList &
  CheckinParamList &
  CampusAdminParamList &
  SchoolAdminParamList;

// Types useNavigation() for screens, which do not import this directory.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
