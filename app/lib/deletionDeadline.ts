import { formatCount } from './formatCount';

const URGENT_DAY_COUNT = 7;

export interface DeadlineStatus {
  label: string;
  tone: 'neutral' | 'warning' | 'danger';
}

export function getDeadlineStatus(request: { status: string; daysLeft: number }): DeadlineStatus {
  const { status, daysLeft } = request;
  if (status === 'overdue') {
    const label = daysLeft < 0 ? `Overdue by ${formatCount(-daysLeft, 'day')}` : 'Overdue';
    return { label, tone: 'danger' };
  }
  return {
    label: daysLeft === 0 ? 'Due today' : `${formatCount(daysLeft, 'day')} left`,
    tone: daysLeft <= URGENT_DAY_COUNT ? 'warning' : 'neutral',
  };
}
