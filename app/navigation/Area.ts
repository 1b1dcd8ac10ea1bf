import type { StaticScreenProps } from '@react-navigation/native';
import type { ComponentType, ReactNode } from 'react';

import type { CurrentUser } from '@/api/currentUser';
import type { IconComponent } from '@/components/icons/Icon';
import type { DeviceServices } from '@/device';

import type { TabParamList } from './routes';

export interface TabAppearance {
  label: string;
  icon: IconComponent;
  /** Returns the unread count shown on the icon. */
  useBadgeCount?: () => number;
}

export interface Tab extends TabAppearance {
  name: keyof TabParamList;
  /** The deep link, after `belltower://`. */
  path: string;
  component: ComponentType<StaticScreenProps<TabParamList[keyof TabParamList]>>;
  isVisible?: (user: CurrentUser) => boolean;
}

/** What one part of the signed-in app adds to the navigators. */
export interface Area<ParamList = object> {
  tab?: Tab;
  /** Returns the `Stack.Screen` elements that `user` may open. */
  renderScreens?: (user: CurrentUser) => ReactNode;
  /** The deep link of each stack screen, after `belltower://`. */
  paths?: Partial<Record<keyof ParamList, string>>;
  /** Stays mounted while signed in, for work such as syncing. It renders nothing. */
  BackgroundWork?: ComponentType;
  /** Runs when the system wakes the app of a signed-in user, possibly without a React tree. */
  runBackgroundFetch?: (device: DeviceServices) => Promise<void>;
}

export interface SignedOutArea<ParamList> extends Pick<Area<ParamList>, 'paths'> {
  renderScreens?: () => ReactNode;
}
