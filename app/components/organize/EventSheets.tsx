import { CalendarXIcon } from 'phosphor-react-native/src/icons/CalendarX';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { PrinterIcon } from 'phosphor-react-native/src/icons/Printer';
import { RepeatIcon } from 'phosphor-react-native/src/icons/Repeat';
import { ScanIcon } from 'phosphor-react-native/src/icons/Scan';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactElement } from 'react';

import type { EventSummary } from '@/api/events';
import { ActionSheet, type SheetAction } from '@/components/layout/ActionSheet';
import { PrintoutSheet } from '@/components/printouts/PrintoutSheet';

import { CancelEventSheet } from './CancelEventSheet';
import { DuplicateSheet } from './DuplicateSheet';
import { SeriesSheet } from './SeriesSheet';
import { useEventActions } from './useEventActions';

export type EventSheetName = 'menu' | 'duplicate' | 'series' | 'print' | 'cancel';

interface EventSheetsProps {
  event: EventSummary;
  sheetName: EventSheetName | null;
  onOpenSheet: (sheetName: EventSheetName | null) => void;
}

/** An event's menu, and the sheets that it leads to. */
export function EventSheets({ event, sheetName, onOpenSheet }: EventSheetsProps): ReactElement {
  const { openEditor, openScanner, deleteDraft } = useEventActions(event);
  const { status } = event;
  const closeSheet = (): void => onOpenSheet(null);

  const actions: (SheetAction | false)[] = [
    (status === 'draft' || status === 'published') && {
      label: 'Edit',
      icon: PencilSimpleIcon,
      onPress: openEditor,
    },
    status === 'published' && { label: 'Check in', icon: ScanIcon, onPress: openScanner },
    (status === 'published' || status === 'completed') && {
      label: 'Print or share',
      description: 'Attendee list, tickets and host schedules',
      icon: PrinterIcon,
      onPress: () => onOpenSheet('print'),
    },
    { label: 'Duplicate', icon: CopyIcon, onPress: () => onOpenSheet('duplicate') },
    event.startAt !== null && {
      label: 'Repeat weekly',
      icon: RepeatIcon,
      onPress: () => onOpenSheet('series'),
    },
    status === 'published' && {
      label: 'Cancel event',
      icon: CalendarXIcon,
      isDestructive: true,
      onPress: () => onOpenSheet('cancel'),
    },
    status === 'draft' && {
      label: 'Delete draft',
      icon: TrashIcon,
      isDestructive: true,
      onPress: deleteDraft,
    },
  ];
  return (
    <>
      <ActionSheet
        isOpen={sheetName === 'menu'}
        title={event.title}
        actions={actions.filter((action) => action !== false)}
        onClose={closeSheet}
      />
      {sheetName === 'duplicate' && <DuplicateSheet event={event} onClose={closeSheet} />}
      {sheetName === 'series' && event.startAt && (
        <SeriesSheet event={event} startAt={event.startAt} onClose={closeSheet} />
      )}
      <PrintoutSheet eventId={event.id} isOpen={sheetName === 'print'} onClose={closeSheet} />
      {sheetName === 'cancel' && <CancelEventSheet event={event} onClose={closeSheet} />}
    </>
  );
}
