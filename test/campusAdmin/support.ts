import { buildStaffUser } from '@test/factories/users';
import { renderScreen, type RenderOptions } from '@test/support/renderScreen';
import type { ReactElement } from 'react';

export function renderAsAdmin(element: ReactElement, options?: RenderOptions) {
  return renderScreen(element, { user: buildStaffUser({ isAdmin: true }), ...options });
}
