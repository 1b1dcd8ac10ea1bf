import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { FileCsvIcon } from 'phosphor-react-native/src/icons/FileCsv';
import { PrinterIcon } from 'phosphor-react-native/src/icons/Printer';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errorMessages';
import { useShareFileMutation } from '@/api/files';
import { syncScanQueue } from '@/api/scanSync';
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
  const shareFile = useShareFileMutation();
  const [isOpen, setIsOpen] = useState(false);
  const [isPrintoutSheetOpen, setIsPrintoutSheetOpen] = useState(false);
  const [isExporting, setIsExporting] = useState(false);

  function exportCsv(): void {
    const file = {
      path: `/events/${event.id}/attendees.csv${statusFilter ? `?status=${statusFilter}` : ''}`,
      fileName: `${event.title} attendees.csv`,
      mimeType: 'text/csv',
    };
    setIsExporting(true);
    // The file should include this phone's queued check-ins.
    syncScanQueue()
      .then(() => shareFile.mutateAsync(file))
      .catch((error) => showToast(getErrorMessage(error), 'danger'))
      .finally(() => setIsExporting(false));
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
