import { hasErrors, type FormErrors } from '../formErrors';
import { SESSION_BUFFER_MINUTES } from '../sessionClashes';

import { formatClockTime, parseEndTime, parseStartTime, type TimeSpan } from './clockTime';
import type { SessionForm } from './eventForm';
import { EVENT_LIMITS } from './limits';
import { validateEndTime, validateLength, validateWholeNumber } from './validation';

const SLOT_LENGTH_MINUTES = { min: 1, max: 480 };

export interface SlotPlan extends TimeSpan {
  title: string;
  /** One host on each line. */
  hostNames: string;
  lengthMinutes: string;
  capacity: string;
  hasBuffer: boolean;
}

export const DEFAULT_SLOT_PLAN: SlotPlan = {
  title: 'Appointment',
  hostNames: '',
  startTime: '16:00',
  endTime: '19:00',
  lengthMinutes: '10',
  capacity: '1',
  hasBuffer: true,
};

export function parseHostNames(text: string): string[] {
  const names = text.split('\n').map((name) => name.trim());
  return [...new Set(names.filter(Boolean))];
}

/** Returns one host's slots. The last one ends by `plan.endTime`. */
export function listSlotTimes(plan: SlotPlan): TimeSpan[] {
  if (validateWholeNumber(plan.lengthMinutes, SLOT_LENGTH_MINUTES)) return [];
  const lengthMinutes = Number(plan.lengthMinutes);
  const stepMinutes = lengthMinutes + (plan.hasBuffer ? SESSION_BUFFER_MINUTES : 0);
  const latestStart = parseEndTime(plan.endTime) - lengthMinutes;
  const spans: TimeSpan[] = [];
  for (let start = parseStartTime(plan.startTime); start <= latestStart; start += stepMinutes) {
    spans.push({
      startTime: formatClockTime(start),
      endTime: formatClockTime(start + lengthMinutes),
    });
  }
  return spans;
}

export function generateSlots(plan: SlotPlan, createId: () => string): SessionForm[] {
  const spans = listSlotTimes(plan);
  return parseHostNames(plan.hostNames).flatMap((hostName) =>
    spans.map((span) => ({
      ...span,
      id: createId(),
      isSaved: false,
      title: plan.title,
      hostName,
      venueId: null,
      capacity: plan.capacity,
    })),
  );
}

function validateHostNames(plan: SlotPlan, sessions: readonly SessionForm[]): string | undefined {
  const hostNames = parseHostNames(plan.hostNames);
  if (hostNames.length === 0) return 'Enter at least one host.';
  if (hostNames.some((name) => validateLength(name, EVENT_LIMITS.hostNameLength))) {
    return `Use at most ${EVENT_LIMITS.hostNameLength.max} characters for each name.`;
  }
  const overlappingSession = sessions.find(
    (session) =>
      hostNames.includes(session.hostName.trim()) &&
      parseStartTime(session.startTime) < parseEndTime(plan.endTime) &&
      parseEndTime(session.endTime) > parseStartTime(plan.startTime),
  );
  return overlappingSession && `${overlappingSession.hostName} already has slots at this time.`;
}

function validateSlotCount(plan: SlotPlan, existingCount: number): string | undefined {
  const slotCount = listSlotTimes(plan).length * parseHostNames(plan.hostNames).length;
  const remainingCount = EVENT_LIMITS.maxSessionCount - existingCount;
  if (slotCount === 0) return 'No slot this long fits in the time range.';
  if (slotCount <= remainingCount) return undefined;
  return `That makes ${slotCount} slots, and there is room for ${remainingCount}.`;
}

/** `sessions` are those that the event already has. */
export function validateSlotPlan(
  plan: SlotPlan,
  sessions: readonly SessionForm[],
): FormErrors<SlotPlan> {
  const errors = {
    title: validateLength(plan.title, EVENT_LIMITS.sessionTitleLength),
    hostNames: validateHostNames(plan, sessions),
    endTime: validateEndTime(plan),
    lengthMinutes: validateWholeNumber(plan.lengthMinutes, SLOT_LENGTH_MINUTES),
    capacity: validateWholeNumber(plan.capacity, EVENT_LIMITS.capacity),
  };
  return hasErrors(errors) ? errors : { lengthMinutes: validateSlotCount(plan, sessions.length) };
}
