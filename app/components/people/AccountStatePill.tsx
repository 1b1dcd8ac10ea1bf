import type { ReactElement } from 'react';

import type { SchoolUser } from '@/api/users';
import { StatusPill } from '@/components/feedback/StatusPill';

export function AccountStatePill({ user }: { user: SchoolUser }): ReactElement {
  if (user.state === 'deactivated') return <StatusPill label="Deactivated" tone="danger" />;
  if (user.state === 'signed_in') return <StatusPill label="Signed in" tone="success" />;
  if (user.signInCodeExpiresAt) return <StatusPill label="Code issued" tone="warning" />;
  return <StatusPill label="Not signed in" tone="neutral" />;
}
