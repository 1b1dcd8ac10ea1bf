import { createHash } from 'node:crypto';

import { openAuthSessionAsync } from 'expo-web-browser';

import { createExpoSignInBrowser } from '@/device/expo/auth';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: { executionEnvironment: 'bare' },
}));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (algorithm: string, text: string) =>
      crypto.createHash(algorithm).update(text).digest('base64'),
  };
});

const openBrowser = openAuthSessionAsync as jest.Mock;

function authorize() {
  return createExpoSignInBrowser().authorize({ apiUrl: 'https://api.test', schoolId: 'school-1' });
}

function authorizeWithRedirect(parameters: Record<string, string>) {
  openBrowser.mockImplementation(async (url: string) => {
    const state = new URL(url).searchParams.get('state') ?? '';
    const query = new URLSearchParams({ state, ...parameters });
    return { type: 'success', url: `belltower://auth?${query}` };
  });
  return authorize();
}

function getOpenedUrl() {
  return new URL(openBrowser.mock.lastCall[0]);
}

it('opens /auth/authorize for the school', async () => {
  await authorizeWithRedirect({ code: 'abc' });

  expect(getOpenedUrl().href).toMatch(/^https:\/\/api\.test\/auth\/authorize\?/);
  expect(Object.fromEntries(getOpenedUrl().searchParams)).toMatchObject({
    school_id: 'school-1',
    client_id: 'belltower',
    response_type: 'code',
    redirect_uri: 'belltower://auth',
    code_challenge_method: 'S256',
  });
});

it('returns the code with the verifier of the challenge that it sent', async () => {
  const result = await authorizeWithRedirect({ code: 'abc' });

  expect(result).toMatchObject({ authorizationCode: 'abc', redirectUri: 'belltower://auth' });
  const codeVerifier = result.type === 'success' ? result.codeVerifier : '';
  expect(createHash('sha256').update(codeVerifier).digest('base64url')).toBe(
    getOpenedUrl().searchParams.get('code_challenge'),
  );
});

it.each<[string, Record<string, string>]>([
  ['state_mismatch', { code: 'abc', state: 'other' }],
  ['school_mismatch', { error: 'school_mismatch' }],
  ['invalid_response', {}],
])('reports %s for the redirect %j', async (errorCode, parameters) => {
  expect(await authorizeWithRedirect(parameters)).toEqual({ type: 'error', errorCode });
});

it.each(['cancel', 'dismiss'])('reports a browser result of %s as cancelled', async (type) => {
  openBrowser.mockResolvedValue({ type });

  expect(await authorize()).toEqual({ type: 'cancelled' });
});

it('reports a phone without a browser', async () => {
  openBrowser.mockRejectedValue(new Error('No matching browser activity found'));

  expect(await authorize()).toEqual({ type: 'error', errorCode: 'browser_unavailable' });
});
