import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { SchoolUser } from '@/api/users';
import { Avatar } from '@/components/layout/Avatar';
import { ListRow } from '@/components/layout/ListRow';
import { Text } from '@/components/text/Text';
import { getRoleLabel } from '@/lib/roleLabels';
import { useIsLargeText } from '@/theme/fontScale';

import { AccountStatePill } from './AccountStatePill';

interface PersonRowProps {
  user: SchoolUser;
  onPress: () => void;
}

export function PersonRow({ user, onPress }: PersonRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <ListRow
      title={user.name}
      subtitle={user.email ?? undefined}
      leading={!isLargeText && <Avatar name={user.name} />}
      onPress={onPress}
    >
      <View className="mt-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Text variant="supporting" weight="semibold" tone={user.isAdmin ? 'primary' : 'secondary'}>
          {getRoleLabel(user)}
        </Text>
        {user.state !== 'signed_in' && <AccountStatePill user={user} />}
      </View>
    </ListRow>
  );
}
