import { Platform } from 'react-native';

import type { CalendarService } from '../interfaces/system';

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

function isPermissionRequired(): boolean {
  return (
    Platform.OS === 'ios' && parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION
  );
}

export const calendar: CalendarService = {
  async openEventDialog({ startAt, endAt, ...details }) {
    // Loaded on use, because Expo Go lacks the module. Only the legacy API opens the dialog
    // without access to the user's calendars.
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    const Calendar: typeof import('expo-calendar/legacy') = require('expo-calendar/legacy');
    if (isPermissionRequired()) await Calendar.requestCalendarPermissionsAsync();
    await Calendar.createEventInCalendarAsync({ ...details, startDate: startAt, endDate: endAt });
  },
};
