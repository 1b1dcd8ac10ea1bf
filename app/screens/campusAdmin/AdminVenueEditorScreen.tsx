import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useVenuesQuery } from '@/api/venues';
import { PendingScreen } from '@/components/campusAdmin/PendingScreen';
import { VenueForm } from '@/components/campusAdmin/VenueForm';

export function AdminVenueEditorScreen({
  route,
}: StaticScreenProps<{ venueId?: string }>): ReactElement {
  const venueId = route.params.venueId;
  const query = useVenuesQuery();
  const venue = query.data?.find(({ id }) => id === venueId);
  if (!query.data || (venueId && !venue)) return <PendingScreen title="Venue" query={query} />;
  return <VenueForm venue={venue} venues={query.data} />;
}
