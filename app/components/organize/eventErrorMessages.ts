import { getErrorMessage, type ErrorMessages } from '@/api/errorMessages';
import { AUDIENCE_LABELS, AUDIENCE_ROLES } from '@/lib/organize/eventForm';
import { formatFieldList } from '@/lib/organize/steps';
import { describeRegisteredCount } from '@/lib/organize/validation';

function readNames(value: unknown): string[] {
  return Array.isArray(value) ? value.map(String) : [];
}

const EVENT_ERROR_MESSAGES: ErrorMessages = {
  event_final: 'This event has ended or was cancelled, so it can no longer be changed.',
  event_not_draft: 'This event has been published in the meantime. Cancel it instead.',
  event_has_no_sessions: 'Give this event a date and a session first.',
  event_incomplete: ({ details }) =>
    `Add the ${formatFieldList(readNames(details.missingFields))} first.`,
  capacity_below_registered: ({ details }) =>
    `The capacity is too low. ${describeRegisteredCount(Number(details.registeredCount))}`,
  session_capacity_below_registered: ({ details }) =>
    `A session’s capacity is too low. ${describeRegisteredCount(Number(details.registeredCount))}`,
  audience_role_in_use: ({ details }) => {
    const roles = AUDIENCE_ROLES.filter((role) => readNames(details.roles).includes(role));
    const labels = roles.map((role) => AUDIENCE_LABELS[role]).join(' and ');
    return `${labels} have already registered, so they must stay in the audience.`;
  },
  feature_disabled: 'Your school has turned certificates off.',
  not_found: 'This event, or a venue, category or photo that it uses, has been deleted.',
};

export function getEventErrorMessage(error: unknown): string {
  return getErrorMessage(error, EVENT_ERROR_MESSAGES);
}
