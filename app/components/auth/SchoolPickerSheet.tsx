import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useState, type ReactElement } from 'react';

import { useSchoolsQuery, type SchoolSummary } from '@/api/schools';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { QueryState } from '@/components/feedback/QueryState';
import { RadioRow } from '@/components/inputs/RadioRow';
import { SearchField } from '@/components/inputs/SearchField';
import { ListGroup } from '@/components/layout/ListGroup';
import { Sheet } from '@/components/layout/Sheet';
import { filterBySearchQuery } from '@/lib/search';

const MAX_ROW_COUNT = 30;

interface SchoolChoiceProps {
  selectedSchoolId: string | undefined;
  onSelect: (school: SchoolSummary) => void;
}

interface SchoolPickerSheetProps extends SchoolChoiceProps {
  isOpen: boolean;
  onClose: () => void;
}

function SchoolSearch({
  schools,
  selectedSchoolId,
  onSelect,
}: SchoolChoiceProps & { schools: SchoolSummary[] }): ReactElement {
  const [searchQuery, setSearchQuery] = useState('');
  const matches = filterBySearchQuery(schools, searchQuery, (school) => school.name);
  const hiddenCount = matches.length - MAX_ROW_COUNT;
  return (
    <>
      <SearchField label="Search schools" value={searchQuery} onChangeText={setSearchQuery} />
      {matches.length === 0 ? (
        <EmptyState
          icon={MagnifyingGlassIcon}
          title={schools.length === 0 ? 'No schools yet' : 'No school matches'}
          message="If your school isn’t listed, ask its office whether it uses Belltower."
        />
      ) : (
        <ListGroup footnote={hiddenCount > 0 ? `Search to see ${hiddenCount} more.` : undefined}>
          {matches.slice(0, MAX_ROW_COUNT).map((school) => (
            <RadioRow
              key={school.id}
              title={school.name}
              isChecked={school.id === selectedSchoolId}
              onSelect={() => onSelect(school)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}

export function SchoolPickerSheet({
  isOpen,
  onClose,
  ...choiceProps
}: SchoolPickerSheetProps): ReactElement {
  const schoolsQuery = useSchoolsQuery();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Choose your school">
      <QueryState
        query={schoolsQuery}
        errorTitle="Couldn’t load the schools"
        skeleton={<ListSkeleton variant="rows" rowCount={3} />}
      >
        {(schools) => <SchoolSearch schools={schools} {...choiceProps} />}
      </QueryState>
    </Sheet>
  );
}
