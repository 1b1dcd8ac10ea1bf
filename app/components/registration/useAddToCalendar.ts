import { useTimeZone } from '@/api/useTimeZone';
import { useToast } from '@/components/feedback/useToast';
import { useDeviceServices } from '@/device';
import { buildCalendarEvent, type Attendance } from '@/lib/registrationSchedule';

export function useAddToCalendar(): (attendance: Attendance) => void {
  const { calendar } = useDeviceServices();
  const timeZone = useTimeZone();
  const showToast = useToast();
  return (attendance) =>
    void calendar
      .openEventDialog(buildCalendarEvent(attendance, timeZone))
      .catch(() => showToast('Couldn’t open your calendar.', 'danger'));
}
