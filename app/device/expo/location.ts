import * as Location from 'expo-location';

import type { Coordinate } from '../interfaces/common';
import type { LocationService } from '../interfaces/sensors';
import { createPermissionService } from './permissions';

const WATCH_DISTANCE_METERS = 2;

function toCoordinate({ coords }: Location.LocationObject): Coordinate {
  return { latitude: coords.latitude, longitude: coords.longitude };
}

export const location: LocationService = {
  ...createPermissionService(
    Location.getForegroundPermissionsAsync,
    Location.requestForegroundPermissionsAsync,
  ),

  getCurrentPosition: () =>
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }).then(
      toCoordinate,
      () => null,
    ),

  watchPosition(listener) {
    let isSubscribed = true;
    const options = {
      accuracy: Location.Accuracy.High,
      distanceInterval: WATCH_DISTANCE_METERS,
      // Android would otherwise ask to turn location services on whenever the map opens.
      mayShowUserSettingsDialog: false,
    };
    const pendingSubscription = Location.watchPositionAsync(options, (position) => {
      if (isSubscribed) listener(toCoordinate(position));
    }).catch(() => null);
    return () => {
      isSubscribed = false;
      void pendingSubscription.then((subscription) => subscription?.remove());
    };
  },
};
