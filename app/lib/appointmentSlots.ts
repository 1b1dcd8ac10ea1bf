import type { Schemas } from '@/api/types';

import { doSessionsOverlap, sortByStartTime } from './sessionClashes';

type EventSession = Schemas['EventSessionDetail'];

export interface HostGroup {
  hostName: string;
  slots: EventSession[];
}

export type SlotState =
  { kind: 'selected' | 'free' | 'taken' } | { kind: 'clashing'; hostName: string };

/** A session without a host, such as a welcome talk, is listed under its title. */
export function getHostName(session: EventSession): string {
  return session.hostName ?? session.title;
}

/** True when a host repeats a session. A speaker's different talks are not alternatives. */
export function hasAppointmentSlots(sessions: readonly EventSession[]): boolean {
  const slotKeys = sessions
    .filter(({ hostName }) => hostName !== null)
    .map(({ hostName, title }) => `${hostName}\n${title}`);
  return new Set(slotKeys).size < slotKeys.length;
}

/** Hosts are sorted by name, and their slots by start time. */
export function groupSlotsByHost(sessions: readonly EventSession[]): HostGroup[] {
  const groups = new Map<string, HostGroup>();
  for (const session of sortByStartTime(sessions)) {
    const hostName = getHostName(session);
    const group = groups.get(hostName) ?? { hostName, slots: [] };
    group.slots.push(session);
    groups.set(hostName, group);
  }
  return [...groups.values()].sort((first, second) =>
    first.hostName.localeCompare(second.hostName),
  );
}

function excludeHost(slots: readonly EventSession[], slot: EventSession): EventSession[] {
  return slots.filter((candidate) => getHostName(candidate) !== getHostName(slot));
}

/** The host's own selected slot never clashes, because choosing `slot` replaces it. */
export function getSlotState(
  slot: EventSession,
  selectedSlots: readonly EventSession[],
  isTaken: boolean,
): SlotState {
  if (selectedSlots.some(({ id }) => id === slot.id)) return { kind: 'selected' };
  if (isTaken) return { kind: 'taken' };
  const clash = excludeHost(selectedSlots, slot).find((other) => doSessionsOverlap(other, slot));
  return clash ? { kind: 'clashing', hostName: getHostName(clash) } : { kind: 'free' };
}

/** Deselects a selected `slot`. Otherwise moves its host's appointment to it and keeps the rest. */
export function toggleSlot(
  selectedSlots: readonly EventSession[],
  slot: EventSession,
): EventSession[] {
  return selectedSlots.some(({ id }) => id === slot.id)
    ? selectedSlots.filter(({ id }) => id !== slot.id)
    : [...excludeHost(selectedSlots, slot), slot];
}

/** Returns the booked slots that `lostSlots` would have replaced. The user still holds them. */
export function findReplacedSlots(
  bookedSlots: readonly EventSession[],
  lostSlots: readonly EventSession[],
): EventSession[] {
  const hostNames = lostSlots.map(getHostName);
  return bookedSlots.filter((slot) => hostNames.includes(getHostName(slot)));
}

/** `Maths · Room 12 · 9 of 15 free` */
export function describeHost({ hostName, slots }: HostGroup): string {
  const freeCount = slots.filter((slot) => slot.seatsLeft !== 0).length;
  const titles = new Set(slots.map((slot) => slot.title));
  const sharedTitles = titles.size === 1 ? [...titles] : [];
  return [
    ...sharedTitles.filter((title) => !title.includes(hostName)),
    ...new Set(slots.flatMap((slot) => slot.venue?.name ?? [])),
    freeCount === 0 ? 'Fully booked' : `${freeCount} of ${slots.length} free`,
  ].join(' · ');
}
