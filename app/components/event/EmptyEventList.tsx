import { useNavigation } from '@react-navigation/native';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import type { ReactElement } from 'react';

import { isStaff, useCurrentUser } from '@/api/currentUser';
import { EmptyState } from '@/components/feedback/EmptyState';

interface EmptyEventListProps {
  isFiltered: boolean;
  onClearFilters: () => void;
}

export function EmptyEventList({ isFiltered, onClearFilters }: EmptyEventListProps): ReactElement {
  const navigation = useNavigation();
  const user = useCurrentUser();
  if (isFiltered) {
    return (
      <EmptyState
        icon={MagnifyingGlassIcon}
        title="No matching events"
        message="Try another date, category or search."
        action={{ label: 'Clear filters', variant: 'tinted', onPress: onClearFilters }}
      />
    );
  }
  return (
    <EmptyState
      icon={CalendarDotsIcon}
      title="No upcoming events"
      message="Events appear here as soon as your school publishes them."
      action={
        isStaff(user)
          ? { label: 'Create an event', onPress: () => navigation.navigate('EventEditor') }
          : undefined
      }
    />
  );
}
