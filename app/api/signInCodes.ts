import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useDeviceServices, type LocalFile } from '@/device';

import { api } from './client';
import { queryKeys } from './queryKeys';
import type { Schemas } from './types';
import { reloadUsers } from './users';

const PRINT_TIMEOUT_MS = 60_000;

export type IssuedSignInCode = Schemas['SignInCodeDetail'];
export type SignInSlipCounts = Schemas['SignInSlipCounts'];

export function useIssueSignInCodeMutation(): UseMutationResult<IssuedSignInCode, Error, string> {
  return useMutation({
    mutationFn: (user_id) =>
      api.post('/users/{user_id}/sign-in-code', { params: { path: { user_id } } }),
    onSettled: reloadUsers,
    gcTime: 0,
  });
}

export function useSignInSlipCountsQuery(): UseQueryResult<SignInSlipCounts> {
  return useQuery({
    queryKey: [...queryKeys.users, 'signInSlipCounts'],
    queryFn: ({ signal }) => api.get('/sign-in-slips/counts', { signal }),
  });
}

/** Issues the codes and saves their PDF, which the server cannot produce a second time. */
export function useCreateSignInSlipsMutation(): UseMutationResult<
  LocalFile,
  Error,
  Schemas['SignInSlipRequest']
> {
  const { files } = useDeviceServices();
  return useMutation({
    mutationFn: async (body) => {
      const content = await api.post('/sign-in-slips', {
        body,
        parseAs: 'arrayBuffer',
        timeoutMs: PRINT_TIMEOUT_MS,
      });
      return files.writeFile({
        fileName: 'Sign-in codes.pdf',
        mimeType: 'application/pdf',
        content: new Uint8Array(content),
      });
    },
    onSettled: reloadUsers,
  });
}
