import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { NOW } from '@test/factories/events';
import { buildRoster, buildRosterEntry, buildRosterEvent, TICKET } from '@test/factories/rosters';
import { createFakeDeviceServices } from '@test/fakes/device';
import { fakeApi, setOnline } from '@test/support/environment';
import { pressControl } from '@test/support/pressControl';
import { renderScreen } from '@test/support/renderScreen';
import { renderPushedScreen } from '@test/support/systemBack';

import { syncScanQueue } from '@/api/scanSync';
import { ScannerScreen } from '@/screens/checkin/ScannerScreen';
import { useScanQueueStore } from '@/stores/scanQueue';

import { listSentBatches, respondToSync, route, staff } from './support';

async function renderScanner(roster = buildRoster(), device = createFakeDeviceServices()) {
  fakeApi.respond('get', '/events/{event_id}/roster', roster);
  await renderScreen(<ScannerScreen route={route} />, { user: staff, device });
  await screen.findByText(/Ready offline/);
  return device;
}

async function scanCode(code = TICKET.ticketCode) {
  const camera = await screen.findByTestId('camera-view');
  await act(async () => fireEvent(camera, 'codeScanned', code));
}

const findResult = (name: RegExp) => screen.findByRole('alert', { name });

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  respondToSync();
});

test('shows when the roster was cached', async () => {
  await renderScanner();

  expect(screen.getByText('Ready offline, updated 12:00')).toBeOnTheScreen();
});

test('a valid ticket shows the attendee and counts the arrival', async () => {
  await renderScanner();

  await scanCode();

  expect(await findResult(/^Checked in/)).toHaveTextContent(
    /Maya OkaforStudent · Qualifying heats · 12:00/,
  );
  expect(screen.getByText('1 of 1 arrived')).toBeOnTheScreen();
});

test('20 reads of one code give one result, and a later read is a repeat', async () => {
  const device = await renderScanner();
  setOnline(false);

  for (let readCount = 0; readCount < 20; readCount++) await scanCode();
  act(() => jest.advanceTimersByTime(10_000));
  await scanCode();

  await findResult(/Already checked in at 12:00/);
  expect(device.playHaptic.mock.calls).toEqual([['success'], ['warning']]);
});

test('an invalid code does not stop the next ticket', async () => {
  const device = await renderScanner();

  await scanCode('hello');
  await findResult(/Not a valid ticket/);
  await scanCode();

  await findResult(/^Checked in/);
  expect(device.playHaptic.mock.calls).toEqual([['error'], ['success']]);
});

test('a result appears while every request stalls', async () => {
  fakeApi.stall('get', '/events/{event_id}/roster');
  fakeApi.stall('post', '/checkins/sync');
  await renderScreen(<ScannerScreen route={route} />, { user: staff });

  await scanCode();

  expect(await findResult(/^Checked in/)).toHaveTextContent(/Ticket holder/);
});

test('a ticket used at another gate ends red', async () => {
  respondToSync({ outcome: 'already_checked_in', checkedInAt: '2027-01-11T16:48:00Z' });
  await renderScanner();

  await scanCode();

  expect(await findResult(/Already checked in at 11:48/)).toBeOnTheScreen();
});

test('a late refusal of an earlier scan names its attendee', async () => {
  respondToSync({ outcome: 'not_registered', checkedInAt: null });
  await renderScanner();
  setOnline(false);
  await scanCode();
  await scanCode('hello');

  setOnline(true);
  await act(syncScanQueue);

  expect(await screen.findByText('Maya Okafor: No longer registered')).toBeOnTheScreen();
});

test('a scan before check-in opens is refused and not queued', async () => {
  await renderScanner(
    buildRoster({ event: buildRosterEvent({ startAt: '2027-01-11T18:30:00Z' }) }),
  );

  await scanCode();

  expect(await findResult(/Check-in isn’t open yet/)).toHaveTextContent(/opens today at 12:30/);
  expect(listSentBatches()).toEqual([]);
});

test('the scan time follows the server’s clock', async () => {
  await renderScanner(buildRoster({ serverTime: '2027-01-11T17:20:30Z' }));

  await scanCode();

  await waitFor(() => expect(listSentBatches()[0]?.[0]?.scannedAt).toMatch(/T17:20:/));
});

test('a scan that cannot be stored is red and not counted', async () => {
  await renderScanner();
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('disk is full'));

  await scanCode();

  await findResult(/Not saved/);
  expect(screen.getByText('0 of 1 arrived')).toBeOnTheScreen();
});

test('undo is queued with a later time than its scan', async () => {
  await renderScanner();
  setOnline(false);
  await scanCode();

  await pressControl('Undo');

  const [scan, undo] = useScanQueueStore.getState().scans;
  expect(undo?.isUndo).toBe(true);
  expect(Date.parse(undo?.scannedAt ?? '')).toBeGreaterThan(Date.parse(scan?.scannedAt ?? ''));
  expect(screen.getByText('Offline · 2 to sync')).toBeOnTheScreen();
});

test('the torch button switches the torch on', async () => {
  await renderScanner();

  await pressControl('Turn torch on');

  expect(screen.getByTestId('camera-view').props.isTorchOn).toBe(true);
});

test('the torch is still on after a name lookup', async () => {
  await renderScanner();
  await pressControl('Turn torch on');
  await pressControl('Find by name');

  await pressControl('Back');

  expect(screen.getByTestId('camera-view').props.isTorchOn).toBe(true);
});

test('the system’s back button returns from the lookup to the camera', async () => {
  const pressSystemBack = await renderPushedScreen(<ScannerScreen route={route} />, {
    user: staff,
  });
  await pressControl('Find by name');

  await pressSystemBack();

  expect(await screen.findByTestId('camera-view')).toBeOnTheScreen();
});

test('the header leads to the attendee list', async () => {
  const { onNavigate } = await renderScreen(<ScannerScreen route={route} />, { user: staff });

  await pressControl('Attendees');

  expect(onNavigate).toHaveBeenCalledWith('Attendees', route.params);
});

test('a lookup that finds only a cancelled registration offers a walk-in', async () => {
  await renderScanner(buildRoster({ entries: [buildRosterEntry({ status: 'cancelled' })] }));

  await pressControl('Find by name');

  expect(screen.getByRole('button', { name: 'Add walk-in' })).toBeOnTheScreen();
});

test.each(['nunez', 'NÚÑ'])('the query %s finds Ana Núñez offline', async (query) => {
  const entries = [
    buildRosterEntry(),
    buildRosterEntry({ id: 'ana', name: 'Ana Núñez', emailLocalPart: 'ana' }),
  ];
  await renderScanner(buildRoster({ entries }));
  setOnline(false);
  await pressControl('Find by name');

  fireEvent.changeText(screen.getByLabelText('Search attendees'), query);

  expect(screen.getByText('Ana Núñez')).toBeOnTheScreen();
  expect(screen.queryByText('Maya Okafor')).toBeNull();
});

test('without camera permission, one of two namesakes is checked in by name', async () => {
  const device = createFakeDeviceServices();
  device.camera.permissionStatus = 'blocked';
  const entries = [
    buildRosterEntry(),
    buildRosterEntry({ id: 'second', emailLocalPart: 'maya.okafor2' }),
  ];
  await renderScanner(buildRoster({ entries }), device);

  await pressControl('Check in Maya Okafor, Student · maya.okafor2');

  await waitFor(() => expect(listSentBatches()).toMatchObject([[{ registrationId: 'second' }]]));
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('a camera that fails to start falls back to name lookup', async () => {
  await renderScanner();

  fireEvent(await screen.findByTestId('camera-view'), 'error');

  expect(await screen.findByText('The camera didn’t start')).toBeOnTheScreen();
});
