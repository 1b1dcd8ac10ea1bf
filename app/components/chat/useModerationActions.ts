import { useMutation } from '@tanstack/react-query';

import type { ChatMessage } from '@/api/chatHistory';
import * as moderation from '@/api/chatModeration';
import { getErrorMessage } from '@/api/errorMessages';
import { useConfirm } from '@/components/feedback/useConfirm';
import { useToast } from '@/components/feedback/useToast';

import { READ_ONLY_MESSAGES } from './chatLabels';

interface Action {
  sendRequest: () => Promise<void>;
  successMessage: string;
  confirmation?: Parameters<ReturnType<typeof useConfirm>>[0];
}

interface ModerationActions {
  isPending: boolean;
  reportMessage: (message: ChatMessage, reason: moderation.ReportReason) => void;
  dismissReport: (report: moderation.MessageReport) => void;
  hideMessage: (message: ChatMessage) => void;
  markAsAnnouncement: (message: ChatMessage) => void;
  muteUser: (channelId: string, user: { id: string; name: string }) => void;
  unmuteUser: (channelId: string, user: { id: string; name: string }) => void;
}

/** Each action asks first where others would notice it, and shows its result in a toast. */
export function useModerationActions(): ModerationActions {
  const confirm = useConfirm();
  const showToast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: (action: Action) => action.sendRequest(),
    onSuccess: (_result, action) => showToast(action.successMessage),
    onError: (error) => showToast(getErrorMessage(error, READ_ONLY_MESSAGES), 'danger'),
  });

  async function runAction(action: Action): Promise<void> {
    if (!action.confirmation || (await confirm(action.confirmation))) mutate(action);
  }

  return {
    isPending,
    reportMessage: (message, reason) =>
      runAction({
        sendRequest: () => moderation.reportMessage(message.id, reason),
        successMessage: 'Reported. Thank you for telling us.',
      }),
    dismissReport: (report) =>
      runAction({
        sendRequest: () => moderation.dismissReport(report.id),
        successMessage: 'Report dismissed',
        confirmation: {
          title: 'Dismiss this report?',
          message: 'The message stays as it is, and every report about it is closed.',
          confirmLabel: 'Dismiss report',
          cancelLabel: 'Keep it open',
        },
      }),
    hideMessage: (message) =>
      runAction({
        sendRequest: () => moderation.hideMessage(message.id),
        successMessage: 'Message hidden',
        confirmation: {
          title: 'Hide this message?',
          message: 'It disappears for everyone except admins. You can’t undo this.',
          confirmLabel: 'Hide message',
          cancelLabel: 'Keep it visible',
          isDestructive: true,
        },
      }),
    markAsAnnouncement: (message) =>
      runAction({
        sendRequest: () => moderation.markAsAnnouncement(message.id),
        successMessage: 'Announcement pinned',
        confirmation: {
          title: 'Announce this message?',
          message: 'It is pinned, and everyone who registered is notified.',
          confirmLabel: 'Pin and notify',
          cancelLabel: 'Not now',
        },
      }),
    muteUser: (channelId, user) =>
      runAction({
        sendRequest: () => moderation.setUserMuted(channelId, user.id, true),
        successMessage: `${user.name} is muted`,
        confirmation: {
          title: `Mute ${user.name}?`,
          message: 'They can still read this chat, but can’t post until staff unmute them.',
          confirmLabel: 'Mute in this chat',
          cancelLabel: 'Don’t mute',
          isDestructive: true,
        },
      }),
    unmuteUser: (channelId, user) =>
      runAction({
        sendRequest: () => moderation.setUserMuted(channelId, user.id, false),
        successMessage: `${user.name} can post again`,
      }),
  };
}
