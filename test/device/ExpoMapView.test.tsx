import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Text } from 'react-native';
import { Overlay } from 'react-native-maps';

import type { MapMarker, MapViewHandle, MapViewProps } from '@/device';
import { ExpoMapView } from '@/device/expo/ExpoMapView';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { Component } = require('react');
  const { View } = require('react-native');
  class MapView extends Component {
    animateToRegion = mockAnimateToRegion;
    render = () => <View {...this.props} />;
  }
  return { __esModule: true, default: MapView, Marker: 'Marker', Overlay: 'Overlay' };
});

const COORDINATE = { latitude: 40.7, longitude: -74 };
const REGION = { ...COORDINATE, latitudeDelta: 0.01, longitudeDelta: 0.01 };
const MARKER: MapMarker = {
  id: 'hall',
  coordinate: COORDINATE,
  accessibilityLabel: 'Main Hall',
  appearanceKey: 'selected',
  anchor: 'bottom',
  content: <Text>Pin</Text>,
};

function buildMap(props: Partial<MapViewProps>) {
  return (
    <ExpoMapView
      accessibilityLabel="Map"
      colorScheme="light"
      initialRegion={REGION}
      markers={[MARKER]}
      {...props}
    />
  );
}

function pressMap() {
  fireEvent(screen.root, 'press', { nativeEvent: { coordinate: COORDINATE } });
}

beforeEach(() => jest.useFakeTimers());

it('passes the bounds of the overlay as north-east, then south-west', () => {
  const bounds = { north: 41, south: 40, east: -73, west: -74 };
  render(buildMap({ overlay: { imageUri: 'file:///plan', bounds } }));

  expect(screen.UNSAFE_getByType(Overlay).props.bounds).toEqual([
    [41, -73],
    [40, -74],
  ]);
});

it('anchors a pin at its tip on both platforms and stops tracking it after layout', () => {
  render(buildMap({}));

  fireEvent(screen.getByText('Pin'), 'layout', { nativeEvent: { layout: { height: 48 } } });

  expect(screen.getByLabelText('Main Hall').props).toMatchObject({
    anchor: { x: 0.5, y: 1 },
    centerOffset: { x: 0, y: -24 },
    tracksViewChanges: false,
  });
});

it('shows the position of the user', () => {
  render(buildMap({ userPosition: COORDINATE }));

  expect(screen.getByLabelText('You are here').props.coordinate).toEqual(COORDINATE);
});

it('reports the coordinate of a press', () => {
  const onPress = jest.fn();
  render(buildMap({ onPress }));

  pressMap();

  expect(onPress).toHaveBeenCalledWith(COORDINATE);
});

it('ignores the map press that repeats a marker press', () => {
  const onPress = jest.fn();
  render(buildMap({ onPress }));

  fireEvent(screen.root, 'markerPress');
  jest.advanceTimersByTime(350);
  pressMap();

  expect(onPress).not.toHaveBeenCalled();
});

it('defers a camera move until the map is ready', () => {
  const ref = createRef<MapViewHandle>();
  render(buildMap({ ref }));

  ref.current?.animateToRegion(REGION, 250);
  fireEvent(screen.root, 'mapReady');

  expect(mockAnimateToRegion.mock.calls).toEqual([[REGION, 0]]);
});

it('keeps the region when the colour scheme changes', () => {
  const movedRegion = { ...REGION, latitude: 41 };
  render(buildMap({}));
  fireEvent(screen.root, 'regionChangeComplete', movedRegion);

  screen.rerender(buildMap({ colorScheme: 'dark' }));

  expect(screen.root.props.initialRegion).toEqual(movedRegion);
});
