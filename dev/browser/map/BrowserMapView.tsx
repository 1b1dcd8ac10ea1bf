import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import type { MapViewProps } from '@/device';
import { COLORS } from '@/theme/colors';

import { MarkerLayer, OverlayLayer, UserLayer } from './mapLayers';
import { MapSurface } from './MapSurface';
import { zoomCamera, type Size } from './projection';
import { useMapCamera } from './useMapCamera';
import { ZoomControls } from './ZoomControls';

const MIN_VIEWPORT_HEIGHT_PIXELS = 100;

export function BrowserMapView(props: MapViewProps): ReactElement {
  const { markers, overlay, userPosition, topPadding = 0, bottomPadding = 0 } = props;
  const [size, setSize] = useState<Size | null>(null);
  const viewport = size && {
    width: size.width,
    height: Math.max(size.height - topPadding - bottomPadding, MIN_VIEWPORT_HEIGHT_PIXELS),
  };
  const [camera, setCamera] = useMapCamera(props, viewport);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen in a hidden tab reports a size of zero.
    if (layout.width > 0) setSize(layout);
  }

  return (
    <View
      testID="map-view"
      role="group"
      aria-label={props.accessibilityLabel}
      style={[StyleSheet.absoluteFill, { backgroundColor: COLORS[props.colorScheme].track }]}
      onLayout={handleLayout}
    >
      {camera && viewport && (
        // Unlike `hidden`, `clip` cannot scroll when a marker outside the view gets the focus.
        <div style={{ position: 'absolute', inset: 0, overflow: 'clip', isolation: 'isolate' }}>
          <MapSurface
            camera={camera}
            center={{ left: viewport.width / 2, top: topPadding + viewport.height / 2 }}
            onCameraChange={setCamera}
            onPress={props.onPress}
          >
            {overlay && <OverlayLayer camera={camera} overlay={overlay} />}
            {userPosition && <UserLayer camera={camera} position={userPosition} />}
            {markers.map((marker) => (
              <MarkerLayer key={marker.id} camera={camera} marker={marker} />
            ))}
          </MapSurface>
        </div>
      )}
      {camera && (
        <ZoomControls
          bottomPadding={bottomPadding}
          onZoom={(factor) => setCamera(zoomCamera(camera, factor, { x: 0, y: 0 }))}
        />
      )}
    </View>
  );
}
