import { act } from '@testing-library/react-native';

import { REQUEST_TIMEOUT_MS } from '@/api/client';
import type { ApiPath, HttpMethod } from '@/api/types';

import { fakeApi, setOnline } from './environment';

export interface NetworkFault {
  name: string;
  expectedMessage: RegExp;
  /** Makes the request that `submit` sends fail, then restores the connection. Needs fake timers. */
  interrupt<Method extends HttpMethod>(
    method: Method,
    path: ApiPath<Method>,
    submit: () => Promise<unknown>,
  ): Promise<void>;
}

/** The network is lost before, during and after a write. */
export const NETWORK_FAULTS: NetworkFault[] = [
  {
    name: 'no connection',
    expectedMessage: /You’re offline|^Connect to/,
    async interrupt(_method, _path, submit) {
      setOnline(false);
      await submit();
      await act(() => jest.advanceTimersByTimeAsync(1));
      setOnline(true);
    },
  },
  {
    name: 'a timeout',
    expectedMessage: /taking too long/,
    async interrupt(method, path, submit) {
      fakeApi.stall(method, path);
      await submit();
      await act(() => jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS + 1));
    },
  },
  {
    name: 'a lost response',
    expectedMessage: /can’t reach Belltower/,
    async interrupt(method, path, submit) {
      fakeApi.disconnect(method, path);
      await submit();
    },
  },
];
