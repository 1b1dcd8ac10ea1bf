import { formatDistance, getDistanceMeters, parseDegrees } from '@/lib/map/coordinates';
import { findBoundsProblem, suggestPlanBounds } from '@/lib/map/planBounds';
import { containsCoordinate, createRegion, findCampusRegion, getZoom } from '@/lib/map/regions';

const CENTER = { latitude: 60, longitude: 10 };

test.each([
  ['42.34', 42.34],
  [' -71,2112 ', -71.2112],
  ['−71.5', -71.5],
  ['0', 0],
  ['', null],
  ['1e1', null],
  ['4,2.3', null],
  ['42.3, -71.2', null],
  ['90.1', null],
])('the latitude text %j is read as %j', (text, expected) => {
  expect(parseDegrees(text, 'latitude')).toBe(expected);
});

test('a degree of longitude is half as long at 60° north', () => {
  expect(getDistanceMeters(CENTER, { ...CENTER, longitude: 10.01 })).toBeCloseTo(556, 0);
});

test.each([
  [8, 'Nearby'],
  [116, '120 m away'],
  [996, '1.0 km away'],
  [23_400, '23 km away'],
])('%d metres is shown as %j', (meters, expected) => {
  expect(formatDistance(meters)).toBe(expected);
});

test('a region created for a zoom has that zoom', () => {
  expect(getZoom(createRegion(CENTER, 17, 390), 390)).toBeCloseTo(17);
});

test('the campus region leaves out a distant venue', () => {
  const coordinates = [
    CENTER,
    { latitude: 60.002, longitude: 10.003 },
    { latitude: 61, longitude: 12 },
  ];

  const region = findCampusRegion(coordinates);

  expect(coordinates.map((coordinate) => region && containsCoordinate(region, coordinate))).toEqual(
    [true, true, false],
  );
});

test('suggested bounds keep the image’s aspect ratio on the ground', () => {
  const region = { ...CENTER, latitudeDelta: 0.002, longitudeDelta: 0.002 };

  const { north, south, east, west } = suggestPlanBounds(region, { width: 300, height: 100 });

  expect((east - west) / 2 / (north - south)).toBeCloseTo(3);
});

test.each([
  [{}, undefined],
  [{ south: 60.02 }, 'south'],
  [{ east: 10 }, 'east'],
  [{ west: -10 }, 'east'],
])('bounds changed by %j have a problem at the edge %j', (changes, expectedEdge) => {
  const bounds = { north: 60.01, south: 60, east: 10.01, west: 10, ...changes };

  expect(findBoundsProblem(bounds)?.edge).toBe(expectedEdge);
});
