import { useState, type ReactElement } from 'react';

import { useWalkInCandidatesQuery, useWalkInMutation, type WalkInCandidate } from '@/api/attendees';
import { getErrorMessage } from '@/api/errorMessages';
import { Button } from '@/components/buttons/Button';
import { AttendeeStatusPill } from '@/components/checkin/AttendeeStatusPill';
import { NoAttendeesState } from '@/components/checkin/NoAttendeesState';
import { PersonRow } from '@/components/checkin/PersonRow';
import { Notice } from '@/components/feedback/Notice';
import { Spinner } from '@/components/feedback/Spinner';
import { useToast } from '@/components/feedback/useToast';
import { SearchField } from '@/components/inputs/SearchField';
import { ListGroup } from '@/components/layout/ListGroup';
import { Sheet } from '@/components/layout/Sheet';
import { useDeviceServices } from '@/device';
import { joinDetails } from '@/lib/joinDetails';
import { ROLE_LABELS } from '@/lib/roleLabels';

import { WALK_IN_ERROR_MESSAGES } from './walkInErrors';

const MAX_SEARCH_LENGTH = 200;

interface WalkInSheetProps {
  eventId: string;
  initialQuery: string;
  isOpen: boolean;
  onClose: () => void;
}

function WalkInSearch({ eventId, initialQuery, onClose }: WalkInSheetProps): ReactElement {
  const showToast = useToast();
  const { playHaptic } = useDeviceServices();
  const [searchQuery, setSearchQuery] = useState(initialQuery);
  const { data: page, error, refetch } = useWalkInCandidatesQuery(eventId, searchQuery.trim());
  const mutation = useWalkInMutation(eventId);

  function addWalkIn({ id, name }: WalkInCandidate): void {
    mutation.mutate(id, {
      onSuccess: () => {
        playHaptic('success');
        showToast(`${name} is checked in`);
        onClose();
      },
      onError: (cause) => showToast(getErrorMessage(cause, WALK_IN_ERROR_MESSAGES), 'danger'),
    });
  }

  function renderCandidate(candidate: WalkInCandidate): ReactElement {
    const identity = joinDetails(ROLE_LABELS[candidate.role], candidate.email?.split('@')[0]);
    const isCheckedIn = candidate.registrationStatus === 'checked_in';
    const actionLabel = candidate.registrationStatus === 'registered' ? 'Check in' : 'Add';
    return (
      <PersonRow
        key={candidate.id}
        title={candidate.name}
        subtitle={identity}
        detail={isCheckedIn && <AttendeeStatusPill status="checked_in" />}
        action={
          !isCheckedIn && (
            <Button
              label={actionLabel}
              accessibilityLabel={`${actionLabel} ${candidate.name}, ${identity}`}
              variant="tinted"
              size="small"
              isLoading={mutation.isPending && mutation.variables === candidate.id}
              isDisabled={mutation.isPending}
              onPress={() => addWalkIn(candidate)}
            />
          )
        }
      />
    );
  }

  return (
    <>
      <SearchField
        label="Search the school"
        maxLength={MAX_SEARCH_LENGTH}
        value={searchQuery}
        onChangeText={setSearchQuery}
      />
      {error && (
        <Notice
          tone="danger"
          message={getErrorMessage(error, WALK_IN_ERROR_MESSAGES)}
          action={{ label: 'Try again', onPress: () => void refetch() }}
        />
      )}
      {!page && !error && <Spinner label="Loading people" />}
      {page?.items.length === 0 && <NoAttendeesState isFiltered />}
      {page && (
        <ListGroup footnote={page.nextCursor ? 'Type more of the name to see others.' : undefined}>
          {page.items.map(renderCandidate)}
        </ListGroup>
      )}
    </>
  );
}

export function WalkInSheet(props: WalkInSheetProps): ReactElement {
  return (
    <Sheet
      isOpen={props.isOpen}
      onClose={props.onClose}
      title="Add walk-in"
      subtitle="They get a seat and are checked in."
    >
      <WalkInSearch {...props} />
    </Sheet>
  );
}
