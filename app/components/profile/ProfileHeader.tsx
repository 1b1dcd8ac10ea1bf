import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useCurrentUser } from '@/api/currentUser';
import { EventCover } from '@/components/event/EventCover';
import { StatusPill } from '@/components/feedback/StatusPill';
import { Avatar } from '@/components/layout/Avatar';
import { Text } from '@/components/text/Text';
import { getRoleLabel } from '@/lib/roleLabels';
import { useTheme } from '@/theme/ThemeProvider';

const COVER_HEIGHT = 104;

export function ProfileHeader(): ReactElement {
  const user = useCurrentUser();
  const { colors } = useTheme();
  return (
    <View className="rounded-card border border-outline bg-surface p-1.5">
      <EventCover
        size="banner"
        eventId={user.id}
        category={{ color: colors.primary, icon: 'graduation' }}
        minHeight={COVER_HEIGHT}
        className="rounded-control"
      >
        <View />
      </EventCover>
      <View className="-mt-11 items-start gap-1 px-2.5 pb-2.5">
        <View className="rounded-full bg-surface p-1">
          <Avatar name={user.name} size="large" />
        </View>
        <Text role="heading" variant="title" className="max-w-full">
          {user.name}
        </Text>
        {user.email ? (
          <Text variant="supporting" tone="secondary" className="max-w-full">
            {user.email}
          </Text>
        ) : null}
        <View className="max-w-full flex-row flex-wrap gap-2 pt-1.5">
          <StatusPill label={getRoleLabel(user)} tone="primary" />
          <StatusPill label={user.school.name} />
        </View>
      </View>
    </View>
  );
}
