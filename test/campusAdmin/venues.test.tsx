import { buildVenue } from '@test/factories/events';
import { buildPage } from '@test/factories/pages';
import { fakeApi } from '@test/support/environment';
import { fillFields, pressButton } from '@test/support/userActions';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { AdminVenueEditorScreen } from '@/screens/campusAdmin/AdminVenueEditorScreen';
import { AdminVenuesScreen } from '@/screens/campusAdmin/AdminVenuesScreen';

import { renderAsAdmin } from './support';

const VENUE = buildVenue({ name: 'Great Hall', lat: 42.700000123 });

function renderEditor(venueId?: string) {
  return renderAsAdmin(<AdminVenueEditorScreen route={{ params: { venueId } }} />);
}

beforeEach(() => {
  fakeApi.respond(
    'get',
    '/venues',
    buildPage([VENUE, buildVenue({ id: 'venue-2', name: 'Green Room' })]),
  );
  fakeApi.respond('get', '/campus-plan', { image: null, bounds: null });
  fakeApi.respond('post', '/venues', VENUE);
});

test('a search result opens its editor', async () => {
  const { onNavigate } = await renderAsAdmin(<AdminVenuesScreen />);
  await fillFields({ 'Search venues': 'green' });

  await pressButton(/Arts Centre/);

  expect(onNavigate).toHaveBeenCalledWith('AdminVenueEditor', { venueId: 'venue-2' });
});

test('the list links to the import', async () => {
  const { onNavigate } = await renderAsAdmin(<AdminVenuesScreen />);

  await pressButton('Import a spreadsheet');

  expect(onNavigate).toHaveBeenCalledWith('AdminImport', { resource: 'venues' });
});

test('choosing a building puts the room on exactly that building’s coordinate', async () => {
  fakeApi.respond('get', '/venues', buildPage([VENUE]));
  const { onGoBack } = await renderEditor();
  await fillFields({ Name: 'Room 12' });

  fireEvent.press(screen.getByRole('radio', { name: 'Arts Centre' }));
  await pressButton('Save venue');

  await waitFor(() => expect(onGoBack).toHaveBeenCalledTimes(1));
  expect(fakeApi.getRequests('post', '/venues')).toMatchObject([
    { body: { building: 'Arts Centre', lat: VENUE.lat, lng: VENUE.lng } },
  ]);
});

test('a latitude out of range is explained and not sent', async () => {
  await renderEditor();
  await fillFields({ Name: 'Room 12', Latitude: '142', Longitude: '10' });

  await pressButton('Save venue');

  expect(await screen.findByText('Enter a number from -90 to 90.')).toBeOnTheScreen();
  expect(fakeApi.getRequests('post', '/venues')).toEqual([]);
});

test('a duplicate is explained and the input stays', async () => {
  fakeApi.fail('post', '/venues', {
    status: 409,
    error: 'duplicate_venue',
    details: { isIdentical: false },
  });
  await renderEditor();
  await fillFields({ Name: 'great hall', Latitude: '42', Longitude: '10' });

  await pressButton('Save venue');

  expect(await screen.findByText(/already exists/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('great hall');
});

test('a venue in use says how many events use it', async () => {
  fakeApi.fail('delete', '/venues/{venue_id}', {
    status: 409,
    error: 'venue_in_use',
    details: { eventCount: 3 },
  });
  await renderEditor(VENUE.id);

  await pressButton('Delete Great Hall');
  await pressButton('Delete venue');

  expect(await screen.findByText(/3 events use this venue/)).toBeOnTheScreen();
});

test('deleting a venue that is already gone succeeds', async () => {
  fakeApi.fail('delete', '/venues/{venue_id}', { status: 404, error: 'not_found' });
  const { onGoBack } = await renderEditor(VENUE.id);

  await pressButton('Delete Great Hall');
  await pressButton('Delete venue');

  await waitFor(() => expect(onGoBack).toHaveBeenCalledTimes(1));
});

test('the list shows a saved venue before its refetch returns', async () => {
  fakeApi.respond('put', '/venues/{venue_id}', { ...VENUE, name: 'Old Hall' });
  await renderAsAdmin(
    <>
      <AdminVenuesScreen />
      <AdminVenueEditorScreen route={{ params: { venueId: VENUE.id } }} />
    </>,
  );
  await fillFields({ Name: 'Old Hall' });
  fakeApi.stall('get', '/venues');

  await pressButton('Save venue');

  expect(await screen.findByText('Old Hall')).toBeOnTheScreen();
});
