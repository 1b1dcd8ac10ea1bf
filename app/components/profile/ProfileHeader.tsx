import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '@/api/currentUser';
import { CoverPattern } from '@/components/event/CoverPattern';
import { StatusPill } from '@/components/feedback/StatusPill';
import { Avatar } from '@/components/layout/Avatar';
import { Text } from '@/components/text/Text';
import { getRoleLabel } from '@/lib/roleLabels';
import { getCoverGradient } from '@/theme/categoryColors';
import { useTheme } from '@/theme/ThemeProvider';

export function ProfileHeader(): ReactElement {
  const user = useCurrentUser();
  const { start, end } = getCoverGradient(useTheme().colors.primary);
  return (
    <View className="rounded-card border border-outline bg-surface p-1.5">
      <View aria-hidden className="h-24 overflow-hidden rounded-control">
        <LinearGradient
          colors={[start, end]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
        <CoverPattern eventId={user.id} />
      </View>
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
