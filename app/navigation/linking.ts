import type { LinkingOptions } from '@react-navigation/native';

import { SIGNED_IN_AREAS } from './areas';
import { authArea } from './areas/auth';
import type { StackParamList } from './routes';

const PREFIXES = ['belltower://'];

const tabPaths = Object.fromEntries(
  SIGNED_IN_AREAS.flatMap(({ tab }) => (tab ? [[tab.name, tab.path]] : [])),
);

export const SIGNED_IN_LINKING: LinkingOptions<StackParamList> = {
  prefixes: PREFIXES,
  config: {
    // Puts the tabs under a linked screen, so that Back has a destination.
    initialRouteName: 'Tabs',
    screens: Object.assign(
      { Tabs: { screens: tabPaths } },
      ...SIGNED_IN_AREAS.map((area) => area.paths),
    ),
  },
};

export const SIGNED_OUT_LINKING: LinkingOptions<StackParamList> = {
  prefixes: PREFIXES,
  config: { initialRouteName: 'SignIn', screens: { ...authArea.paths } },
};
