import { formatCount } from '../formatCount';

import { formatTimeSpan, mergeTimeSpans } from './clockTime';
import { AUDIENCE_LABELS, AUDIENCE_ROLES, type EventForm, type WallTime } from './eventForm';
import { formatDateKey } from './series';

export function describeAudience({ audienceRoles }: EventForm): string {
  const roles = AUDIENCE_ROLES.filter((role) => audienceRoles.includes(role));
  return roles.map((role) => AUDIENCE_LABELS[role]).join(', ');
}

/** `16:00 – 19:00 · 24 sessions · 2 hosts` */
export function describeSessions({ sessions }: EventForm): string {
  if (sessions.length === 0) return '';
  const hostCount = new Set(sessions.map(({ hostName }) => hostName.trim()).filter(Boolean)).size;
  const parts = [formatTimeSpan(mergeTimeSpans(sessions)), formatCount(sessions.length, 'session')];
  if (hostCount > 0) parts.push(formatCount(hostCount, 'host'));
  return parts.join(' · ');
}

function formatWallTime({ date, time }: WallTime): string {
  return `${formatDateKey(date)}, ${time}`;
}

export function describeRegistrationWindow(form: EventForm): string {
  const { registrationOpensAt: opensAt, registrationClosesAt: closesAt } = form;
  const opening = opensAt ? formatWallTime(opensAt) : 'when published';
  const closing = closesAt ? formatWallTime(closesAt) : 'when the event ends';
  return `Opens ${opening}\nCloses ${closing}`;
}
