import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createEventForm } from '@/api/eventFormMapping';
import { useTimeZone } from '@/api/useTimeZone';
import { Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { Notice } from '@/components/feedback/Notice';
import { getEventErrorMessage } from '@/components/organize/eventErrorMessages';
import { useConfirmDiscard } from '@/components/organize/useConfirmDiscard';
import { findChangedFields } from '@/lib/organize/formChanges';
import { formatFieldList } from '@/lib/organize/steps';

import type { EventEditor } from './useEventEditor';

/** The outcome of the last save, or else a reminder that the input was restored. */
export function EditorNotice({ editor }: { editor: EventEditor }): ReactElement | null {
  const timeZone = useTimeZone();
  const confirmDiscard = useConfirmDiscard();
  const { draft, event, saveState } = editor;

  async function discardChanges(): Promise<void> {
    if (await confirmDiscard(draft.eventId)) editor.setStepName('details');
  }

  if (saveState.status === 'failed') {
    const title = saveState.intent === 'publish' ? 'Not published' : 'Not saved';
    return <Notice tone="danger" title={title} message={getEventErrorMessage(saveState.error)} />;
  }
  const { base } = draft;
  if (saveState.status === 'conflict' && event && base?.version !== event.version) {
    const changedFields = base
      ? findChangedFields(base.form, createEventForm(event, timeZone))
      : [];
    const fieldList = formatFieldList(changedFields);
    return (
      <View className="gap-2">
        <Notice
          tone="warning"
          title="Someone else saved this event"
          message={`${fieldList && `They changed the ${fieldList}. `}You can add your changes to theirs. Where you both changed the same thing, yours is kept.`}
        />
        <ButtonRow>
          <Button
            label="Add my changes"
            size="medium"
            onPress={() => editor.saveOverConflict(saveState.intent)}
          />
          <Button label="Discard mine" size="medium" variant="secondary" onPress={discardChanges} />
        </ButtonRow>
      </View>
    );
  }
  if (!editor.isRestoredInput) return null;
  return (
    <Notice
      message="We kept your unsaved changes from last time."
      action={{ label: 'Discard them', onPress: discardChanges }}
    />
  );
}
