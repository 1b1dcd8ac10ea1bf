import {
  describeHost,
  getSlotState,
  groupSlotsByHost,
  hasAppointmentSlots,
  toggleSlot,
} from '@/lib/appointmentSlots';
import { buildSlot } from '@test/factories/sessions';

const anaFirst = buildSlot('Ana', '16:00', '16:10');
const anaSecond = buildSlot('Ana', '16:10', '16:20', 0);
const benFirst = buildSlot('Ben', '16:00', '16:10');
const benLate = buildSlot('Ben', '17:00', '17:10');

test('speakers with one session each are not appointment slots', () => {
  expect(hasAppointmentSlots([anaFirst, benFirst])).toBe(false);
});

test('a speaker’s different talks are not appointment slots', () => {
  expect(hasAppointmentSlots([anaFirst, { ...anaSecond, title: 'Advanced robotics' }])).toBe(false);
});

test('a host’s repeated session makes appointment slots', () => {
  expect(hasAppointmentSlots([anaFirst, anaSecond])).toBe(true);
});

test('groups by host name, then by time', () => {
  expect(groupSlotsByHost([benFirst, anaSecond, anaFirst])).toEqual([
    { hostName: 'Ana', slots: [anaFirst, anaSecond] },
    { hostName: 'Ben', slots: [benFirst] },
  ]);
});

test('a slot clashes with another host’s selected slot', () => {
  expect(getSlotState(benFirst, [anaFirst], false)).toEqual({ kind: 'clashing', hostName: 'Ana' });
});

test('a slot does not clash with the one that it would replace', () => {
  expect(getSlotState(anaSecond, [anaFirst], false)).toEqual({ kind: 'free' });
});

test('choosing a slot moves only that host’s appointment', () => {
  expect(toggleSlot([anaFirst, benLate], anaSecond)).toEqual([benLate, anaSecond]);
});

test('choosing a selected slot removes it', () => {
  expect(toggleSlot([anaFirst, benLate], anaFirst)).toEqual([benLate]);
});

test('describes a host by free slots, without repeating the name', () => {
  expect(describeHost({ hostName: 'Ana', slots: [anaFirst, anaSecond] })).toBe('1 of 2 free');
});
