import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';

import { Text } from '@/components/text/Text';
import { TabBar } from '@/navigation/TabBar';
import { createFakeDeviceServices } from '@test/fakes/device';
import { renderScreen } from '@test/support/renderScreen';

const LABELS = ['Events', 'My events', 'Chat', 'Map', 'Organize', 'Profile'];
const TABS = LABELS.map((label) => ({
  name: label,
  label,
  icon: BellIcon,
  useBadgeCount: () => (label === 'Chat' ? 3 : 0),
}));

const Tabs = createBottomTabNavigator();

function renderTabs(fontScale = 1) {
  return renderScreen(
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} tabs={TABS} />}
    >
      {LABELS.map((label) => (
        <Tabs.Screen key={label} name={label}>
          {() => <Text>{label} screen</Text>}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>,
    { device: createFakeDeviceServices({ fontScale }) },
  );
}

function layOutTabBar(viewportWidth: number, contentWidth: number) {
  const tabBar = screen.getByTestId('tab-bar');
  fireEvent(tabBar, 'layout', { nativeEvent: { layout: { width: viewportWidth } } });
  fireEvent(tabBar, 'contentSizeChange', contentWidth, 80);
}

test('at font scale 2 all six labels are doubled and unclamped in a horizontal scroll view', async () => {
  await renderTabs(2);

  const tabBar = screen.getByTestId('tab-bar');
  expect(tabBar).toHaveProp('horizontal', true);
  for (const label of LABELS) {
    expect(within(tabBar).getByText(label)).toHaveStyle({ fontSize: 24 });
    expect(within(tabBar).getByText(label)).not.toHaveProp('numberOfLines');
  }
});

test('pressing a tab selects it and shows its screen', async () => {
  await renderTabs();

  await userEvent.press(screen.getByRole('tab', { name: 'Profile' }));

  expect(screen.getByRole('tab', { name: 'Profile' })).toBeSelected();
  expect(screen.getByText('Profile screen')).toBeOnTheScreen();
});

test("a tab's label includes its unread count", async () => {
  await renderTabs();

  expect(screen.getByRole('tab', { name: 'Chat, 3 unread' })).toBeOnTheScreen();
});

test('an arrow shows that tabs lie beyond a 320-point screen', async () => {
  await renderTabs(2);

  layOutTabBar(320, 600);

  expect(screen.getByTestId('tab-bar-overflow-right')).toBeOnTheScreen();
});

test('no arrow shows when the tabs fit', async () => {
  await renderTabs();

  layOutTabBar(390, 390);

  expect(screen.queryByTestId('tab-bar-overflow-right')).toBeNull();
});
