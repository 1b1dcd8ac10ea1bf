import { formatCount } from './formatCount';

const LOW_SEAT_COUNT = 5;

export function formatSeatsLeft(seatsLeft: number): string {
  return seatsLeft === 0 ? 'Full' : `${formatCount(seatsLeft, 'seat')} left`;
}

export function isNearlyFull(seatsLeft: number): boolean {
  return seatsLeft <= LOW_SEAT_COUNT;
}

const ORDINAL_SUFFIXES = ['th', 'st', 'nd', 'rd'];

/** `2nd in line` */
export function formatWaitlistPosition(position: number): string {
  const isTeen = Math.floor(position / 10) % 10 === 1;
  return `${position}${isTeen ? 'th' : (ORDINAL_SUFFIXES[position % 10] ?? 'th')} in line`;
}
