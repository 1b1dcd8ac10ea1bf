import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';

import { isStaff } from '@/api/currentUser';
import { EventEditorScreen } from '@/screens/organize/EventEditorScreen';
import { OrganizeScreen } from '@/screens/organize/OrganizeScreen';

import type { Area } from '../Area';
import { Stack } from '../Stack';

export type OrganizeTabParamList = {
  Organize: undefined;
};

export type OrganizeParamList = {
  EventEditor: { eventId?: string } | undefined;
};

export const organizeArea: Area<OrganizeParamList> = {
  tab: {
    name: 'Organize',
    path: 'organize',
    label: 'Organize',
    icon: ClipboardTextIcon,
    component: OrganizeScreen,
    isVisible: isStaff,
  },
  renderScreens: (user) =>
    isStaff(user) && <Stack.Screen name="EventEditor" component={EventEditorScreen} />,
  paths: { EventEditor: 'event-editor/:eventId?' },
};
