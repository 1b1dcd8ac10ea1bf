import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { storeMessage } from './chatMessages';
import { api } from './client';
import { CURSOR_PAGINATION } from './pagination';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import type { Schemas } from './types';

// The server ignores a repeat of any write here, so each is safe to retry after a timeout.

export type MessageReport = Schemas['MessageReportDetail'];
export type ReportReason = Schemas['ReportReason'];

export function useMessageReportsQuery(): UseInfiniteQueryResult<MessageReport[]> {
  return useInfiniteQuery({
    queryKey: queryKeys.messageReports,
    queryFn: ({ pageParam, signal }) =>
      api.get('/message-reports', { params: { query: { cursor: pageParam } }, signal }),
    ...CURSOR_PAGINATION,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

async function refreshModeratedData(): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: queryKeys.messageReports }),
    queryClient.invalidateQueries({ queryKey: queryKeys.channels }),
  ]);
}

export async function reportMessage(messageId: string, reason: ReportReason): Promise<void> {
  await api.post('/messages/{message_id}/reports', {
    params: { path: { message_id: messageId } },
    body: { reason },
  });
}

export async function dismissReport(reportId: string): Promise<void> {
  await api.post('/message-reports/{report_id}/dismiss', {
    params: { path: { report_id: reportId } },
  });
  await refreshModeratedData();
}

export async function hideMessage(messageId: string): Promise<void> {
  const params = { path: { message_id: messageId } };
  storeMessage(await api.post('/messages/{message_id}/hide', { params }));
  await refreshModeratedData();
}

export async function markAsAnnouncement(messageId: string): Promise<void> {
  const params = { path: { message_id: messageId } };
  storeMessage(await api.post('/messages/{message_id}/announce', { params }));
}

export async function setUserMuted(
  channelId: string,
  userId: string,
  isMuted: boolean,
): Promise<void> {
  const path = '/channels/{channel_id}/mutes/{user_id}';
  const params = { path: { channel_id: channelId, user_id: userId } };
  await (isMuted ? api.put(path, { params }) : api.delete(path, { params }));
  await refreshModeratedData();
}
