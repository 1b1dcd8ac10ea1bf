import { QueryClient } from '@tanstack/react-query';

import { ApiError } from './ApiError';

const RETRY_DELAY_MS = 500;

// A timeout is not retried automatically: the user has waited long enough and gets a button.
function shouldRetryQuery(failureCount: number, error: Error): boolean {
  const isTransient =
    error instanceof ApiError && (error.code === 'network_error' || error.status === 503);
  return isTransient && failureCount === 0;
}

// With networkMode 'always' nothing pauses offline: a request fails at once, and cached data stays.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: 'always',
      retry: shouldRetryQuery,
      retryDelay: RETRY_DELAY_MS,
    },
    mutations: { networkMode: 'always' },
  },
});
