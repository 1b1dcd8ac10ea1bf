import { useNavigation } from '@react-navigation/native';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import type { ReactElement } from 'react';

import { useMessageReportsQuery } from '@/api/chatModeration';
import { IconButton } from '@/components/buttons/IconButton';
import { useRefetchOnFocus } from '@/components/navigation/useRefetchOnFocus';

/** The badge counts the open reports on the loaded pages. */
export function ReportsButton(): ReactElement {
  const navigation = useNavigation();
  const { data: reports = [], refetch } = useMessageReportsQuery();
  useRefetchOnFocus(refetch);
  return (
    <IconButton
      icon={FlagIcon}
      label={reports.length > 0 ? `Reported messages, ${reports.length} open` : 'Reported messages'}
      variant="outlined"
      badgeCount={reports.length}
      onPress={() => navigation.navigate('MessageReports')}
    />
  );
}
