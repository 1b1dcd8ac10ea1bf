import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { UserFilters } from '@/api/users';
import { Chip } from '@/components/inputs/Chip';
import { ChipRow } from '@/components/inputs/ChipRow';

const ROLE_FILTERS: ({ label: string } & Pick<UserFilters, 'role' | 'isAdmin'>)[] = [
  { label: 'All' },
  { label: 'Students', role: 'student' },
  { label: 'Parents', role: 'parent' },
  { label: 'Staff', role: 'staff' },
  { label: 'Attendees', role: 'attendee' },
  { label: 'Admins', isAdmin: true },
];

const STATE_FILTERS = [
  { label: 'Not signed in', state: 'not_signed_in' },
  { label: 'Signed in', state: 'signed_in' },
  { label: 'Deactivated', state: 'deactivated' },
] as const;

interface PeopleFiltersProps {
  filters: UserFilters;
  onChange: (filters: UserFilters) => void;
}

export function PeopleFilters({ filters, onChange }: PeopleFiltersProps): ReactElement {
  return (
    <View className="-mx-page">
      <ChipRow>
        {ROLE_FILTERS.map(({ label, role, isAdmin }) => (
          <Chip
            key={label}
            label={label}
            isSelected={role === filters.role && isAdmin === filters.isAdmin}
            onPress={() => onChange({ ...filters, role, isAdmin })}
          />
        ))}
      </ChipRow>
      <ChipRow>
        {STATE_FILTERS.map(({ label, state }) => (
          <Chip
            key={state}
            role="checkbox"
            label={label}
            isSelected={state === filters.state}
            onPress={() =>
              onChange({ ...filters, state: state === filters.state ? undefined : state })
            }
          />
        ))}
      </ChipRow>
    </View>
  );
}
