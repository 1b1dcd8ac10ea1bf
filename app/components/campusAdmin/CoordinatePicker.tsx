import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { LocationNotice } from '@/components/map/LocationNotice';
import { useMapCamera } from '@/components/map/useMapCamera';
import { useUserPosition } from '@/components/map/useUserPosition';
import { useDeviceServices, type MapMarker, type MapOverlay } from '@/device';
import type { Coordinate } from '@/lib/map/coordinates';
import { containsCoordinate, fitCoordinates, WORLD_REGION, type Region } from '@/lib/map/regions';
import { useTheme } from '@/theme/ThemeProvider';

/** Waits for the rest of a typed number before moving the map. */
const REFIT_DEBOUNCE_MS = 600;
const MARGIN_FACTOR = 1.3;
/** A wider map shows no buildings. */
const MAX_USEFUL_SPAN_DEGREES = 0.2;

interface CoordinatePickerProps {
  accessibilityLabel: string;
  /** The values being edited, which the map keeps in view. */
  coordinates: readonly Coordinate[];
  /** Shown while there are no `coordinates`. */
  campusRegion: Region | null;
  markers: readonly MapMarker[];
  overlay: MapOverlay | null;
  /** The map's share of the window's height. */
  heightRatio: number;
  onPick: (coordinate: Coordinate) => void;
}

/** Picks a coordinate with a tap on the map or from the phone's position. */
export function CoordinatePicker({
  coordinates,
  campusRegion,
  heightRatio,
  onPick,
  ...mapProps
}: CoordinatePickerProps): ReactElement {
  const { MapView } = useDeviceServices();
  const { scheme } = useTheme();
  const { height } = useWindowDimensions();
  const user = useUserPosition();
  const targetRegion = coordinates.length > 0 ? fitCoordinates(coordinates, MARGIN_FACTOR) : null;
  const initialRegion = targetRegion ?? campusRegion ?? WORLD_REGION;
  const [mapRef, camera] = useMapCamera(initialRegion);
  const wasTappedRef = useRef(false);

  // After a tap the admin is looking at the right spot, so only other changes move the map.
  const revealCoordinates = useEffectEvent(() => {
    const isVisible =
      camera.region.latitudeDelta < MAX_USEFUL_SPAN_DEGREES &&
      coordinates.every((coordinate) => containsCoordinate(camera.region, coordinate));
    if (targetRegion && !isVisible && !wasTappedRef.current) camera.showRegion(targetRegion);
    wasTappedRef.current = false;
  });
  const coordinatesKey = JSON.stringify(coordinates);
  useEffect(() => {
    const timer = setTimeout(() => revealCoordinates(), REFIT_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [coordinatesKey]);

  function pickTappedCoordinate(coordinate: Coordinate): void {
    wasTappedRef.current = true;
    onPick(coordinate);
  }

  async function pickUserPosition(): Promise<void> {
    const position = await user.locateUser();
    if (position) onPick(position);
  }

  return (
    <View className="gap-3">
      <View
        className="overflow-hidden rounded-card border border-outline"
        style={{ height: height * heightRatio }}
      >
        <MapView
          {...mapProps}
          ref={mapRef}
          colorScheme={scheme}
          initialRegion={initialRegion}
          userPosition={user.position}
          onPress={pickTappedCoordinate}
          onRegionChange={camera.recordRegion}
        />
      </View>
      {user.problem ? (
        <LocationNotice
          problem={user.problem}
          message="Tap the map or type the coordinates instead."
          onRetry={pickUserPosition}
        />
      ) : (
        <Button
          label="Use my location"
          variant="tinted"
          size="medium"
          icon={NavigationArrowIcon}
          isLoading={user.isLocating}
          onPress={pickUserPosition}
        />
      )}
    </View>
  );
}
