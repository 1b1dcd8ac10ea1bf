import type { ReactElement } from 'react';

import type { RegistrationStatus, StatusCounts } from '@/components/checkin/attendance';
import { describeStatus } from '@/components/checkin/AttendeeStatusPill';
import { Chip } from '@/components/inputs/Chip';
import { ChipRow } from '@/components/inputs/ChipRow';

const STATUSES = ['checked_in', 'registered', 'no_show', 'waitlisted', 'cancelled'] as const;

interface StatusFiltersProps {
  counts: StatusCounts;
  value: RegistrationStatus | null;
  onChange: (status: RegistrationStatus | null) => void;
}

export function StatusFilters({ counts, value, onChange }: StatusFiltersProps): ReactElement {
  const totalCount = STATUSES.reduce((sum, status) => sum + counts[status], 0);
  const shownStatuses = STATUSES.filter(
    (status) => counts[status] > 0 || status === 'checked_in' || status === value,
  );
  return (
    <ChipRow className="-mx-page">
      <Chip
        label="All"
        count={totalCount}
        isSelected={value === null}
        onPress={() => onChange(null)}
      />
      {shownStatuses.map((status) => (
        <Chip
          key={status}
          label={describeStatus(status)}
          count={counts[status]}
          isSelected={value === status}
          onPress={() => onChange(status)}
        />
      ))}
    </ChipRow>
  );
}
