import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';

import { hasFeature } from '@/api/currentUser';
import { MapCacheLoader } from '@/components/map/MapCacheLoader';
import { MapScreen } from '@/screens/map/MapScreen';

import type { Area } from '../Area';

export type MapTabParamList = {
  Map: { venueId?: string } | undefined;
};

export type MapParamList = Record<never, never>;

export const mapArea: Area<MapParamList> = {
  tab: {
    name: 'Map',
    path: 'map',
    label: 'Map',
    icon: MapTrifoldIcon,
    component: MapScreen,
    isVisible: (user) => hasFeature(user, 'map'),
  },
  BackgroundWork: MapCacheLoader,
};
