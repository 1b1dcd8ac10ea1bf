import { buildPage } from '@test/factories/pages';
import { buildSchool, buildStaffUser } from '@test/factories/users';
import { buildPickedFile } from '@test/fakes/device/fakeFiles';
import { fakeApi } from '@test/support/environment';
import { fillFields, pressButton } from '@test/support/userActions';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { AdminCampusPlanScreen } from '@/screens/campusAdmin/AdminCampusPlanScreen';

import { renderAsAdmin } from './support';

const BOUNDS = { north: 42.71, south: 42.69, east: -72.44, west: -72.46 };

beforeEach(() => {
  fakeApi.respond('get', '/venues', buildPage([]));
  fakeApi.respond('get', '/campus-plan', {
    image: { id: 'image-1', width: 400, height: 200 },
    bounds: BOUNDS,
  });
});

test('a tap moves the chosen corner in the preview', async () => {
  await renderAsAdmin(<AdminCampusPlanScreen />);

  fireEvent.press(await screen.findByRole('tab', { name: 'Bottom right' }));
  fireEvent(screen.getByTestId('map-view'), 'press', { latitude: 42.7, longitude: -72.45 });

  await waitFor(() =>
    expect(screen.getByTestId('map-view').props.overlay?.bounds).toEqual({
      ...BOUNDS,
      south: 42.7,
      east: -72.45,
    }),
  );
});

test('swapped corners are explained and not sent', async () => {
  await renderAsAdmin(<AdminCampusPlanScreen />);
  await fillFields({ 'Bottom right latitude': '42.72' });

  await pressButton('Save corners');

  expect(await screen.findByText('Must be south of the top-left corner.')).toBeOnTheScreen();
  expect(fakeApi.getRequests('put', '/campus-plan/bounds')).toEqual([]);
});

test('an image over 10 MB is refused before it is uploaded', async () => {
  const { device } = await renderAsAdmin(<AdminCampusPlanScreen />);
  device.files.pickImage.mockResolvedValue(buildPickedFile({ sizeBytes: 11_000_000 }));

  await pressButton(/Replace image/);

  expect(await screen.findByText(/larger than 10 MB/)).toBeOnTheScreen();
  expect(fakeApi.getRequests('put', '/campus-plan/image')).toEqual([]);
});

test('with the map off, the screen leads to the feature switches', async () => {
  const user = buildStaffUser({ isAdmin: true, school: buildSchool({ features: [] }) });
  const { onNavigate } = await renderAsAdmin(<AdminCampusPlanScreen />, { user });

  await pressButton('Open features');

  expect(onNavigate).toHaveBeenCalledWith('AdminFeatures', undefined);
});
