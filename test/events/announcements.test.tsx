import { screen } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';
import { buildEvent, NOW } from '@test/factories/events';
import { buildSchool, buildStaffUser } from '@test/factories/users';
import type { RenderOptions } from '@test/support/renderScreen';

import { pressButton, renderEventDetail } from './renderEventDetail';

function buildAnnouncement(body: string, createdAt: string): Schemas['Announcement'] {
  return { id: createdAt, eventId: 'event-1', authorId: 'staff-1', body, createdAt };
}

function renderAnnouncements(options?: RenderOptions) {
  jest.useFakeTimers({ now: NOW });
  const announcements = [
    buildAnnouncement('Doors open at 15:10.', '2027-01-11T16:00:00Z'),
    buildAnnouncement('Bring spare batteries.', '2027-01-10T16:00:00Z'),
  ];
  return renderEventDetail(buildEvent({ announcements }), options);
}

test('Event detail shows only the latest announcement', async () => {
  await renderAnnouncements();

  expect(screen.getByText('Doors open at 15:10.')).toBeOnTheScreen();
  expect(screen.queryByText('Bring spare batteries.')).toBeNull();
});

test('earlier announcements are shown on request', async () => {
  await renderAnnouncements();

  await pressButton('Show all 2 announcements');

  expect(screen.getByText('Bring spare batteries.')).toBeOnTheScreen();
});

test('staff open the announcements at a school without chat', async () => {
  const user = buildStaffUser({ school: buildSchool({ features: [] }) });
  const { onNavigate } = await renderAnnouncements({ user });

  await pressButton('Announcements');

  expect(onNavigate).toHaveBeenCalledWith('Channel', { channelId: 'channel-1' });
});
