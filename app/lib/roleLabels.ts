export const ROLE_LABELS = {
  student: 'Student',
  parent: 'Parent',
  attendee: 'Attendee',
  staff: 'Staff',
} as const;

export function getRoleLabel(user: { role: keyof typeof ROLE_LABELS; isAdmin?: boolean }): string {
  return user.isAdmin ? 'Admin' : ROLE_LABELS[user.role];
}
