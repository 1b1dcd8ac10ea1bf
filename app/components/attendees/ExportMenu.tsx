import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { FileCsvIcon } from 'phosphor-react-native/src/icons/FileCsv';
import { PrinterIcon } from 'phosphor-react-native/src/icons/Printer';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useShareCsvMutation } from '@/api/attendees';
import { getErrorMessage } from '@/api/errorMessages';
import { IconButton } from '@/components/buttons/IconButton';
import type { RegistrationStatus, RosterEvent } from '@/components/checkin/attendance';
import { describeStatus } from '@/components/checkin/AttendeeStatusPill';
import { Spinner } from '@/components/feedback/Spinner';
import { useToast } from '@/components/feedback/useToast';
import { ActionSheet, type SheetAction } from '@/components/layout/ActionSheet';
import { PrintoutSheet } from '@/components/printouts/PrintoutSheet';

interface ExportMenuProps {
  event: RosterEvent;
  statusFilter: RegistrationStatus | null;
}

export function ExportMenu({ event, statusFilter }: ExportMenuProps): ReactElement {
  const showToast = useToast();
  const { mutate: shareCsv, isPending: isExporting } = useShareCsvMutation(event);
  const [isOpen, setIsOpen] = useState(false);
  const [isPrintoutSheetOpen, setIsPrintoutSheetOpen] = useState(false);

  function exportCsv(): void {
    shareCsv(statusFilter, { onError: (error) => showToast(getErrorMessage(error), 'danger') });
  }

  const actions: SheetAction[] = [
    {
      label: 'Export CSV',
      description: statusFilter
        ? `Only “${describeStatus(statusFilter)}”`
        : 'Everyone, with their status',
      icon: FileCsvIcon,
      onPress: exportCsv,
    },
    {
      label: 'Print',
      description: 'Attendee list, tickets and schedules',
      icon: PrinterIcon,
      onPress: () => setIsPrintoutSheetOpen(true),
    },
  ];

  return (
    <>
      {isExporting ? (
        <View className="h-11 w-11 items-center justify-center">
          <Spinner label="Preparing the file" />
        </View>
      ) : (
        <IconButton icon={ExportIcon} label="Export and print" onPress={() => setIsOpen(true)} />
      )}
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Export and print"
        subtitle="These files contain names. Each export is logged."
        actions={actions}
      />
      <PrintoutSheet
        eventId={event.id}
        isOpen={isPrintoutSheetOpen}
        onClose={() => setIsPrintoutSheetOpen(false)}
      />
    </>
  );
}
