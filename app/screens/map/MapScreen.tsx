import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import type { ReactElement } from 'react';

import { useCampusPlanQuery } from '@/api/campusPlan';
import { useCurrentUser } from '@/api/currentUser';
import { useVenueScheduleQuery, useVenuesQuery } from '@/api/venues';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryState } from '@/components/feedback/QueryState';
import { PageHeader } from '@/components/layout/PageHeader';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { CampusMap } from '@/components/map/CampusMap';
import { MapSkeleton } from '@/components/map/MapSkeleton';
import { useCampusRegion } from '@/components/map/useCampusRegion';
import { useRefetchOnFocus } from '@/components/navigation/useRefetchOnFocus';

function EmptyMap({ onRefresh }: { onRefresh: () => Promise<unknown> }): ReactElement {
  const navigation = useNavigation();
  const { isAdmin } = useCurrentUser();
  return (
    <ScrollContent onRefresh={onRefresh} className="">
      <EmptyState
        icon={MapTrifoldIcon}
        title="No venues yet"
        message={
          isAdmin
            ? 'Add your rooms, halls and fields so that people can find them.'
            : 'Rooms and halls will appear here once your school adds them.'
        }
        action={
          isAdmin
            ? { label: 'Add venues', onPress: () => navigation.navigate('AdminVenues') }
            : undefined
        }
      />
    </ScrollContent>
  );
}

export function MapScreen({
  route,
}: StaticScreenProps<{ venueId?: string } | undefined>): ReactElement {
  const { school } = useCurrentUser();
  const venuesQuery = useVenuesQuery();
  const campusRegion = useCampusRegion(venuesQuery.data);
  useRefetchOnFocus(venuesQuery.refetch);
  useRefetchOnFocus(useVenueScheduleQuery().refetch);
  useRefetchOnFocus(useCampusPlanQuery().refetch);

  if (venuesQuery.data && campusRegion) {
    return (
      <Screen isEdgeToEdge>
        <CampusMap
          venues={venuesQuery.data}
          campusRegion={campusRegion}
          linkedVenueId={route.params?.venueId}
          isLoadingVenues={venuesQuery.isFetching}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      {(venuesQuery.data || venuesQuery.error) && <PageHeader overline={school.name} title="Map" />}
      <QueryState query={venuesQuery} skeleton={<MapSkeleton />} errorTitle="Couldn’t load the map">
        {() => <EmptyMap onRefresh={venuesQuery.refetch} />}
      </QueryState>
    </Screen>
  );
}
