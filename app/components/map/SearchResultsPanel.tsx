import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Venue } from '@/api/venues';
import { IconButton } from '@/components/buttons/IconButton';
import { useAnnouncement } from '@/components/feedback/useAnnouncement';
import { Text } from '@/components/text/Text';

import { MapPanel } from './MapPanel';
import { NoVenueMatches } from './NoVenueMatches';
import { formatVenueCount } from './venueLabels';
import { VenueList } from './VenueList';

const PANEL_SIZE = { flex: 1 };
const LIST_STYLE = { paddingTop: 0 };

interface SearchResultsPanelProps {
  query: string;
  results: readonly Venue[];
  onVenuePress: (venue: Venue) => void;
  onClose: () => void;
}

export function SearchResultsPanel({
  query,
  results,
  onVenuePress,
  onClose,
}: SearchResultsPanelProps): ReactElement {
  const countText = formatVenueCount(results.length);
  useAnnouncement(countText);
  return (
    <MapPanel
      label="Search results"
      size={PANEL_SIZE}
      onClose={onClose}
      header={
        <View className="-mt-2 flex-row items-center pl-page pr-2.5">
          <Text role="heading" variant="eyebrow" tone="primary" className="flex-1">
            {countText}
          </Text>
          <IconButton icon={XIcon} label="Close" tone="tertiary" onPress={onClose} />
        </View>
      }
    >
      <VenueList
        venues={results}
        searchQuery={query}
        onVenuePress={onVenuePress}
        contentContainerStyle={LIST_STYLE}
        ListEmptyComponent={results.length === 0 ? <NoVenueMatches query={query} /> : null}
      />
    </MapPanel>
  );
}
