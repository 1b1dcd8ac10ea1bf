import { NOW } from '@test/factories/events';
import { buildRoster, buildRosterEntry, buildRosterEvent, TICKET } from '@test/factories/rosters';

import type { Schemas } from '@/api/types';
import {
  adjustStatusCounts,
  applyLocalScans,
  buildUnlistedAttendee,
  countByStatus,
  indexRosterEntries,
} from '@/components/checkin/attendance';
import { decideScan } from '@/components/checkin/scanResult';
import { createCodeDebouncer, REPEAT_READ_INTERVAL_MS } from '@/lib/checkin/codeDebouncer';
import type { QueuedScan, ScanReceipt } from '@/stores/scanQueue';
import { getServerTimeMs, measureClockOffset } from '@/stores/serverClock';

import { buildScan } from './support';

const NOW_MS = NOW.getTime();
const CHECKED_IN = { status: 'checked_in', checkedInAt: '2027-01-11T16:45:00Z' } as const;

beforeEach(() => jest.useFakeTimers({ now: NOW }));

describe('decideScan', () => {
  test.each([
    ['registered', 'checked_in'],
    ['waitlisted', 'checked_in'],
    ['checked_in', 'already_checked_in'],
    ['cancelled', 'not_registered'],
  ] as const)('a ticket listed as %s is %s', (status, expectedOutcome) => {
    const attendee = { ...buildUnlistedAttendee('id'), status };

    expect(decideScan(attendee, buildRosterEvent(), NOW_MS)).toBe(expectedOutcome);
  });

  test.each([
    ['16:29:59', 'outside_checkin_window'],
    ['16:30:00', 'checked_in'],
    ['19:00:00', 'checked_in'],
    ['19:00:01', 'outside_checkin_window'],
  ])('a scan at %s for a session from 17:30 to 19:00 is %s', (time, expectedOutcome) => {
    const nowMs = Date.parse(`2027-01-11T${time}Z`);

    expect(decideScan(buildUnlistedAttendee('id'), buildRosterEvent(), nowMs)).toBe(
      expectedOutcome,
    );
  });
});

describe('applyLocalScans', () => {
  function applyScans(
    entry: Partial<Schemas['RosterEntry']>,
    receipts: ScanReceipt[],
    scans: QueuedScan[],
  ) {
    const roster = {
      ...buildRoster({ entries: [buildRosterEntry(entry)] }),
      requestedAtMs: NOW_MS,
    };
    const index = indexRosterEntries(roster.entries);
    return applyLocalScans(index, roster, receipts, scans).get(TICKET.registrationId);
  }

  function buildReceipt(receivedAtMs: number): ScanReceipt {
    return { ...buildScan(), outcome: 'checked_in', checkedInAt: NOW.toISOString(), receivedAtMs };
  }

  test('a queued repeat keeps the first time', () => {
    expect(applyScans(CHECKED_IN, [], [buildScan()])).toMatchObject(CHECKED_IN);
  });

  test('a queued undo clears the check-in and the completion mark', () => {
    const attendee = applyScans(
      { ...CHECKED_IN, isMarkedComplete: true },
      [],
      [buildScan({ isUndo: true })],
    );

    expect(attendee).toMatchObject({
      status: 'registered',
      checkedInAt: null,
      isMarkedComplete: false,
    });
  });

  test('a queued scan does not revive a cancelled registration', () => {
    expect(applyScans({ status: 'cancelled' }, [], [buildScan()])?.status).toBe('cancelled');
  });

  test('a receipt that is newer than the roster applies', () => {
    expect(applyScans({}, [buildReceipt(NOW_MS + 1)], [])?.status).toBe('checked_in');
  });

  test('a receipt that is older than the roster is ignored', () => {
    expect(applyScans({}, [buildReceipt(NOW_MS - 1)], [])).toBeUndefined();
  });
});

test('the counts include scans of listed and unlisted tickets', () => {
  const index = indexRosterEntries([buildRosterEntry(), buildRosterEntry({ id: 'absent' })]);
  const scans = [buildScan(), buildScan({ id: 'scan-2', registrationId: 'unlisted' })];
  const changes = applyLocalScans(index, undefined, [], scans);

  const counts = adjustStatusCounts(countByStatus(index.values()), index, changes);

  expect(counts).toMatchObject({ checked_in: 2, registered: 1 });
});

describe('createCodeDebouncer', () => {
  test('a code that stays in view is read once', () => {
    const isNewRead = createCodeDebouncer();

    const reads = [1, 2, 3].map(() => {
      jest.advanceTimersByTime(REPEAT_READ_INTERVAL_MS - 1);
      return isNewRead('first');
    });

    expect(reads).toEqual([true, false, false]);
  });

  test('two codes in view are each read once', () => {
    expect(['first', 'second', 'first', 'second'].map(createCodeDebouncer())).toEqual([
      true,
      true,
      false,
      false,
    ]);
  });
});

describe('measureClockOffset', () => {
  test('a slow phone clock is corrected', () => {
    measureClockOffset('2027-01-11T17:10:00Z', NOW_MS);

    expect(getServerTimeMs()).toBe(NOW_MS + 10 * 60_000);
  });

  test('a slow response does not move a correct clock', () => {
    measureClockOffset('2027-01-11T16:59:51Z', NOW_MS - 10_000);

    expect(getServerTimeMs()).toBe(NOW_MS);
  });
});
