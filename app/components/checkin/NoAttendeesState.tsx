import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { ReactElement } from 'react';

import type { ButtonProps } from '@/components/buttons/Button';
import { EmptyState } from '@/components/feedback/EmptyState';

interface NoAttendeesStateProps {
  isFiltered: boolean;
  action?: ButtonProps;
}

export function NoAttendeesState({ isFiltered, action }: NoAttendeesStateProps): ReactElement {
  return isFiltered ? (
    <EmptyState
      icon={MagnifyingGlassIcon}
      title="No one matches"
      message="Try part of a name or an email address."
      action={action}
    />
  ) : (
    <EmptyState
      icon={UsersThreeIcon}
      title="No one has registered"
      message="People appear here as they register."
      action={action}
    />
  );
}
