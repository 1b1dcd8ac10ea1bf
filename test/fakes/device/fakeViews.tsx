import { useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

import type { CameraViewProps, DateTimePickerProps, MapViewHandle, MapViewProps } from '@/device';

// Each fake passes its props to a host view, where `fireEvent` and `.props` can reach them.

export function createFakeMapView(handle: MapViewHandle) {
  return function FakeMapView({ ref, ...props }: MapViewProps) {
    useImperativeHandle(ref, () => handle);
    return (
      <View testID="map-view" {...props}>
        {props.markers.map((marker) => (
          <Pressable
            key={marker.id}
            accessibilityRole="button"
            accessibilityLabel={marker.accessibilityLabel}
            onPress={() => marker.onPress?.()}
          >
            {marker.content}
          </Pressable>
        ))}
      </View>
    );
  };
}

export function FakeCameraView(props: CameraViewProps) {
  const viewProps = { ...props, testID: 'camera-view' };
  return <View {...viewProps} />;
}

export function FakeDateTimePicker(props: DateTimePickerProps) {
  return <View testID="date-time-picker" accessibilityLabel={props.title} {...props} />;
}
