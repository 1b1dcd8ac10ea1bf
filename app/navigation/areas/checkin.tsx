import { isStaff } from '@/api/currentUser';
import { syncScanQueue } from '@/api/scanSync';
import { CheckinBackgroundWork } from '@/components/checkin/CheckinBackgroundWork';
import { AttendeesScreen } from '@/screens/checkin/AttendeesScreen';
import { ScannerScreen } from '@/screens/checkin/ScannerScreen';

import type { Area } from '../Area';
import { Stack } from '../Stack';

export type CheckinParamList = {
  Scanner: { eventId: string };
  Attendees: { eventId: string };
};

export const checkinArea: Area<CheckinParamList> = {
  renderScreens: (user) =>
    isStaff(user) && (
      <>
        <Stack.Screen name="Scanner" component={ScannerScreen} />
        <Stack.Screen name="Attendees" component={AttendeesScreen} />
      </>
    ),
  paths: { Scanner: 'events/:eventId/scanner', Attendees: 'events/:eventId/attendees' },
  BackgroundWork: CheckinBackgroundWork,
  runBackgroundFetch: syncScanQueue,
};
