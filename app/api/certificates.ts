import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { api } from './client';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import { syncScanQueue } from './scanSync';
import type { Schemas } from './types';

export type CertificateIssueResult = Schemas['CertificateIssueResult'];
export type CertificateSkipReason = Schemas['CertificateSkipReason'];

/** Takes the event's ID. A retry is safe, because only missing certificates are issued. */
export function useIssueCertificatesMutation(): UseMutationResult<
  CertificateIssueResult,
  Error,
  string
> {
  return useMutation({
    mutationFn: async (eventId) => {
      // The server would skip the attendees whose scans are still on this phone.
      await syncScanQueue();
      return api.post('/events/{event_id}/certificates', {
        params: { path: { event_id: eventId } },
      });
    },
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: queryKeys.events }),
  });
}
