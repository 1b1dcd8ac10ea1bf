import { createChangesBody, createEventBody } from '@/api/eventFormMapping';
import type { SessionForm } from '@/lib/organize/eventForm';
import { findChangedFields, mergeEventForms } from '@/lib/organize/formChanges';
import { moveEventDate } from '@/lib/organize/moveEventDate';

import { buildEventForm, buildSessionForm } from './factories';

const TIME_ZONE = 'America/New_York';
const heats = buildSessionForm();
const final = buildSessionForm({ id: 'session-2', title: 'Final' });
const base = buildEventForm({ sessions: [heats, final] });

function mergeSessions(local: SessionForm[], remote: SessionForm[]) {
  return mergeEventForms(base, { ...base, sessions: local }, { ...base, sessions: remote })
    .sessions;
}

test('outer spaces and session order are not changes', () => {
  expect(
    findChangedFields(base, { ...base, title: 'Robotics Final ', sessions: [final, heats] }),
  ).toEqual([]);
});

test('a new date sends the sessions at the same local time', () => {
  const body = createChangesBody(base, { ...base, date: '2027-03-15' }, TIME_ZONE);

  const startAt = '2027-03-15T13:00:00.000Z';
  expect(body).toEqual({
    sessions: [
      expect.objectContaining({ id: heats.id, startAt }),
      expect.objectContaining({ id: final.id, startAt }),
    ],
  });
});

test('an end at midnight is sent as the start of the next day', () => {
  const form = buildEventForm({ sessions: [buildSessionForm({ endTime: '00:00' })] });

  expect(createEventBody(form, TIME_ZONE).sessions[0]?.endAt).toBe('2027-03-09T05:00:00.000Z');
});

test('moving the event moves the registration’s closing time along', () => {
  const form = buildEventForm({ registrationClosesAt: { date: '2027-03-07', time: '18:00' } });

  expect(moveEventDate(form, '2027-03-15').registrationClosesAt).toEqual({
    date: '2027-03-14',
    time: '18:00',
  });
});

test('a merge keeps both sides’ fields, and the local value where both changed', () => {
  const merged = mergeEventForms(
    base,
    { ...base, title: 'Mine' },
    { ...base, title: 'Theirs', capacity: '50' },
  );

  expect(merged).toMatchObject({ title: 'Mine', capacity: '50' });
});

test('a merge keeps a remotely added session and drops a locally removed one', () => {
  const tour = buildSessionForm({ id: 'session-3', title: 'Tour' });

  expect(mergeSessions([heats], [heats, final, tour])).toEqual([heats, tour]);
});

test('a merge keeps a remote edit of a session that was not edited locally', () => {
  const movedFinal = { ...final, startTime: '08:00' };

  expect(mergeSessions([heats, final], [heats, movedFinal])).toEqual([heats, movedFinal]);
});

test('a merge recreates a locally edited session that was removed remotely', () => {
  const renamedFinal = { ...final, title: 'Grand final' };

  expect(mergeSessions([heats, renamedFinal], [heats])).toEqual([
    heats,
    { ...renamedFinal, isSaved: false },
  ]);
});

test('a merge does not repeat a session that an unanswered save added', () => {
  const savedTour = buildSessionForm({ id: 'session-3', title: 'Tour' });
  const localTour = { ...savedTour, id: 'local-1', isSaved: false };

  expect(mergeSessions([heats, final, localTour], [heats, final, savedTour])).toEqual([
    heats,
    final,
    savedTour,
  ]);
});
