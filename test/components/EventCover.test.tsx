import { screen } from '@testing-library/react-native';

import { EventCover } from '@/components/event/EventCover';
import { Text } from '@/components/text/Text';
import { createFakeDeviceServices } from '@test/fakes/device';
import { renderScreen } from '@test/support/renderScreen';

const category = { color: '#7C4DE8', icon: 'trophy' };

function queryIcon(name: string) {
  return screen.queryByTestId(`phosphor-react-native-${name}-duotone`, {
    includeHiddenElements: true,
  });
}

test('a cover shows the category icon', async () => {
  await renderScreen(<EventCover eventId="1" category={category} />);
  expect(queryIcon('trophy')).toBeOnTheScreen();
});

test('an unknown icon name falls back to the megaphone', async () => {
  await renderScreen(<EventCover eventId="1" category={{ ...category, icon: 'rocket' }} />);
  expect(queryIcon('megaphone')).toBeOnTheScreen();
});

test('a banner drops its icon to fit large text', async () => {
  await renderScreen(
    <EventCover eventId="1" category={category} size="banner">
      <Text>Robotics Final</Text>
    </EventCover>,
    { device: createFakeDeviceServices({ fontScale: 2 }) },
  );
  expect(queryIcon('trophy')).toBeNull();
});
