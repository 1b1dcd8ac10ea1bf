import { useNavigation } from '@react-navigation/native';
import { FileArrowUpIcon } from 'phosphor-react-native/src/icons/FileArrowUp';
import { PrinterIcon } from 'phosphor-react-native/src/icons/Printer';
import { UserPlusIcon } from 'phosphor-react-native/src/icons/UserPlus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useUsersQuery, type SchoolUser, type UserFilters } from '@/api/users';
import { Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { IconButton } from '@/components/buttons/IconButton';
import { SearchField } from '@/components/inputs/SearchField';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { PeopleFilters } from '@/components/people/PeopleFilters';
import { PeopleList } from '@/components/people/PeopleList';
import { PersonSheet } from '@/components/people/PersonSheet';
import { SignInSlipsSheet } from '@/components/people/SignInSlipsSheet';

const MAX_SEARCH_LENGTH = 200;

type OpenSheet = { name: 'person'; user: SchoolUser | null } | { name: 'slips' };

export function AdminPeopleScreen(): ReactElement {
  const navigation = useNavigation();
  const [filters, setFilters] = useState<UserFilters>({});
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const query = useUsersQuery({ ...filters, q: filters.q?.trim() || undefined });
  const closeSheet = (): void => setSheet(null);

  const bulkActions = (
    <ButtonRow>
      <Button
        label="Import a list"
        icon={FileArrowUpIcon}
        variant="tinted"
        size="medium"
        onPress={() => navigation.navigate('AdminImport', { resource: 'users' })}
      />
      <Button
        label="Print codes"
        icon={PrinterIcon}
        variant="tinted"
        size="medium"
        onPress={() => setSheet({ name: 'slips' })}
      />
    </ButtonRow>
  );

  return (
    <Screen>
      <StackHeader
        title="People"
        onBack={navigation.goBack}
        actions={
          <IconButton
            icon={UserPlusIcon}
            label="Add a person"
            tone="primary"
            onPress={() => setSheet({ name: 'person', user: null })}
          />
        }
      />
      <View className="px-page pb-2">
        <SearchField
          label="Name or email"
          maxLength={MAX_SEARCH_LENGTH}
          value={filters.q ?? ''}
          onChangeText={(q) => setFilters({ ...filters, q })}
        />
      </View>
      <PeopleList
        query={query}
        searchQuery={filters.q}
        header={
          <>
            <PeopleFilters filters={filters} onChange={setFilters} />
            {!filters.q && bulkActions}
          </>
        }
        onSelect={(user) => setSheet({ name: 'person', user })}
        onClearFilters={() => setFilters({})}
      />
      {sheet?.name === 'person' && <PersonSheet initialUser={sheet.user} onClose={closeSheet} />}
      {sheet?.name === 'slips' && <SignInSlipsSheet onClose={closeSheet} />}
    </Screen>
  );
}
