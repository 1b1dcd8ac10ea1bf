import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { getApiUrl } from '@/config/apiUrl';
import { useDeviceServices, type SignInBrowser } from '@/device';
import { endSession, getAccessToken } from '@/stores/auth';

import { ApiError, createConnectionError } from './ApiError';
import { api } from './client';
import { signInWithToken } from './currentUser';
import { isOnline } from './online';

async function signInWithSchool(signInBrowser: SignInBrowser, schoolId: string): Promise<void> {
  if (!isOnline()) throw createConnectionError('offline', '/auth/authorize');
  const result = await signInBrowser.authorize({ apiUrl: getApiUrl(), schoolId });
  if (result.type === 'cancelled') return;
  if (result.type === 'error') {
    throw new ApiError(null, {
      error: result.errorCode,
      message: `Authorization for schoolId=${schoolId} failed with code=${result.errorCode}`,
    });
  }
  const token = await api.post('/auth/token', {
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    bodySerializer: (fields) => new URLSearchParams(fields).toString(),
    body: {
      grant_type: 'authorization_code',
      client_id: 'belltower',
      code: result.authorizationCode,
      code_verifier: result.codeVerifier,
      redirect_uri: result.redirectUri,
    },
  });
  await signInWithToken(token.access_token);
}

/** Takes the school's ID. Resolves without a session when the user closes the browser. */
export function useSchoolSignInMutation(): UseMutationResult<void, Error, string> {
  const { signInBrowser } = useDeviceServices();
  return useMutation({ mutationFn: (schoolId) => signInWithSchool(signInBrowser, schoolId) });
}

export function useSignInCodeMutation(): UseMutationResult<void, Error, string> {
  const { createUuid } = useDeviceServices();
  // The code is single use. With the same key, the server accepts it again after a lost response.
  const [idempotencyKey] = useState(createUuid);
  return useMutation({
    mutationFn: async (signInCode) => {
      const token = await api.post('/auth/sign-in-code', { body: { signInCode, idempotencyKey } });
      await signInWithToken(token.access_token);
    },
  });
}

/** Signs out at once. If the server is unreachable, the deleted token expires there unused. */
export async function signOut(): Promise<void> {
  const accessToken = getAccessToken();
  if (accessToken === null) return;
  await Promise.allSettled([endSession(), api.post('/auth/sign-out', { accessToken })]);
}
