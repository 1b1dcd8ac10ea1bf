import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { AttendeeBrowser } from '@/components/attendees/AttendeeBrowser';
import { ExportMenu } from '@/components/attendees/ExportMenu';
import type { RegistrationStatus } from '@/components/checkin/attendance';
import { useAttendance } from '@/components/checkin/useAttendance';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { QueryState } from '@/components/feedback/QueryState';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';

export function AttendeesScreen({ route }: StaticScreenProps<{ eventId: string }>): ReactElement {
  const navigation = useNavigation();
  const attendance = useAttendance(route.params.eventId);
  const [statusFilter, setStatusFilter] = useState<RegistrationStatus | null>(null);
  const event = attendance.rosterQuery.data?.event;

  return (
    <Screen>
      <StackHeader
        title="Attendees"
        onBack={navigation.goBack}
        actions={event && <ExportMenu event={event} statusFilter={statusFilter} />}
      />
      <QueryState
        query={attendance.rosterQuery}
        skeleton={<ListSkeleton variant="rows" />}
        errorTitle="Couldn’t load the attendees"
      >
        {(roster) => (
          <AttendeeBrowser
            attendance={attendance}
            roster={roster}
            statusFilter={statusFilter}
            onStatusFilterChange={setStatusFilter}
          />
        )}
      </QueryState>
    </Screen>
  );
}
