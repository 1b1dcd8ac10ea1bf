import createClient from 'openapi-fetch';

import { createResponseError } from '@/api/ApiError';
import type { CurrentUser } from '@/api/currentUser';
import type { ApiMethod, HttpMethod } from '@/api/types';

import { API_URL } from './environment';

export interface TestSchool {
  id: string;
  name: string;
  domain: string;
}

export interface UserOptions {
  email?: string;
  name?: string;
  role?: CurrentUser['role'];
  isAdmin?: boolean;
}

export type TestUser = Awaited<ReturnType<typeof createSession>>;

async function sendRequest<Body>(
  method: HttpMethod,
  path: string,
  options: object = {},
  accessToken?: string,
) {
  const client = createClient<Record<string, Record<HttpMethod, object>>>({
    baseUrl: API_URL,
    headers: { Authorization: accessToken && `Bearer ${accessToken}` },
  });
  const { data, error, response } = await client.request(method, path, { ...options });
  if (!response.ok) throw createResponseError(response.status, path, error);
  return data as Body;
}

/** Has the types of the app's `api`, for one user. */
function createApi(accessToken: string) {
  const createMethod = <Method extends HttpMethod>(method: Method) =>
    ((path: string, options?: object) =>
      sendRequest(method, path, options, accessToken)) as ApiMethod<Method>;
  return {
    get: createMethod('get'),
    post: createMethod('post'),
    put: createMethod('put'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),
  };
}

/** Creates a school that has the seven categories and nothing else. */
export function createSchool() {
  return sendRequest<TestSchool>('post', '/dev/schools', { body: {} });
}

/** Signs a user in without the browser. Without `schoolId`, `email` names a seeded user. */
export async function createSession(body: UserOptions & { email: string; schoolId?: string }) {
  const { accessToken } = await sendRequest<{ accessToken: string }>('post', '/dev/sessions', {
    body,
  });
  const api = createApi(accessToken);
  return { ...(await api.get('/me')), accessToken, api };
}

/** Returns the pushes that the server has recorded for `userId`. */
export async function getPushes(userId: string) {
  const { items } = await sendRequest<{ items: { userId: string; title: string; body: string }[] }>(
    'get',
    '/dev/pushes',
  );
  return items.filter((push) => push.userId === userId);
}
