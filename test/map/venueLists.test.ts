import { buildVenue } from '@test/factories/events';

import { sortByFloor } from '@/lib/map/floors';
import { createRegion } from '@/lib/map/regions';
import { createVenueClusterer } from '@/lib/map/venueClusters';
import { createVenueSearch } from '@/lib/venueSearch';

describe('search', () => {
  const searchVenues = createVenueSearch([
    buildVenue({ name: 'Café Corner', building: 'Library', floor: 'Ground floor' }),
    buildVenue({ name: 'Library Annexe', building: 'West Wing', floor: '2' }),
  ]);

  test.each([
    ['CAFE', ['Café Corner']],
    ['west wing', ['Library Annexe']],
    ['floor 2', ['Library Annexe']],
    ['ground café', ['Café Corner']],
    ['pool', []],
  ])('%j finds %j', (query, expectedNames) => {
    expect(searchVenues(query).map(({ name }) => name)).toEqual(expectedNames);
  });

  test('a match in the name comes before a match in the building', () => {
    expect(searchVenues('library').map(({ name }) => name)).toEqual([
      'Library Annexe',
      'Café Corner',
    ]);
  });
});

describe('floor order', () => {
  test.each([
    [
      [
        'Basement',
        'Lower ground',
        'Ground floor',
        'Mezzanine',
        'First floor',
        'Second floor',
        'Roof',
      ],
    ],
    [['-2', '-1', '0', '2', '10', '']],
    [['B2', 'B1', 'G', '1st', 'Level 3', 'Level-4']],
  ])('%j is sorted from the lowest floor up', (floors) => {
    const venues = floors.map((floor) => buildVenue({ floor })).reverse();

    expect(sortByFloor(venues).map(({ floor }) => floor)).toEqual(floors);
  });

  test('room numbers on one floor are sorted by value', () => {
    const venues = ['Room 10', 'Room 9'].map((name) => buildVenue({ name }));

    expect(sortByFloor(venues).map(({ name }) => name)).toEqual(['Room 9', 'Room 10']);
  });
});

describe('clusters', () => {
  const room = buildVenue({ id: 'room' });
  const sameSpotRoom = buildVenue({ id: 'same-spot' });
  const field = buildVenue({ id: 'field', lat: room.lat + 0.001 });

  function listGroups(venues: (typeof room)[], zoom: number) {
    return createVenueClusterer(venues)(
      createRegion({ latitude: room.lat, longitude: room.lng }, zoom, 390),
      390,
    );
  }

  test('zoomed out, one cluster counts every room', () => {
    expect(listGroups([room, sameSpotRoom, field], 12).map(({ venues }) => venues.length)).toEqual([
      3,
    ]);
  });

  test('a cluster splits at its expansion zoom, and rooms on one coordinate stay together', () => {
    const venues = [room, sameSpotRoom, field];
    const expansionZoom = listGroups(venues, 12)[0]?.expansionZoom ?? 0;

    const groups = listGroups(venues, expansionZoom);

    expect(groups).toMatchObject([
      { venues: [room, sameSpotRoom], expansionZoom: null },
      { venues: [field] },
    ]);
  });

  test('rooms two metres apart open as a list, because no zoom separates them', () => {
    const nextDoorRoom = buildVenue({ id: 'next-door', lat: room.lat + 0.00002 });

    expect(listGroups([room, nextDoorRoom], 17)).toMatchObject([{ expansionZoom: null }]);
  });

  test('venues far outside the region get no marker', () => {
    expect(listGroups([buildVenue({ lat: room.lat + 1 })], 17)).toEqual([]);
  });
});
