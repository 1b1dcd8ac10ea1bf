import { useNavigation } from '@react-navigation/native';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState, type ReactElement } from 'react';

import { useCurrentUser } from '@/api/currentUser';
import type { EventSummary } from '@/api/events';
import { useEventCountsQuery } from '@/api/organizerQueries';
import { IconButton } from '@/components/buttons/IconButton';
import { SegmentedControl } from '@/components/inputs/SegmentedControl';
import { PageHeader } from '@/components/layout/PageHeader';
import { Screen } from '@/components/layout/Screen';
import { useRefetchOnFocus } from '@/components/navigation/useRefetchOnFocus';
import { EventSheets, type EventSheetName } from '@/components/organize/EventSheets';
import { OrganizerEventList, type OrganizerView } from '@/components/organize/OrganizerEventList';
import { useIsLargeText } from '@/theme/fontScale';

const VIEWS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'drafts', label: 'Drafts' },
  { value: 'past', label: 'Past' },
] as const;

export function OrganizeScreen(): ReactElement {
  const navigation = useNavigation();
  const { school } = useCurrentUser();
  const isLargeText = useIsLargeText();
  const { data: counts, refetch: refetchCounts } = useEventCountsQuery();
  const [view, setView] = useState<OrganizerView>('upcoming');
  const [selectedEvent, setSelectedEvent] = useState<EventSummary | null>(null);
  const [sheetName, setSheetName] = useState<EventSheetName | null>(null);
  useRefetchOnFocus(refetchCounts);

  function openSheet(event: EventSummary, nextSheetName: EventSheetName): void {
    setSelectedEvent(event);
    setSheetName(nextSheetName);
  }

  return (
    <Screen>
      <PageHeader
        overline={isLargeText ? undefined : school.name}
        title="Organize"
        action={
          <IconButton
            icon={PlusIcon}
            label="New event"
            variant="primary"
            onPress={() => navigation.navigate('EventEditor')}
          />
        }
      />
      <SegmentedControl
        className="mx-page"
        segments={VIEWS.map((segment) => ({ ...segment, count: counts?.[segment.value] }))}
        value={view}
        onChange={setView}
      />
      <OrganizerEventList view={view} onOpenSheet={openSheet} onRefresh={refetchCounts} />
      {selectedEvent && (
        <EventSheets
          key={selectedEvent.id}
          event={selectedEvent}
          sheetName={sheetName}
          onOpenSheet={setSheetName}
        />
      )}
    </Screen>
  );
}
