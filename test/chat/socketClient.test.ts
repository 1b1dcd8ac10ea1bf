import { JOIN_RETRY_DELAY_MS, subscribeToChannel } from '@/api/socket/channelSubscription';
import {
  getBackoffDelayMs,
  HEARTBEAT_INTERVAL_MS,
  RESPONSE_TIMEOUT_MS,
  socketClient,
  useSocketStore,
} from '@/api/socket/client';
import { getAccessToken } from '@/stores/auth';
import { buildUser } from '@test/factories/users';
import { createFakeDeviceServices } from '@test/fakes/device';
import { ACCESS_TOKEN, setOnline, signIn } from '@test/support/environment';

let device: ReturnType<typeof createFakeDeviceServices>;
let stopClient: () => void;
const getSocket = () => device.sockets.at(-1)!;

beforeEach(async () => {
  device = createFakeDeviceServices();
  await signIn(buildUser(), device);
  jest.useFakeTimers();
  stopClient = socketClient.start(device.openSocket, ACCESS_TOKEN);
  getSocket().emitOpen();
});

afterEach(() => stopClient());

test('connects over TLS with the token outside the URL', () => {
  expect(getSocket().options).toMatchObject({
    url: 'wss://api.belltower.test/socket',
    accessToken: ACCESS_TOKEN,
  });
});

test.each([
  [0, 0, 500],
  [3, 1, 8_000],
  [20, 0, 15_000],
  [20, 1, 30_000],
])('backoff after %i failures with random=%i is %i ms', (failureCount, random, expectedMs) => {
  jest.spyOn(Math, 'random').mockReturnValueOnce(random);

  expect(getBackoffDelayMs(failureCount)).toBe(expectedMs);
});

test('a dropped connection is reopened after the backoff', () => {
  getSocket().emitClose();

  jest.advanceTimersByTime(1_000);

  expect(device.sockets).toHaveLength(2);
  expect(useSocketStore.getState().status).toBe('reconnecting');
});

test('an unanswered ping ends the connection', () => {
  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS + RESPONSE_TIMEOUT_MS);

  expect(device.sockets[0]).toMatchObject({ sentFrames: [{ type: 'ping' }], state: 'closed' });
});

test('an answered ping keeps the connection', () => {
  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
  getSocket().emitFrames({ type: 'pong' });

  jest.advanceTimersByTime(RESPONSE_TIMEOUT_MS);

  expect(device.sockets[0]?.state).toBe('open');
});

test('makes no attempt offline, and one at once when the network returns', () => {
  setOnline(false);
  jest.advanceTimersByTime(120_000);

  setOnline(true);

  expect(device.sockets.map(({ state }) => state)).toEqual(['closed', 'connecting']);
});

test('a revoked session signs the user out', () => {
  getSocket().emitClose(4401);

  expect(getAccessToken()).toBeNull();
});

test('leaving a covered channel keeps the newer one joined', () => {
  const leaveFirstChannel = subscribeToChannel('first');
  const leaveSecondChannel = subscribeToChannel('second');

  leaveFirstChannel();

  expect(getSocket().sentFrames.at(-1)).toEqual({ type: 'join', channelId: 'second' });
  leaveSecondChannel();
});

test('a join is repeated when the database was unavailable', () => {
  const leaveChannel = subscribeToChannel('first');
  const reference = { channelId: 'first', clientMessageId: null };

  getSocket().emitFrames({ type: 'error', error: 'service_unavailable', ...reference });
  jest.advanceTimersByTime(JOIN_RETRY_DELAY_MS);

  expect(getSocket().sentFrames).toHaveLength(2);
  leaveChannel();
});
