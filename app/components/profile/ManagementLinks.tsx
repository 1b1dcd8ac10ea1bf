import { useNavigation } from '@react-navigation/native';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { TagIcon } from 'phosphor-react-native/src/icons/Tag';
import { ToggleRightIcon } from 'phosphor-react-native/src/icons/ToggleRight';
import { UserMinusIcon } from 'phosphor-react-native/src/icons/UserMinus';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { ReactElement } from 'react';

import { hasFeature, useCurrentUser } from '@/api/currentUser';
import { useDeletionRequestsQuery } from '@/api/deletionRequests';
import { StatusPill } from '@/components/feedback/StatusPill';
import { ListGroup } from '@/components/layout/ListGroup';
import { ListRow } from '@/components/layout/ListRow';
import { useRefetchOnFocus } from '@/components/navigation/useRefetchOnFocus';

const ADMIN_LINKS = [
  { route: 'AdminPeople', title: 'People', icon: UsersThreeIcon },
  { route: 'AdminVenues', title: 'Venues', icon: MapPinIcon },
  { route: 'AdminCategories', title: 'Categories', icon: TagIcon },
  { route: 'AdminCampusPlan', title: 'Campus plan', icon: MapTrifoldIcon, feature: 'map' },
  { route: 'AdminFeatures', title: 'Features', icon: ToggleRightIcon },
  { route: 'AuditLog', title: 'Audit log', icon: ClipboardTextIcon },
] as const;

export function StaffLinks(): ReactElement {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { data: requests = [], hasNextPage, refetch } = useDeletionRequestsQuery();
  useRefetchOnFocus(refetch);
  const waitingPill = requests.length > 0 && (
    <StatusPill
      label={`${requests.length}${hasNextPage ? '+' : ''} waiting`}
      tone={requests.some(({ status }) => status === 'overdue') ? 'danger' : 'warning'}
    />
  );
  return (
    <ListGroup title="Staff">
      {hasFeature(user, 'chat') && (
        <ListRow
          icon={FlagIcon}
          title="Reported messages"
          onPress={() => navigation.navigate('MessageReports')}
        />
      )}
      <ListRow
        icon={UserMinusIcon}
        title="Deletion requests"
        detail={waitingPill}
        onPress={() => navigation.navigate('DeletionRequests')}
      />
    </ListGroup>
  );
}

export function AdminLinks(): ReactElement {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const links = ADMIN_LINKS.filter(
    (link) => !('feature' in link) || hasFeature(user, link.feature),
  );
  return (
    <ListGroup title="School admin">
      {links.map(({ route, title, icon }) => (
        <ListRow key={route} icon={icon} title={title} onPress={() => navigation.navigate(route)} />
      ))}
    </ListGroup>
  );
}
