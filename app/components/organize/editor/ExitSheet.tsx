import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { FloppyDiskIcon } from 'phosphor-react-native/src/icons/FloppyDisk';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactElement } from 'react';

import { useIsUploadingCover } from '@/api/eventEditing';
import { ActionSheet, type SheetAction } from '@/components/layout/ActionSheet';
import { deleteEditorDraft } from '@/stores/editorDrafts';

import type { EventEditor } from './useEventEditor';

interface ExitSheetProps {
  editor: EventEditor;
  isOpen: boolean;
  onClose: () => void;
  onExit: () => void;
}

export function ExitSheet({ editor, onExit, ...sheetProps }: ExitSheetProps): ReactElement {
  const isUploadingCover = useIsUploadingCover();
  const actions: SheetAction[] = [
    {
      label: 'Save and close',
      description:
        editor.event?.status === 'published'
          ? 'Everyone sees the changes'
          : 'Only staff see a draft',
      icon: FloppyDiskIcon,
      isDisabled: isUploadingCover || editor.saveState.status === 'saving',
      onPress: () => editor.submitForm('save'),
    },
    {
      label: 'Finish later',
      description: 'The changes stay on this phone',
      icon: DeviceMobileIcon,
      onPress: onExit,
    },
    {
      label: 'Discard changes',
      icon: TrashIcon,
      isDestructive: true,
      onPress: () => {
        deleteEditorDraft(editor.draft.eventId);
        onExit();
      },
    },
  ];
  return <ActionSheet {...sheetProps} title="You have unsaved changes" actions={actions} />;
}
