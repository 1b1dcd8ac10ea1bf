import { AlarmIcon } from 'phosphor-react-native/src/icons/Alarm';
import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/inputs/SwitchRow';
import { REMINDER_LEAD_MINUTES } from '@/lib/reminders';

import { useReminderPreference } from './useReminderPreference';

/** A row for a ListGroup. */
export function ReminderToggle(): ReactElement {
  const { isActive, permissionStatus, setActive } = useReminderPreference();
  return (
    <SwitchRow
      icon={AlarmIcon}
      title="Event reminders"
      subtitle={
        permissionStatus === 'blocked'
          ? 'Allow notifications in Settings to get these'
          : `${REMINDER_LEAD_MINUTES} minutes before your events`
      }
      isChecked={isActive}
      onChange={(isChecked) => void setActive(isChecked)}
    />
  );
}
