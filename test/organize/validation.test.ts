import { hasErrors } from '@/lib/formErrors';
import { EMPTY_EVENT_FORM } from '@/lib/organize/eventForm';
import { formatFieldList } from '@/lib/organize/steps';
import { findInvalidFields, findMissingFields, validateSession } from '@/lib/organize/validation';

import { buildEventForm, buildSessionForm } from './factories';

test('a draft with only a title is valid', () => {
  expect(hasErrors(findInvalidFields({ ...EMPTY_EVENT_FORM, title: 'Fair' }, 0))).toBe(false);
});

test('a date without a session is refused, because saving would drop it', () => {
  expect(findInvalidFields(buildEventForm({ sessions: [] }), 0).sessions).toBe(
    'Add a session to set the time on this date.',
  );
});

test('a title is measured in code points', () => {
  expect(findInvalidFields(buildEventForm({ title: '🎉'.repeat(120) }), 0).title).toBeUndefined();
});

test.each(['0', '5001', '1.5', '1e3', 'ten'])('capacity %s is refused', (capacity) => {
  expect(findInvalidFields(buildEventForm({ capacity }), 0).capacity).toBe(
    'Enter a whole number from 1 to 5000.',
  );
});

test('a capacity below the taken seats names their count', () => {
  expect(findInvalidFields(buildEventForm({ capacity: '4' }), 5).capacity).toBe(
    '5 people are already registered.',
  );
});

test('registration cannot close before it opens', () => {
  const form = buildEventForm({
    registrationOpensAt: { date: '2027-03-02', time: '08:00' },
    registrationClosesAt: { date: '2027-03-01', time: '18:00' },
  });

  expect(findInvalidFields(form, 0).registrationClosesAt).toBe(
    'Registration must close after it opens.',
  );
});

test('registration cannot open once the event has ended', () => {
  const form = buildEventForm({ registrationOpensAt: { date: '2027-03-08', time: '10:00' } });

  expect(findInvalidFields(form, 0).registrationOpensAt).toBe(
    'Registration must open before the event ends.',
  );
});

test('the missing fields are listed in the wizard’s order', () => {
  const missingFields = findMissingFields(
    buildEventForm({ capacity: '', venueId: null, sessions: [] }),
  );

  expect(formatFieldList(Object.keys(missingFields))).toBe('venue, sessions and capacity');
});

test('a session may end at midnight', () => {
  expect(validateSession(buildSessionForm({ endTime: '00:00' }), 0).endTime).toBeUndefined();
});

test('a session cannot end when it starts', () => {
  expect(validateSession(buildSessionForm({ endTime: '09:00' }), 0).endTime).toBe(
    'Choose a time after the start.',
  );
});
