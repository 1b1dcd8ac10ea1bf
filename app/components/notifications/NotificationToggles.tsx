import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useCurrentUser } from '@/api/currentUser';
import { getErrorMessage } from '@/api/errorMessages';
import { useSetMutedKindsMutation, type NotificationKind } from '@/api/notifications';
import { useToast } from '@/components/feedback/useToast';
import { SwitchRow } from '@/components/inputs/SwitchRow';
import { ListGroup } from '@/components/layout/ListGroup';

import { listReceivableKinds, NOTIFICATION_KINDS } from './notificationKinds';
import { NotificationPermissionNotice } from './NotificationPermissionNotice';
import { ReminderToggle } from './ReminderToggle';

export function NotificationToggles(): ReactElement {
  const user = useCurrentUser();
  const showToast = useToast();
  const { mutate: setMutedKinds, isPending, variables } = useSetMutedKindsMutation();
  const mutedKinds = isPending ? variables : user.mutedNotificationKinds;

  function toggleKind(kind: NotificationKind, isEnabled: boolean): void {
    const otherKinds = mutedKinds.filter((mutedKind) => mutedKind !== kind);
    setMutedKinds(isEnabled ? otherKinds : [...otherKinds, kind], {
      onError: (error) => showToast(`Not saved. ${getErrorMessage(error)}`, 'danger'),
    });
  }

  return (
    <View className="gap-3">
      <NotificationPermissionNotice />
      <ListGroup
        title="Notifications"
        footnote="Updates that you turn off still appear under the bell."
      >
        <ReminderToggle />
        {listReceivableKinds(user).map((kind) => (
          <SwitchRow
            key={kind}
            title={NOTIFICATION_KINDS[kind].label}
            icon={NOTIFICATION_KINDS[kind].icon}
            isChecked={!mutedKinds.includes(kind)}
            onChange={(isEnabled) => toggleKind(kind, isEnabled)}
          />
        ))}
      </ListGroup>
    </View>
  );
}
