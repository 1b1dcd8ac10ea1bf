import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { hasFeature, useCurrentUser } from '@/api/currentUser';
import { AttendeeBrowser } from '@/components/attendees/AttendeeBrowser';
import { AttendeesSkeleton } from '@/components/attendees/AttendeesSkeleton';
import { ExportMenu } from '@/components/attendees/ExportMenu';
import { IssueCertificatesButton } from '@/components/certificates/IssueCertificatesButton';
import type { RegistrationStatus } from '@/components/checkin/attendance';
import { useAttendance } from '@/components/checkin/useAttendance';
import { QueryState } from '@/components/feedback/QueryState';
import { BottomBar } from '@/components/layout/BottomBar';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { useSystemBack } from '@/components/navigation/useSystemBack';

export function AttendeesScreen({ route }: StaticScreenProps<{ eventId: string }>): ReactElement {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const attendance = useAttendance(route.params.eventId);
  const [statusFilter, setStatusFilter] = useState<RegistrationStatus | null>(null);
  const [searchQuery, setSearchQuery] = useState<string | null>(null);
  const isSearching = searchQuery !== null;
  const event = attendance.rosterQuery.data?.event;
  const hasCertificates =
    hasFeature(user, 'certificates') &&
    event &&
    event.certificateType !== 'none' &&
    (event.status === 'published' || event.status === 'completed');

  function closeSearch(): void {
    Keyboard.dismiss();
    setSearchQuery(null);
  }

  useSystemBack(isSearching ? closeSearch : null);

  return (
    <Screen>
      <StackHeader
        title={isSearching ? 'Find by name' : 'Attendees'}
        onBack={isSearching ? closeSearch : navigation.goBack}
        actions={event && !isSearching && <ExportMenu event={event} statusFilter={statusFilter} />}
      />
      <QueryState
        query={attendance.rosterQuery}
        skeleton={<AttendeesSkeleton />}
        errorTitle="Couldn’t load the attendees"
      >
        {(roster) => (
          <AttendeeBrowser
            attendance={attendance}
            roster={roster}
            statusFilter={statusFilter}
            onStatusFilterChange={setStatusFilter}
            searchQuery={searchQuery}
            onSearchQueryChange={setSearchQuery}
          />
        )}
      </QueryState>
      {hasCertificates && !isSearching && (
        <BottomBar>
          <IssueCertificatesButton
            eventId={event.id}
            size="medium"
            variant={event.status === 'completed' ? 'primary' : 'secondary'}
          />
        </BottomBar>
      )}
    </Screen>
  );
}
