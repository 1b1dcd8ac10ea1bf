import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import type { EventDetail } from '@/api/events';
import type { Registration } from '@/api/registrations';
import { EventDetailScreen } from '@/screens/events/EventDetailScreen';
import { buildPage } from '@test/factories/pages';
import { fakeApi } from '@test/support/environment';
import { renderScreen, type RenderOptions } from '@test/support/renderScreen';

export async function renderEventDetail(
  event: EventDetail,
  { registrations = [], ...options }: RenderOptions & { registrations?: Registration[] } = {},
) {
  fakeApi.respond('get', '/events/{event_id}', event);
  fakeApi.respond('get', '/registrations', buildPage(registrations));
  const result = await renderScreen(
    <EventDetailScreen route={{ params: { eventId: event.id } }} />,
    options,
  );
  await screen.findByRole('heading', { name: 'Schedule' });
  return result;
}

/** Waits until the button exists and is enabled. */
export async function pressButton(name: string | RegExp) {
  await fireEventAsync.press(
    await waitFor(() => screen.getByRole('button', { name, disabled: false })),
  );
}
