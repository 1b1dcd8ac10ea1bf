import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useIsUploadingCover } from '@/api/eventEditing';
import { Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { useIsLargeText } from '@/theme/fontScale';

import type { SaveIntent } from './useEditorSave';
import type { EventEditor } from './useEventEditor';

export function EditorFooter({ editor }: { editor: EventEditor }): ReactElement {
  const isLargeText = useIsLargeText();
  const { draft, event, saveState, submitForm, openNextStep } = editor;
  const isUploadingCover = useIsUploadingCover();
  const isPublished = event?.status === 'published';
  const isLastStep = draft.stepName === 'review';
  const pendingIntent = saveState.status === 'saving' ? saveState.intent : null;
  const saveLabel = isPublished ? 'Save changes' : 'Save draft';

  function submitEvent(intent: SaveIntent): void {
    Keyboard.dismiss();
    submitForm(intent);
  }

  return (
    <ButtonRow>
      <Button
        label={isLargeText ? 'Save' : saveLabel}
        accessibilityLabel={saveLabel}
        variant={isPublished && isLastStep ? 'primary' : 'secondary'}
        isLoading={pendingIntent === 'save'}
        isDisabled={pendingIntent === 'publish' || isUploadingCover}
        onPress={() => submitEvent('save')}
      />
      {!isLastStep && (
        <Button label="Next" isDisabled={pendingIntent !== null} onPress={openNextStep} />
      )}
      {isLastStep && !isPublished && (
        <Button
          label="Publish"
          isLoading={pendingIntent === 'publish'}
          isDisabled={pendingIntent === 'save' || isUploadingCover}
          onPress={() => submitEvent('publish')}
        />
      )}
    </ButtonRow>
  );
}
