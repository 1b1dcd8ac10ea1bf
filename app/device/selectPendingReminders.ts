import type { Reminder } from './interfaces/notifications';

/** iOS discards pending notifications beyond this count. */
const MAX_PENDING_REMINDER_COUNT = 64;

export function selectPendingReminders(reminders: readonly Reminder[]): Reminder[] {
  const nowMs = Date.now();
  return reminders
    .filter((reminder) => reminder.fireAt.getTime() > nowMs)
    .sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime())
    .slice(0, MAX_PENDING_REMINDER_COUNT);
}
