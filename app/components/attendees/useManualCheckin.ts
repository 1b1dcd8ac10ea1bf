import type { Attendee } from '@/components/checkin/attendance';
import { SAVE_FAILED_MESSAGE } from '@/components/checkin/checkinText';
import { useScanRecorder } from '@/components/checkin/useScanRecorder';
import { useToast } from '@/components/feedback/useToast';
import { useDeviceServices } from '@/device';

export interface ManualCheckin {
  checkIn: (attendee: Attendee) => void;
  undoCheckin: (attendee: Attendee) => void;
}

/** Both actions go through the scan queue, so they work offline and after the event. */
export function useManualCheckin(eventId: string): ManualCheckin {
  const recordScan = useScanRecorder(eventId);
  const showToast = useToast();
  const { playHaptic } = useDeviceServices();

  function recordCorrection(attendee: Attendee, isUndo: boolean): void {
    recordScan(attendee, { isUndo, isCorrection: true }).then(
      (scan) => {
        if (!scan) return;
        playHaptic(isUndo ? 'selection' : 'success');
        showToast(
          isUndo ? `Check-in undone for ${attendee.name}` : `${attendee.name} is checked in`,
        );
      },
      () => showToast(SAVE_FAILED_MESSAGE, 'danger'),
    );
  }

  return {
    checkIn: (attendee) => recordCorrection(attendee, false),
    undoCheckin: (attendee) => recordCorrection(attendee, true),
  };
}
