import { useNavigation } from '@react-navigation/native';
import { GraduationCapIcon } from 'phosphor-react-native/src/icons/GraduationCap';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useSchoolSignInMutation } from '@/api/auth';
import type { SchoolSummary } from '@/api/schools';
import { SchoolPickerSheet } from '@/components/auth/SchoolPickerSheet';
import { SignInErrorNotice } from '@/components/auth/SignInErrorNotice';
import { SignInHero } from '@/components/auth/SignInHero';
import { useSelectedSchool } from '@/components/auth/useSelectedSchool';
import { Button } from '@/components/buttons/Button';
import { Notice } from '@/components/feedback/Notice';
import { Icon } from '@/components/icons/Icon';
import { SelectField } from '@/components/inputs/SelectField';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { useAuthStore } from '@/stores/auth';
import { setSelectedSchool } from '@/stores/selectedSchool';

export function SignInScreen(): ReactElement {
  const navigation = useNavigation();
  const wasSessionRevoked = useAuthStore((state) => state.wasSessionRevoked);
  const school = useSelectedSchool();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const signIn = useSchoolSignInMutation();

  function selectSchool(nextSchool: SchoolSummary): void {
    setSelectedSchool(nextSchool);
    setIsPickerOpen(false);
    signIn.reset();
  }

  return (
    <Screen isEdgeToEdge>
      <ScrollContent className="gap-6">
        <SignInHero />
        <View className="w-full max-w-lg gap-3 self-center px-page">
          {wasSessionRevoked && signIn.isIdle && (
            <Notice message="You’ve been signed out. Sign in again to continue." />
          )}
          {signIn.error && <SignInErrorNotice error={signIn.error} />}
          <SelectField
            label="School"
            placeholder="Choose your school"
            valueText={school?.name}
            leading={<Icon icon={GraduationCapIcon} tone="primary" />}
            isDisabled={signIn.isPending}
            onPress={() => setIsPickerOpen(true)}
          />
          <View className="gap-1">
            <Button
              label="Sign in with school account"
              isLoading={signIn.isPending}
              onPress={() => (school ? signIn.mutate(school.id) : setIsPickerOpen(true))}
            />
            <Button
              label="I have a sign-in code"
              variant="text"
              onPress={() => navigation.navigate('SignInCode')}
            />
          </View>
        </View>
      </ScrollContent>
      <SchoolPickerSheet
        isOpen={isPickerOpen}
        selectedSchoolId={school?.id}
        onSelect={selectSchool}
        onClose={() => setIsPickerOpen(false)}
      />
    </Screen>
  );
}
