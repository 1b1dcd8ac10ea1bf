const URGENT_DAY_COUNT = 7;

export interface DeadlineStatus {
  label: string;
  tone: 'neutral' | 'warning' | 'danger';
}

function formatDayCount(dayCount: number): string {
  return dayCount === 1 ? '1 day' : `${dayCount} days`;
}

export function getDeadlineStatus(request: { status: string; daysLeft: number }): DeadlineStatus {
  const { status, daysLeft } = request;
  if (status === 'overdue') {
    const label = daysLeft < 0 ? `Overdue by ${formatDayCount(-daysLeft)}` : 'Overdue';
    return { label, tone: 'danger' };
  }
  return {
    label: daysLeft === 0 ? 'Due today' : `${formatDayCount(daysLeft)} left`,
    tone: daysLeft <= URGENT_DAY_COUNT ? 'warning' : 'neutral',
  };
}
