import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';

import type { MapViewProps } from '@/device';

import { fitRegion, getRegion, type MapCamera, type Size } from './projection';

const REGION_CHANGE_DEBOUNCE_MS = 80;

/** The camera is `null` until `viewport` is measured. Moves are not animated. */
export function useMapCamera(
  { ref, initialRegion, onRegionChange }: MapViewProps,
  viewport: Size | null,
): [MapCamera | null, (camera: MapCamera) => void] {
  const [camera, setCamera] = useState<MapCamera | null>(null);
  const [requestedRegion, setRequestedRegion] = useState<typeof initialRegion | null>(
    initialRegion,
  );
  if (requestedRegion && viewport) {
    setCamera(fitRegion(requestedRegion, viewport));
    setRequestedRegion(null);
  }

  useImperativeHandle(ref, () => ({ animateToRegion: (region) => setRequestedRegion(region) }));

  const reportRegion = useEffectEvent(() => {
    if (camera && viewport) onRegionChange?.(getRegion(camera, viewport));
  });
  useEffect(() => {
    const timer = setTimeout(() => reportRegion(), REGION_CHANGE_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [camera]);

  return [camera, setCamera];
}
