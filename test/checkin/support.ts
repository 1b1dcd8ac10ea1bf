import { NOW } from '@test/factories/events';
import { TICKET } from '@test/factories/rosters';
import { buildSchool, buildStaffUser } from '@test/factories/users';
import { fakeApi } from '@test/support/environment';

import type { Schemas } from '@/api/types';
import type { QueuedScan } from '@/stores/scanQueue';

export const staff = buildStaffUser({ school: buildSchool({ ticketPublicKey: TICKET.publicKey }) });
export const route = { params: { eventId: TICKET.eventId } };

export function buildScan(overrides: Partial<QueuedScan> = {}): QueuedScan {
  return {
    id: 'scan-1',
    eventId: TICKET.eventId,
    registrationId: TICKET.registrationId,
    scannedAt: NOW.toISOString(),
    ...overrides,
  };
}

export function buildSyncResponse(body: unknown, overrides: Partial<Schemas['ScanResult']> = {}) {
  const results = (body as { scans: QueuedScan[] }).scans.map(
    ({ id, isUndo, scannedAt }): Schemas['ScanResult'] => ({
      id,
      outcome: isUndo ? 'undone' : 'checked_in',
      checkedInAt: isUndo ? null : scannedAt,
      ...overrides,
    }),
  );
  return { results, serverTime: new Date().toISOString() };
}

/** Accepts every scan, unless `overrides` gives another result. */
export function respondToSync(overrides: Partial<Schemas['ScanResult']> = {}) {
  fakeApi.respond('post', '/checkins/sync', ({ body }) => buildSyncResponse(body, overrides));
}

export function listSentBatches() {
  return fakeApi
    .getRequests('post', '/checkins/sync')
    .map(({ body }) => (body as { scans: QueuedScan[] }).scans);
}
