import createClient, { type FetchOptions } from 'openapi-fetch';

import { getApiUrl } from '@/config/apiUrl';
import { getAccessToken, handleRejectedToken } from '@/stores/auth';

import { createConnectionError, createResponseError } from './ApiError';
import { isOnline } from './online';
import type { ApiMethod, ClientOptions, HttpMethod } from './types';

export const REQUEST_TIMEOUT_MS = 15_000;
const NO_CONTENT_STATUS = 204;

type UntypedOptions = FetchOptions<object> & ClientOptions;

/** When the connection drops during a body, Expo's fetch on Android resolves with the part read. */
function isBodyTruncated(data: unknown, { status, headers }: Response): boolean {
  if (data instanceof ArrayBuffer) return data.byteLength < Number(headers.get('Content-Length'));
  // A part of a JSON body fails to parse, unless it is empty.
  return data === undefined && status !== NO_CONTENT_STATUS;
}

async function sendRequest(
  method: HttpMethod,
  path: string,
  options: UntypedOptions = {},
): Promise<unknown> {
  if (!isOnline()) throw createConnectionError('offline', path);
  const {
    timeoutMs = REQUEST_TIMEOUT_MS,
    accessToken = getAccessToken(),
    ...fetchOptions
  } = options;
  const client = createClient<Record<string, Record<HttpMethod, object>>>({
    baseUrl: getApiUrl(),
    headers: { Authorization: accessToken && `Bearer ${accessToken}` },
  });

  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  options.signal?.addEventListener('abort', () => controller.abort());
  const { data, error, response } = await client
    .request(method, path, { ...fetchOptions, signal: controller.signal })
    .catch((cause: unknown) => {
      if (options.signal?.aborted) throw cause;
      throw createConnectionError(
        controller.signal.aborted ? 'timeout' : 'network_error',
        path,
        cause,
      );
    })
    .finally(() => clearTimeout(timer));

  if (response.status === 401) handleRejectedToken(accessToken);
  if (!response.ok) throw createResponseError(response.status, path, error);
  if (isBodyTruncated(data, response)) throw createConnectionError('network_error', path);
  return data;
}

function createApiMethod<Method extends HttpMethod>(method: Method): ApiMethod<Method> {
  return ((path: string, options?: UntypedOptions) =>
    sendRequest(method, path, options)) as ApiMethod<Method>;
}

/** Each method takes openapi-fetch's options, resolves to the body and rejects with `ApiError`. */
export const api = {
  get: createApiMethod('get'),
  post: createApiMethod('post'),
  put: createApiMethod('put'),
  patch: createApiMethod('patch'),
  delete: createApiMethod('delete'),
};
