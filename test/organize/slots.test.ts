import { formatTimeSpan } from '@/lib/organize/clockTime';
import {
  DEFAULT_SLOT_PLAN,
  generateSlots,
  listSlotTimes,
  validateSlotPlan,
} from '@/lib/organize/slots';

import { buildSessionForm } from './factories';

const plan = { ...DEFAULT_SLOT_PLAN, hostNames: 'Ms Rao', startTime: '16:00', endTime: '16:40' };

test('slots leave the five-minute buffer by default', () => {
  expect(listSlotTimes(plan).map(formatTimeSpan)).toEqual([
    '16:00 – 16:10',
    '16:15 – 16:25',
    '16:30 – 16:40',
  ]);
});

test('slots follow each other directly without the buffer', () => {
  const startTimes = listSlotTimes({ ...plan, hasBuffer: false }).map(({ startTime }) => startTime);

  expect(startTimes).toEqual(['16:00', '16:10', '16:20', '16:30']);
});

test('blank and repeated host lines are ignored', () => {
  const slots = generateSlots(
    { ...plan, hostNames: ' Ms Rao\n\nLee, Sam\nMs Rao', endTime: '16:10' },
    () => 'id',
  );

  expect(slots.map(({ hostName }) => hostName)).toEqual(['Ms Rao', 'Lee, Sam']);
});

test('a slot longer than the range is refused', () => {
  expect(validateSlotPlan({ ...plan, lengthMinutes: '45' }, []).lengthMinutes).toBe(
    'No slot this long fits in the time range.',
  );
});

test('slots past the event’s session limit are refused', () => {
  const sessions = Array.from({ length: 498 }, () => buildSessionForm());

  expect(validateSlotPlan(plan, sessions).lengthMinutes).toBe(
    'That makes 3 slots, and there is room for 2.',
  );
});

test('a host cannot get slots twice for one time', () => {
  expect(
    validateSlotPlan(
      plan,
      generateSlots(plan, () => 'id'),
    ).hostNames,
  ).toBe('Ms Rao already has slots at this time.');
});
