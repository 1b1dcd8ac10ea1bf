import type { ReactElement } from 'react';

import { Sheet } from '@/components/layout/Sheet';

import { PrintoutList } from './PrintoutList';

interface PrintoutSheetProps {
  eventId: string;
  isOpen: boolean;
  onClose: () => void;
}

export function PrintoutSheet({ eventId, isOpen, onClose }: PrintoutSheetProps): ReactElement {
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Print or share"
      subtitle="Each export is recorded in the audit log."
    >
      <PrintoutList eventId={eventId} />
    </Sheet>
  );
}
