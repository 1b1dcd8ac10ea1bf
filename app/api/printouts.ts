import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useShareFileMutation } from './files';

export interface Printout {
  event: { id: string; title: string };
  kind: 'attendees' | 'tickets' | 'schedule';
  /** Limits a schedule to one host. */
  hostName?: string;
}

/** Downloads an event's PDF and opens the share sheet, which can also print it. */
export function useSharePrintoutMutation(): UseMutationResult<void, Error, Printout> {
  const { mutateAsync: shareFile } = useShareFileMutation();
  return useMutation({
    mutationFn: ({ event, kind, hostName }) => {
      const queryString = hostName ? `?hostName=${encodeURIComponent(hostName)}` : '';
      return shareFile({
        path: `/events/${event.id}/${kind}.pdf${queryString}`,
        fileName: `${hostName ?? event.title} ${kind}.pdf`,
        mimeType: 'application/pdf',
      });
    },
  });
}
