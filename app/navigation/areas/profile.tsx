import { UserCircleIcon } from 'phosphor-react-native/src/icons/UserCircle';

import { isStaff } from '@/api/currentUser';
import { DeletionRequestsScreen } from '@/screens/profile/DeletionRequestsScreen';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';

import type { Area } from '../Area';
import { Stack } from '../Stack';

export type ProfileTabParamList = {
  Profile: undefined;
};

export type ProfileParamList = {
  DeletionRequests: undefined;
};

export const profileArea: Area<ProfileParamList> = {
  tab: {
    name: 'Profile',
    path: 'profile',
    label: 'Profile',
    icon: UserCircleIcon,
    component: ProfileScreen,
  },
  renderScreens: (user) =>
    isStaff(user) && <Stack.Screen name="DeletionRequests" component={DeletionRequestsScreen} />,
  paths: { DeletionRequests: 'deletion-requests' },
};
