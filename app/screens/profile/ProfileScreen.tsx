import type { ReactElement } from 'react';
import { View } from 'react-native';

import { isStaff, useCurrentUser, useCurrentUserQuery } from '@/api/currentUser';
import { PageHeader } from '@/components/layout/PageHeader';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { NotificationToggles } from '@/components/notifications/NotificationToggles';
import { AdminLinks, StaffLinks } from '@/components/profile/ManagementLinks';
import { PersonalDataSection } from '@/components/profile/PersonalDataSection';
import { ProfileHeader } from '@/components/profile/ProfileHeader';
import { SignOutButton } from '@/components/profile/SignOutButton';
import { ThemePicker } from '@/components/profile/ThemePicker';

export function ProfileScreen(): ReactElement {
  const user = useCurrentUser();
  const { refetch } = useCurrentUserQuery();
  return (
    <Screen>
      <ScrollContent onRefresh={refetch} className="gap-2">
        <PageHeader overline="Your account" title="Profile" />
        <View className="gap-6 px-page">
          <ProfileHeader />
          {isStaff(user) && <StaffLinks />}
          {user.isAdmin && <AdminLinks />}
          <NotificationToggles />
          <ThemePicker />
          <PersonalDataSection />
          <SignOutButton />
        </View>
      </ScrollContent>
    </Screen>
  );
}
