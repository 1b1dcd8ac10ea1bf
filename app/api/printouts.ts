import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useDeviceServices } from '@/device';

import { api } from './client';
import { syncScanQueue } from './scanSync';

// The device's own download gives up after 10 s without data on Android, and the server can take
// that long to render thousands of tickets.
const PRINTOUT_TIMEOUT_MS = 90_000;

export interface Printout {
  event: { id: string; title: string };
  kind: 'attendees' | 'tickets' | 'schedule';
  /** Limits a schedule to one host. */
  hostName?: string;
}

function fetchPrintout({ event, kind, hostName }: Printout): Promise<ArrayBuffer> {
  const path = { event_id: event.id };
  const options = { parseAs: 'arrayBuffer', timeoutMs: PRINTOUT_TIMEOUT_MS } as const;
  return kind === 'schedule'
    ? api.get('/events/{event_id}/schedule.pdf', {
        params: { path, query: { hostName } },
        ...options,
      })
    : api.get(`/events/{event_id}/${kind}.pdf`, { params: { path }, ...options });
}

/** Saves an event's PDF and opens the share sheet, which can also print it. */
export function useSharePrintoutMutation(): UseMutationResult<void, Error, Printout> {
  const { files } = useDeviceServices();
  return useMutation({
    mutationFn: async (printout) => {
      // The attendee list shows who has arrived.
      if (printout.kind === 'attendees') await syncScanQueue();
      const file = await files.writeFile({
        content: new Uint8Array(await fetchPrintout(printout)),
        fileName: `${printout.hostName ?? printout.event.title} ${printout.kind}.pdf`,
        mimeType: 'application/pdf',
      });
      await files.shareFile(file);
    },
  });
}
