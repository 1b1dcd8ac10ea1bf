import { AlarmIcon } from 'phosphor-react-native/src/icons/Alarm';
import type { ReactElement } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { useReminderPreference } from '@/components/notifications/useReminderPreference';
import { REMINDER_LEAD_MINUTES } from '@/lib/reminders';

/** Explains the system's permission prompt before it appears, until the user has answered it. */
export function ReminderPrompt({ isWaitlisted }: { isWaitlisted: boolean }): ReactElement | null {
  const { permissionStatus, setActive } = useReminderPreference();
  if (permissionStatus !== 'undetermined') return null;
  return (
    <Notice
      icon={AlarmIcon}
      isAnnounced={false}
      message={
        isWaitlisted
          ? 'Get a notification when a seat opens for you.'
          : `Get a reminder ${REMINDER_LEAD_MINUTES} minutes before it starts, and hear of any changes.`
      }
      action={{ label: 'Turn on notifications', onPress: () => void setActive(true) }}
    />
  );
}
