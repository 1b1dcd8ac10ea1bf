import { useNavigation } from '@react-navigation/native';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import type { ReactElement } from 'react';

import { useUnreadNotificationCount } from '@/api/notifications';
import { IconButton } from '@/components/buttons/IconButton';

export function NotificationBell(): ReactElement {
  const navigation = useNavigation();
  const unreadCount = useUnreadNotificationCount();
  return (
    <IconButton
      icon={BellIcon}
      variant="outlined"
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
