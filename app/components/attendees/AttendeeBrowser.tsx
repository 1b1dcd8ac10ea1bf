import { useMemo, useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import type { AttendeeRoster } from '@/api/rosters';
import type { Attendee, RegistrationStatus } from '@/components/checkin/attendance';
import { AttendeeList } from '@/components/checkin/AttendeeList';
import { NoAttendeesState } from '@/components/checkin/NoAttendeesState';
import type { Attendance } from '@/components/checkin/useAttendance';
import { useCheckinPhase } from '@/components/checkin/useCheckinPhase';
import { SearchField } from '@/components/inputs/SearchField';

import { ArrivalSummary } from './ArrivalSummary';
import { AttendeeSheet } from './AttendeeSheet';
import { ConflictNotice } from './ConflictNotice';
import { MarkAllCompleteButton } from './MarkAllCompleteButton';
import { StatusFilters } from './StatusFilters';
import { useManualCheckin } from './useManualCheckin';
import { WalkInSheet } from './WalkInSheet';

interface AttendeeBrowserProps {
  attendance: Attendance;
  roster: AttendeeRoster;
  statusFilter: RegistrationStatus | null;
  onStatusFilterChange: (status: RegistrationStatus | null) => void;
  /** Null outside a search. */
  searchQuery: string | null;
  onSearchQueryChange: (searchQuery: string) => void;
}

export function AttendeeBrowser({
  attendance,
  roster: { event, conflicts },
  statusFilter,
  onStatusFilterChange,
  searchQuery,
  onSearchQueryChange,
}: AttendeeBrowserProps): ReactElement {
  const { counts, findAttendee, listAttendees, rosterQuery } = attendance;
  const attendees = useMemo(() => listAttendees(), [listAttendees]);
  const phase = useCheckinPhase(event);
  const { checkIn, undoCheckin } = useManualCheckin(event.id);
  const [openSheet, setOpenSheet] = useState<'attendee' | 'walkIn' | null>(null);
  const [selectedId, setSelectedId] = useState('');

  const isSearching = searchQuery !== null;
  const onCheckIn = phase === 'open' || phase === 'closed' ? checkIn : undefined;
  const attendeesWithStatus = statusFilter
    ? attendees.filter(({ status }) => status === statusFilter)
    : attendees;

  function selectAttendee({ id }: Attendee): void {
    Keyboard.dismiss();
    setSelectedId(id);
    setOpenSheet('attendee');
  }

  // Otherwise the opposite action takes the button's position, and a double tap would run both.
  function closeSheetAfter(action: (attendee: Attendee) => void): (attendee: Attendee) => void {
    return (attendee) => {
      action(attendee);
      setOpenSheet(null);
    };
  }

  function clearFilters(): void {
    if (isSearching) onSearchQueryChange('');
    onStatusFilterChange(null);
  }

  const header = (
    <View className="gap-3 pb-2">
      {/* Hidden during a search, so that the matches stay above the keyboard. */}
      {!isSearching && (
        <>
          <ArrivalSummary
            event={event}
            counts={counts}
            phase={phase}
            onAddWalkIn={() => setOpenSheet('walkIn')}
          />
          <ConflictNotice attendance={attendance} conflicts={conflicts} />
          {event.certificateType === 'completion' && (
            <MarkAllCompleteButton eventId={event.id} attendees={attendees} />
          )}
        </>
      )}
      {attendees.length > 0 && (
        <View className="gap-2">
          <SearchField
            label="Search attendees"
            value={searchQuery ?? ''}
            onFocus={() => onSearchQueryChange(searchQuery ?? '')}
            onChangeText={onSearchQueryChange}
          />
          <StatusFilters counts={counts} value={statusFilter} onChange={onStatusFilterChange} />
        </View>
      )}
    </View>
  );

  return (
    <>
      <AttendeeList
        attendees={attendeesWithStatus}
        searchQuery={searchQuery}
        header={header}
        emptyState={
          <NoAttendeesState
            isFiltered={attendees.length > 0}
            action={
              attendees.length > 0 ? { label: 'Show everyone', onPress: clearFilters } : undefined
            }
          />
        }
        onRefresh={rosterQuery.refetch}
        onCheckIn={onCheckIn}
        onPress={selectAttendee}
      />
      <AttendeeSheet
        event={event}
        attendee={findAttendee(selectedId)}
        isOpen={openSheet === 'attendee'}
        onClose={() => setOpenSheet(null)}
        onCheckIn={onCheckIn && closeSheetAfter(onCheckIn)}
        onUndoCheckin={closeSheetAfter(undoCheckin)}
      />
      <WalkInSheet
        eventId={event.id}
        initialQuery=""
        isOpen={openSheet === 'walkIn'}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
