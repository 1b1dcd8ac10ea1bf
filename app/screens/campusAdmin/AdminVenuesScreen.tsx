import { useNavigation } from '@react-navigation/native';
import { FileArrowUpIcon } from 'phosphor-react-native/src/icons/FileArrowUp';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useCallback, useState, type ReactElement } from 'react';

import { useVenuesQuery, type Venue } from '@/api/venues';
import { Button } from '@/components/buttons/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { QueryState } from '@/components/feedback/QueryState';
import { RefreshFailureNotice } from '@/components/feedback/RefreshFailureNotice';
import { SearchField } from '@/components/inputs/SearchField';
import { BottomBar } from '@/components/layout/BottomBar';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { StackHeader } from '@/components/layout/StackHeader';
import { NoVenueMatches } from '@/components/map/NoVenueMatches';
import { useVenueSearch } from '@/components/map/useVenueSearch';
import { formatVenueCount } from '@/components/map/venueLabels';
import { VenueList } from '@/components/map/VenueList';
import { useRefetchOnFocus } from '@/components/navigation/useRefetchOnFocus';

interface VenueDirectoryProps {
  venues: readonly Venue[];
  venuesQuery: ReturnType<typeof useVenuesQuery>;
}

function VenueDirectory({ venues, venuesQuery }: VenueDirectoryProps): ReactElement {
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const results = useVenueSearch(venues, query);
  const editVenue = useCallback(
    (venue: Venue) => navigation.navigate('AdminVenueEditor', { venueId: venue.id }),
    [navigation],
  );
  const addAction = {
    label: 'Add venue',
    icon: PlusIcon,
    onPress: () => navigation.navigate('AdminVenueEditor', {}),
  };
  const importAction = {
    label: 'Import',
    accessibilityLabel: 'Import a spreadsheet',
    icon: FileArrowUpIcon,
    onPress: () => navigation.navigate('AdminImport', { resource: 'venues' }),
  };

  if (venues.length === 0) {
    return (
      <ScrollContent onRefresh={venuesQuery.refetch} className="">
        <EmptyState
          icon={MapPinIcon}
          title="No venues yet"
          message="Every event needs a venue. Add them one by one, or all at once from a spreadsheet."
          action={addAction}
          secondaryAction={{ ...importAction, label: importAction.accessibilityLabel }}
        />
      </ScrollContent>
    );
  }
  return (
    <>
      <SearchField
        label="Search venues"
        className="mx-page mb-1"
        value={query}
        onChangeText={setQuery}
      />
      <VenueList
        venues={results}
        searchQuery={query}
        onVenuePress={editVenue}
        onRefresh={venuesQuery.refetch}
        ListHeaderComponent={<RefreshFailureNotice query={venuesQuery} className="mb-3" />}
        ListEmptyComponent={results.length === 0 ? <NoVenueMatches query={query} /> : null}
      />
      <BottomBar className="flex-row flex-wrap">
        <Button {...importAction} variant="secondary" className="grow" />
        <Button {...addAction} className="grow" />
      </BottomBar>
    </>
  );
}

export function AdminVenuesScreen(): ReactElement {
  const navigation = useNavigation();
  const query = useVenuesQuery();
  useRefetchOnFocus(query.refetch);
  return (
    <Screen>
      <StackHeader
        title="Venues"
        subtitle={query.data?.length ? formatVenueCount(query.data.length) : undefined}
        onBack={navigation.goBack}
      />
      <QueryState
        query={query}
        skeleton={<ListSkeleton variant="rows" />}
        errorTitle="Couldn’t load the venues"
      >
        {(venues) => <VenueDirectory venues={venues} venuesQuery={query} />}
      </QueryState>
    </Screen>
  );
}
