import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { useMemo, useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { WalkInSheet } from '@/components/attendees/WalkInSheet';
import { Button } from '@/components/buttons/Button';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { QueryState } from '@/components/feedback/QueryState';
import { SearchField } from '@/components/inputs/SearchField';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';

import type { Attendee } from './attendance';
import { AttendeeList } from './AttendeeList';
import { NoAttendeesState } from './NoAttendeesState';
import { ScannerStatus } from './ScannerStatus';
import { ScanResultCard } from './ScanResultCard';
import type { Attendance } from './useAttendance';
import type { Scanner } from './useScanner';

interface NameLookupProps {
  attendance: Attendance;
  scanner: Scanner;
  /** Explains why there is no camera. With it, results appear here and the lookup stays open. */
  cameraNotice: ReactElement | null;
  onClose: () => void;
}

export function NameLookup({
  attendance,
  scanner,
  cameraNotice,
  onClose,
}: NameLookupProps): ReactElement {
  const [searchQuery, setSearchQuery] = useState('');
  const [isWalkInOpen, setIsWalkInOpen] = useState(false);
  const { eventId, rosterQuery, listAttendees } = attendance;
  const attendees = useMemo(() => listAttendees(), [listAttendees]);
  const { result, checkInByName, undoCheckin } = scanner;
  const walkInAction = { label: 'Add walk-in', onPress: () => setIsWalkInOpen(true) };

  function checkIn(attendee: Attendee): void {
    checkInByName(attendee);
    setSearchQuery('');
    Keyboard.dismiss();
    if (!cameraNotice) onClose();
  }

  const header = (
    <View className="gap-2 pb-3">
      {result ? (
        <ScanResultCard key={result.id} result={result} event={rosterQuery.data?.event} />
      ) : null}
      {result?.kind === 'checked_in' && (
        <Button
          label="Undo"
          icon={ArrowCounterClockwiseIcon}
          variant="secondary"
          size="medium"
          onPress={undoCheckin}
        />
      )}
      <View className="-mx-page">
        <ScannerStatus attendance={attendance} />
      </View>
      {cameraNotice}
    </View>
  );

  return (
    <Screen>
      <StackHeader title="Find by name" onBack={onClose} />
      <SearchField
        label="Search attendees"
        className="mx-page"
        autoFocus={!cameraNotice}
        value={searchQuery}
        onChangeText={setSearchQuery}
      />
      <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
        <QueryState query={rosterQuery} skeleton={<ListSkeleton variant="rows" />}>
          {() => (
            <AttendeeList
              // A new list starts at the top, where the result is.
              key={result?.id}
              attendees={attendees}
              searchQuery={searchQuery}
              header={cameraNotice && searchQuery === '' ? header : undefined}
              footer={<Button {...walkInAction} variant="text" size="medium" />}
              emptyState={
                <NoAttendeesState isFiltered={searchQuery !== ''} action={walkInAction} />
              }
              onRefresh={rosterQuery.refetch}
              onCheckIn={checkIn}
            />
          )}
        </QueryState>
      </KeyboardAvoidingView>
      <WalkInSheet
        eventId={eventId}
        initialQuery={searchQuery}
        isOpen={isWalkInOpen}
        onClose={() => setIsWalkInOpen(false)}
      />
    </Screen>
  );
}
