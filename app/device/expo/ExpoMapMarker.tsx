import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';

import type { MapMarker } from '../interfaces/map';

type ExpoMapMarkerProps = Omit<MapMarker, 'id' | 'appearanceKey'>;

export function ExpoMapMarker({ content, anchor, ...props }: ExpoMapMarkerProps): ReactElement {
  const [height, setHeight] = useState(0);
  const isBottomAnchored = anchor === 'bottom';
  return (
    <Marker
      {...props}
      accessible
      accessibilityRole={props.onPress ? 'button' : 'image'}
      // Google Maps reads `anchor`, and Apple Maps reads `centerOffset`.
      anchor={{ x: 0.5, y: isBottomAnchored ? 1 : 0.5 }}
      centerOffset={{ x: 0, y: isBottomAnchored ? -height / 2 : 0 }}
      // Android rasterizes the content once more when tracking stops, so stop after its layout.
      tracksViewChanges={height === 0}
    >
      <View collapsable={false} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
        {content}
      </View>
    </Marker>
  );
}
