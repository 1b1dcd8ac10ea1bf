import { useNavigation } from '@react-navigation/native';
import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/buttons/IconButton';
import { ListGroup } from '@/components/layout/ListGroup';
import { ListRow } from '@/components/layout/ListRow';
import { hasUnsavedInput, useEditorDraftsStore } from '@/stores/editorDrafts';

import { useConfirmDiscard } from './useConfirmDiscard';

/** Leads back to editor input that is only on this phone. */
export function UnsavedChanges(): ReactElement | null {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const draftsByEventId = useEditorDraftsStore((state) => state.draftsByEventId);
  const drafts = Object.values(draftsByEventId).filter(hasUnsavedInput);
  if (drafts.length === 0) return null;
  return (
    <ListGroup className="mb-3">
      {drafts.map(({ eventId, base, form }) => {
        const title = form.title.trim() || 'Untitled event';
        return (
          <ListRow
            key={eventId}
            icon={NotePencilIcon}
            title={title}
            subtitle="Unsaved changes on this phone"
            action={
              <IconButton
                icon={TrashIcon}
                tone="tertiary"
                label={`Discard changes to ${title}`}
                onPress={() => confirmDiscard(eventId)}
              />
            }
            onPress={() => navigation.navigate('EventEditor', base ? { eventId } : undefined)}
          />
        );
      })}
    </ListGroup>
  );
}
