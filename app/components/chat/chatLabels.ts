import type { ReportReason } from '@/api/chatModeration';
import type { Schemas } from '@/api/types';

export type ReadOnlyReason = Schemas['ReadOnlyReason'];

export const READ_ONLY_MESSAGES: Record<ReadOnlyReason, string> = {
  not_registered: 'Register for this event to join the chat.',
  waitlisted: 'You’re on the waitlist. You can post once you have a seat.',
  muted: 'Staff have muted you in this chat. You can still read it.',
  event_cancelled: 'This event was cancelled, so its chat is read-only.',
  event_not_published: 'The chat opens when this event is published.',
  feature_disabled: 'Your school has turned chat off. Announcements still appear here.',
};

/** By the error code of a refused message. */
export const REFUSAL_MESSAGES: Record<string, string> = {
  ...READ_ONLY_MESSAGES,
  rate_limited: 'Too many messages. Wait a minute.',
  not_found: 'This chat is no longer available.',
};

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  bullying: 'Bullying or harassment',
  inappropriate: 'Inappropriate content',
  safety: 'Someone may be in danger',
  spam: 'Spam',
  other: 'Something else',
};

const MAX_PREVIEW_CODE_POINTS = 80;

/** Returns the start of `text` on one line. */
export function formatMessagePreview(text: string): string {
  const codePoints = Array.from(text.replace(/\s+/g, ' '));
  const suffix = codePoints.length > MAX_PREVIEW_CODE_POINTS ? '…' : '';
  return codePoints.slice(0, MAX_PREVIEW_CODE_POINTS).join('') + suffix;
}
