import { api, REQUEST_TIMEOUT_MS } from '@/api/client';
import { getErrorMessage } from '@/api/errorMessages';
import { fetchAllPages } from '@/api/pagination';
import { getAccessToken, useAuthStore } from '@/stores/auth';
import { buildVenue } from '@test/factories/events';
import { buildPage } from '@test/factories/pages';
import { buildUser } from '@test/factories/users';
import { createFakeDeviceServices } from '@test/fakes/device';
import { ACCESS_TOKEN, fakeApi, setOnline, signIn } from '@test/support/environment';

const register = () => api.post('/registrations', { body: { eventId: 'event-1' } });

beforeEach(() => signIn(buildUser(), createFakeDeviceServices()));

test('a request carries the bearer token', async () => {
  fakeApi.respond('get', '/me', buildUser());

  await api.get('/me');

  expect(fakeApi.requests[0]?.authorization).toBe(`Bearer ${ACCESS_TOKEN}`);
});

test("an error response rejects with the server's code, fields and details", async () => {
  const body = { fields: { sessionIds: 'Required' }, details: { sessionId: 'session-1' } };
  fakeApi.fail('post', '/registrations', { status: 409, error: 'session_full', ...body });

  await expect(register()).rejects.toMatchObject({ status: 409, code: 'session_full', ...body });
});

test('an error response without a JSON body rejects with its status', async () => {
  await expect(register()).rejects.toMatchObject({ status: 501, code: 'http_error' });
});

test('a request without an answer times out', async () => {
  jest.useFakeTimers();
  fakeApi.stall('post', '/registrations');

  const result = register().catch((error) => error);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await result).toMatchObject({ code: 'timeout' });
});

test('a PDF that is shorter than its Content-Length is a network error', async () => {
  fakeApi.addRoute(
    'get',
    '/me',
    async () => new Response('%PDF', { headers: { 'Content-Length': '900' } }),
  );

  await expect(api.get('/me', { parseAs: 'arrayBuffer' })).rejects.toMatchObject({
    code: 'network_error',
  });
});

test('a JSON response that ends before its first byte is a network error', async () => {
  fakeApi.addRoute('post', '/registrations', async () => new Response('', { status: 201 }));

  await expect(register()).rejects.toMatchObject({ code: 'network_error' });
});

test('a write fails offline without sending a request', async () => {
  setOnline(false);

  await expect(register()).rejects.toMatchObject({ code: 'offline' });
  expect(fakeApi.requests).toEqual([]);
});

test('a 401 ends the session', async () => {
  fakeApi.fail('get', '/me', { status: 401 });

  await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });

  expect(useAuthStore.getState()).toMatchObject({ session: null, wasSessionRevoked: true });
});

test('a 401 for another token keeps the session', async () => {
  fakeApi.fail('get', '/me', { status: 401 });

  await expect(api.get('/me', { accessToken: 'earlier-token' })).rejects.toMatchObject({
    status: 401,
  });

  expect(getAccessToken()).toBe(ACCESS_TOKEN);
});

test('a network error keeps the session', async () => {
  fakeApi.disconnect('get', '/me');

  await expect(api.get('/me')).rejects.toMatchObject({ code: 'network_error' });

  expect(getAccessToken()).toBe(ACCESS_TOKEN);
});

test('fetchAllPages follows the cursor to the last page', async () => {
  fakeApi.respond('get', '/venues', ({ query }) =>
    query.cursor === 'page-2'
      ? buildPage([buildVenue({ name: 'Library' })])
      : buildPage([buildVenue({ name: 'Gym' })], 'page-2'),
  );

  const venues = await fetchAllPages((cursor) =>
    api.get('/venues', { params: { query: { cursor } } }),
  );

  expect(venues.map((venue) => venue.name)).toEqual(['Gym', 'Library']);
});

test("an area's message replaces the general one", async () => {
  setOnline(false);

  const error = await register().catch((error) => error);

  expect(getErrorMessage(error, { offline: 'Connect to register' })).toBe('Connect to register');
});

test("an unknown error code never shows the server's message", async () => {
  fakeApi.fail('post', '/registrations', { error: 'unknown_code', message: 'capacity=3' });

  const error = await register().catch((error) => error);

  expect(getErrorMessage(error)).toBe('Something went wrong. Please try again.');
});
