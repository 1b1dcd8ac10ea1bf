import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { useMemo, useState, type ReactElement } from 'react';

import { useVenuesQuery, type Venue } from '@/api/venues';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { QueryState } from '@/components/feedback/QueryState';
import { Icon } from '@/components/icons/Icon';
import type { FieldProps } from '@/components/inputs/Field';
import { RadioRow } from '@/components/inputs/RadioRow';
import { SearchField } from '@/components/inputs/SearchField';
import { SelectField } from '@/components/inputs/SelectField';
import { ListGroup } from '@/components/layout/ListGroup';
import { Sheet } from '@/components/layout/Sheet';
import { createVenueSearch, formatVenueLocation } from '@/lib/venueSearch';

const MAX_LISTED_VENUE_COUNT = 30;

interface VenueFieldProps extends FieldProps {
  value: string | null;
  onChange: (venueId: string | null) => void;
  /** Makes "no venue" a choice, with this name. */
  emptyLabel?: string;
}

interface VenueChoicesProps extends Pick<VenueFieldProps, 'value' | 'onChange' | 'emptyLabel'> {
  venues: Venue[];
}

function VenueChoices({ venues, value, emptyLabel, onChange }: VenueChoicesProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const searchVenues = useMemo(() => createVenueSearch(venues), [venues]);
  const matches = searchVenues(searchText);
  const unlistedCount = matches.length - MAX_LISTED_VENUE_COUNT;

  if (venues.length === 0) {
    return (
      <EmptyState
        icon={MapPinIcon}
        title="No venues yet"
        message="A school admin adds them under Profile."
      />
    );
  }
  return (
    <>
      <SearchField label="Search venues" value={searchText} onChangeText={setSearchText} />
      <ListGroup footnote={unlistedCount > 0 ? `Search to find ${unlistedCount} more.` : undefined}>
        {emptyLabel && !searchText ? (
          <RadioRow title={emptyLabel} isChecked={value === null} onSelect={() => onChange(null)} />
        ) : null}
        {matches.slice(0, MAX_LISTED_VENUE_COUNT).map((venue) => (
          <RadioRow
            key={venue.id}
            title={venue.name}
            subtitle={formatVenueLocation(venue)}
            isChecked={venue.id === value}
            onSelect={() => onChange(venue.id)}
          />
        ))}
      </ListGroup>
      {matches.length === 0 && (
        <EmptyState
          icon={MagnifyingGlassIcon}
          title="No matching venues"
          message="Try a room, a building or a floor."
        />
      )}
    </>
  );
}

export function VenueField({
  value,
  onChange,
  emptyLabel,
  ...fieldProps
}: VenueFieldProps): ReactElement {
  const query = useVenuesQuery();
  const [isOpen, setIsOpen] = useState(false);
  const venue = query.data?.find(({ id }) => id === value);

  function selectVenue(venueId: string | null): void {
    setIsOpen(false);
    onChange(venueId);
  }

  return (
    <>
      <SelectField
        hint={venue && formatVenueLocation(venue)}
        {...fieldProps}
        valueText={value === null ? emptyLabel : venue?.name}
        placeholder="Choose a venue"
        leading={<Icon icon={MapPinIcon} tone="primary" />}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Choose a venue">
        <QueryState query={query} skeleton={<ListSkeleton variant="rows" rowCount={4} />}>
          {(venues) => (
            <VenueChoices
              venues={venues}
              value={value}
              emptyLabel={emptyLabel}
              onChange={selectVenue}
            />
          )}
        </QueryState>
      </Sheet>
    </>
  );
}
