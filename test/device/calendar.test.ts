import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { calendar } from '@/device/expo/calendar';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const DETAILS = { title: 'Chess Club', timeZone: 'America/New_York', location: 'Hall', notes: '' };
const startAt = new Date('2027-03-15T13:00:00Z');
const endAt = new Date('2027-03-15T14:00:00Z');

beforeEach(() => jest.clearAllMocks());

it('opens the dialog with the event', async () => {
  await calendar.openEventDialog({ ...DETAILS, startAt, endAt });

  expect(Calendar.createEventInCalendarAsync).toHaveBeenCalledWith({
    ...DETAILS,
    startDate: startAt,
    endDate: endAt,
  });
});

it.each([
  ['16.4', Platform.OS === 'ios' ? 1 : 0],
  ['17.0', 0],
])('on system version %s requests permission %i times', async (version, expectedCount) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  await calendar.openEventDialog({ ...DETAILS, startAt, endAt });

  expect(Calendar.requestCalendarPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
});
