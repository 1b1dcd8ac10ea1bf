import type { Coordinate, LocationService, PermissionStatus } from '@/device';

const POSITION_TIMEOUT_MS = 15_000;

const PERMISSION_STATUSES: Record<PermissionState, PermissionStatus> = {
  granted: 'granted',
  prompt: 'undetermined',
  denied: 'blocked',
};

function toCoordinate({ coords }: GeolocationPosition): Coordinate {
  return { latitude: coords.latitude, longitude: coords.longitude };
}

async function getPermission(): Promise<PermissionStatus> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return PERMISSION_STATUSES[state];
}

function getCurrentPosition(): Promise<Coordinate | null> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      (position) => resolve(toCoordinate(position)),
      () => resolve(null),
      { timeout: POSITION_TIMEOUT_MS },
    );
  });
}

export const location: LocationService = {
  getPermission,
  getCurrentPosition,

  async requestPermission() {
    // A browser prompts only when a position is read.
    await getCurrentPosition();
    const status = await getPermission();
    return status === 'undetermined' ? 'denied' : status;
  },

  watchPosition(listener) {
    const watchId = navigator.geolocation.watchPosition((position) =>
      listener(toCoordinate(position)),
    );
    return () => navigator.geolocation.clearWatch(watchId);
  },
};
