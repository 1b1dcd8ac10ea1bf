import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useDeviceServices, usePermission } from '@/device';
import type { Coordinate } from '@/lib/map/coordinates';

export type LocationProblem = 'denied' | 'blocked' | 'unavailable';

export interface UserPosition {
  /** `null` without permission or a position fix. */
  position: Coordinate | null;
  /** Why the last `locateUser` call found nothing. */
  problem: LocationProblem | null;
  isLocating: boolean;
  /** Asks for permission if necessary. */
  locateUser: () => Promise<Coordinate | null>;
}

/** Follows the phone's position while the screen is focused. It never prompts by itself. */
export function useUserPosition(): UserPosition {
  const { location } = useDeviceServices();
  const { status, requestPermission } = usePermission(location);
  const isFocused = useIsFocused();
  const [lastPosition, setLastPosition] = useState<Coordinate | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [isLocating, setIsLocating] = useState(false);
  const isGranted = status === 'granted';
  const position = isGranted ? lastPosition : null;

  useEffect(() => {
    if (isGranted && isFocused) return location.watchPosition(setLastPosition);
  }, [isGranted, isFocused, location]);

  async function locateUser(): Promise<Coordinate | null> {
    if (position) return position;
    setHasFailed(false);
    setIsLocating(true);
    const isPermitted = isGranted || (await requestPermission()) === 'granted';
    const currentPosition = isPermitted ? await location.getCurrentPosition() : null;
    if (currentPosition) setLastPosition(currentPosition);
    setHasFailed(currentPosition === null);
    setIsLocating(false);
    return currentPosition;
  }

  function getProblem(): LocationProblem | null {
    if (!hasFailed || position) return null;
    if (isGranted) return 'unavailable';
    return status === 'blocked' ? 'blocked' : 'denied';
  }

  return { position, problem: getProblem(), isLocating, locateUser };
}
