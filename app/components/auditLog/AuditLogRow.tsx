import { ChatCircleSlashIcon } from 'phosphor-react-native/src/icons/ChatCircleSlash';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { FileArrowUpIcon } from 'phosphor-react-native/src/icons/FileArrowUp';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { KeyIcon } from 'phosphor-react-native/src/icons/Key';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { ShieldStarIcon } from 'phosphor-react-native/src/icons/ShieldStar';
import { ToggleRightIcon } from 'phosphor-react-native/src/icons/ToggleRight';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { UserPlusIcon } from 'phosphor-react-native/src/icons/UserPlus';
import { UserSwitchIcon } from 'phosphor-react-native/src/icons/UserSwitch';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { AuditLogEntry } from '@/api/auditLog';
import { useTimeZone } from '@/api/useTimeZone';
import type { IconComponent } from '@/components/icons/Icon';
import { IconTile } from '@/components/layout/IconTile';
import { Text } from '@/components/text/Text';
import { formatTime } from '@/lib/schoolTime';
import { useIsLargeText } from '@/theme/fontScale';
import type { ContainerTone } from '@/theme/tones';

const ACTION_TILES: Record<AuditLogEntry['action'], [IconComponent, ContainerTone]> = {
  attendees_exported: [DownloadSimpleIcon, 'neutral'],
  tickets_exported: [DownloadSimpleIcon, 'neutral'],
  schedule_exported: [DownloadSimpleIcon, 'neutral'],
  personal_data_exported: [DownloadSimpleIcon, 'neutral'],
  user_created: [UserPlusIcon, 'success'],
  user_edited: [UserIcon, 'primary'],
  users_imported: [FileArrowUpIcon, 'success'],
  venues_imported: [FileArrowUpIcon, 'success'],
  role_changed: [UserSwitchIcon, 'primary'],
  admin_granted: [ShieldStarIcon, 'primary'],
  admin_revoked: [ShieldStarIcon, 'warning'],
  user_deactivated: [ProhibitIcon, 'danger'],
  user_reactivated: [UserIcon, 'success'],
  sign_in_codes_issued: [KeyIcon, 'primary'],
  features_changed: [ToggleRightIcon, 'primary'],
  message_hidden: [ChatCircleSlashIcon, 'warning'],
  report_dismissed: [FlagIcon, 'neutral'],
  user_muted: [ChatCircleSlashIcon, 'warning'],
  user_unmuted: [UserIcon, 'neutral'],
  deletion_confirmed: [TrashIcon, 'danger'],
};

export function AuditLogRow({ entry }: { entry: AuditLogEntry }): ReactElement {
  const timeZone = useTimeZone();
  const isLargeText = useIsLargeText();
  // A newer server can send an action that this build does not know.
  const [icon, tone] = ACTION_TILES[entry.action] ?? ACTION_TILES.user_edited;
  return (
    <View accessible className="flex-row items-center gap-3 p-3">
      {!isLargeText && <IconTile icon={icon} tone={tone} />}
      <View className="flex-1 gap-0.5">
        <Text>{entry.description}</Text>
        <Text variant="caption" tone="tertiary">
          {formatTime(entry.createdAt, timeZone)}
        </Text>
      </View>
    </View>
  );
}
