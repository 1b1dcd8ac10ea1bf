import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Overlay, type MapPressEvent } from 'react-native-maps';

import type { MapOverlay, MapRegion, MapViewProps } from '../interfaces/map';
import { USER_POSITION_LABEL, UserPositionDot } from '../UserPositionDot';
import { ExpoMapMarker } from './ExpoMapMarker';

/** Apple Maps repeats a marker press as a map press once its double-tap recognizer times out. */
const MARKER_PRESS_GUARD_MS = 600;

function PlanOverlay({ imageUri, bounds, opacity }: MapOverlay): ReactElement {
  const northEast: [number, number] = [bounds.north, bounds.east];
  const southWest: [number, number] = [bounds.south, bounds.west];
  return <Overlay image={{ uri: imageUri }} bounds={[northEast, southWest]} opacity={opacity} />;
}

export function ExpoMapView({ ref, ...props }: MapViewProps): ReactElement {
  const { colorScheme, markers, overlay, userPosition, onPress, onRegionChange } = props;
  const mapRef = useRef<MapView>(null);
  const isReadyRef = useRef(false);
  const pendingRegionRef = useRef<MapRegion | null>(null);
  const markerPressTimeRef = useRef(0);
  const [lastRegion, setLastRegion] = useState<MapRegion | null>(null);

  useImperativeHandle(ref, () => ({
    animateToRegion(region, durationMs) {
      // Android drops camera moves until the map is ready.
      if (isReadyRef.current) mapRef.current?.animateToRegion(region, durationMs);
      else pendingRegionRef.current = region;
    },
  }));

  function handleMapReady(): void {
    isReadyRef.current = true;
    if (pendingRegionRef.current) mapRef.current?.animateToRegion(pendingRegionRef.current, 0);
    pendingRegionRef.current = null;
  }

  function handleMapPress({ nativeEvent }: MapPressEvent): void {
    const followsMarkerPress = Date.now() - markerPressTimeRef.current < MARKER_PRESS_GUARD_MS;
    if (nativeEvent.action !== 'marker-press' && !followsMarkerPress) {
      onPress?.(nativeEvent.coordinate);
    }
  }

  function handleMarkerPress(): void {
    markerPressTimeRef.current = Date.now();
  }

  function handleRegionChange(region: MapRegion): void {
    setLastRegion(region);
    onRegionChange?.(region);
  }

  return (
    <MapView
      // Android reads `userInterfaceStyle` only when it creates the map.
      key={colorScheme}
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={props.accessibilityLabel}
      userInterfaceStyle={colorScheme}
      initialRegion={lastRegion ?? props.initialRegion}
      mapPadding={{
        top: props.topPadding ?? 0,
        right: 0,
        bottom: props.bottomPadding ?? 0,
        left: 0,
      }}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      showsPointsOfInterests={false}
      showsIndoors={false}
      onMapReady={handleMapReady}
      onPress={handleMapPress}
      onMarkerPress={handleMarkerPress}
      onRegionChangeComplete={handleRegionChange}
    >
      {overlay && <PlanOverlay key={JSON.stringify(overlay)} {...overlay} />}
      {userPosition && (
        <ExpoMapMarker
          coordinate={userPosition}
          accessibilityLabel={USER_POSITION_LABEL}
          content={<UserPositionDot />}
          zIndex={-1}
        />
      )}
      {markers.map(({ id, appearanceKey, ...marker }) => (
        <ExpoMapMarker key={`${id}:${appearanceKey}`} {...marker} />
      ))}
    </MapView>
  );
}
