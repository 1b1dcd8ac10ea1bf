import { useNavigation } from '@react-navigation/native';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { useState, type ReactElement } from 'react';

import { useEventQuery } from '@/api/events';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryState } from '@/components/feedback/QueryState';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { StackHeader } from '@/components/layout/StackHeader';
import { EditorWizard } from '@/components/organize/editor/EditorWizard';
import { useDeviceServices } from '@/device';
import { findNewEventDraft, useAreEditorDraftsRestored } from '@/stores/editorDrafts';

interface EventEditorScreenProps {
  route: { params?: { eventId?: string } };
}

function NewEventEditor(): ReactElement {
  const { createUuid } = useDeviceServices();
  const [eventId] = useState(() => findNewEventDraft()?.eventId ?? createUuid());
  return <EditorWizard eventId={eventId} />;
}

function ExistingEventEditor({ eventId }: { eventId: string }): ReactElement {
  const navigation = useNavigation();
  const query = useEventQuery(eventId);
  const status = query.data?.status;
  if (status === 'draft' || status === 'published') {
    return <EditorWizard eventId={eventId} loadedEvent={query.data} />;
  }
  return (
    <Screen>
      <StackHeader title="Edit event" onBack={navigation.goBack} />
      <QueryState query={query} errorTitle="Couldn’t load this event">
        {() => (
          <ScrollContent>
            <EmptyState
              icon={LockSimpleIcon}
              tone="neutral"
              title={status === 'cancelled' ? 'This event was cancelled' : 'This event has ended'}
              message="It can no longer be changed. To run it again, duplicate it from Organize."
              action={{ label: 'Go back', onPress: navigation.goBack }}
            />
          </ScrollContent>
        )}
      </QueryState>
    </Screen>
  );
}

export function EventEditorScreen({ route }: EventEditorScreenProps): ReactElement | null {
  const areDraftsRestored = useAreEditorDraftsRestored();
  const eventId = route.params?.eventId;
  if (!areDraftsRestored) return null;
  return eventId ? <ExistingEventEditor key={eventId} eventId={eventId} /> : <NewEventEditor />;
}
