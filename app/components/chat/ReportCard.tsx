import { useNavigation } from '@react-navigation/native';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { MessageReport } from '@/api/chatModeration';
import { useTimeZone } from '@/api/useTimeZone';
import { Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { StatusPill } from '@/components/feedback/StatusPill';
import { Card } from '@/components/layout/Card';
import { Text } from '@/components/text/Text';
import { formatDayAndTime } from '@/lib/schoolTime';
import { useCurrentTime } from '@/lib/useCurrentTime';

import { REPORT_REASON_LABELS } from './chatLabels';
import { useModerationActions } from './useModerationActions';

export function ReportCard({ report }: { report: MessageReport }): ReactElement {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const nowMs = useCurrentTime();
  const { hideMessage, dismissReport, muteUser, isPending } = useModerationActions();
  const { message, reason, isAuthorMuted } = report;
  const { channelId, authorId, authorName } = message;
  const isVisible = message.state === 'visible';
  const buttonProps = { size: 'medium', isDisabled: isPending } as const;
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap gap-2">
        <StatusPill
          label={REPORT_REASON_LABELS[reason]}
          tone={reason === 'safety' ? 'danger' : 'warning'}
          icon={FlagIcon}
        />
        {message.isAuthorStaff && <StatusPill label="About staff" tone="primary" />}
        {!isVisible && <StatusPill label="Hidden" />}
        {isAuthorMuted && <StatusPill label="Muted" />}
      </View>
      <View accessible className="gap-1 rounded-control bg-field p-3">
        <Text variant="label">{authorName ?? 'Hidden message'}</Text>
        <Text>{message.text || 'Only admins can read it.'}</Text>
      </View>
      <Text variant="supporting" tone="secondary">
        {report.eventTitle}
        {'\n'}Reported by {report.reporterName} ·{' '}
        {formatDayAndTime(report.createdAt, timeZone, nowMs)}
      </Text>
      <ButtonRow>
        {isVisible && (
          <Button
            {...buttonProps}
            label="Hide"
            variant="danger"
            onPress={() => hideMessage(message)}
          />
        )}
        <Button
          {...buttonProps}
          label="Dismiss"
          variant="secondary"
          onPress={() => dismissReport(report)}
        />
      </ButtonRow>
      <View className="-my-2 flex-row flex-wrap justify-around">
        {authorId && authorName && !message.isAuthorStaff && !isAuthorMuted && (
          <Button
            {...buttonProps}
            label="Mute author"
            variant="text"
            onPress={() => muteUser(channelId, { id: authorId, name: authorName })}
          />
        )}
        <Button
          label="Open chat"
          variant="text"
          size="medium"
          onPress={() => navigation.navigate('Channel', { channelId })}
        />
      </View>
    </Card>
  );
}
