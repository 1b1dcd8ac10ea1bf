import type { TestUser } from './api';
import { createPublishedEvent, registerUser, type EventOptions } from './events';

/** Creates an event whose only seat is `holder`'s, and puts `waitlistedUser` on its waitlist. */
export async function createWaitlist(
  admin: TestUser,
  holder: TestUser,
  waitlistedUser: TestUser,
  options: EventOptions = {},
) {
  const event = await createPublishedEvent(admin, { capacity: 1, ...options });
  const { id } = await registerUser(holder, event.id);
  await registerUser(waitlistedUser, event.id);
  const releaseSeat = () =>
    holder.api.delete('/registrations/{registration_id}', {
      params: { path: { registration_id: id } },
    });
  return { event, releaseSeat };
}
