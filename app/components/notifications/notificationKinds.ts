import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { CalendarXIcon } from 'phosphor-react-native/src/icons/CalendarX';
import { CertificateIcon } from 'phosphor-react-native/src/icons/Certificate';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { MegaphoneIcon } from 'phosphor-react-native/src/icons/Megaphone';
import { TicketIcon } from 'phosphor-react-native/src/icons/Ticket';
import { UserMinusIcon } from 'phosphor-react-native/src/icons/UserMinus';

import { hasFeature, isStaff, type CurrentUser } from '@/api/currentUser';
import type { NotificationKind } from '@/api/notifications';
import type { IconComponent } from '@/components/icons/Icon';
import type { ContainerTone } from '@/theme/tones';

interface KindDescription {
  label: string;
  icon: IconComponent;
  tone: ContainerTone;
  /** Omitted when every user can receive the kind. */
  canReceive?: (user: CurrentUser) => boolean;
}

/** In the order of the toggles. */
export const NOTIFICATION_KINDS: Record<NotificationKind, KindDescription> = {
  promotion: { label: 'Seats from the waitlist', icon: TicketIcon, tone: 'success' },
  announcement: { label: 'Announcements', icon: MegaphoneIcon, tone: 'primary' },
  event_change: { label: 'Time or venue changes', icon: CalendarDotsIcon, tone: 'warning' },
  cancellation: { label: 'Cancelled events', icon: CalendarXIcon, tone: 'danger' },
  certificate: {
    label: 'New certificates',
    icon: CertificateIcon,
    tone: 'success',
    canReceive: (user) => hasFeature(user, 'certificates'),
  },
  message_report: {
    label: 'Reported messages',
    icon: FlagIcon,
    tone: 'warning',
    canReceive: isStaff,
  },
  deletion_request: {
    label: 'Deletion requests',
    icon: UserMinusIcon,
    tone: 'warning',
    canReceive: (user) => user.isAdmin,
  },
};

export function listReceivableKinds(user: CurrentUser): NotificationKind[] {
  const kinds = Object.keys(NOTIFICATION_KINDS) as NotificationKind[];
  return kinds.filter((kind) => NOTIFICATION_KINDS[kind].canReceive?.(user) ?? true);
}
