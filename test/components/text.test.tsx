import { act, screen } from '@testing-library/react-native';

import { getInitials } from '@/components/layout/Avatar';
import { Text } from '@/components/text/Text';
import { usePreferencesStore } from '@/stores/preferences';
import { COLORS } from '@/theme/colors';
import { createFakeDeviceServices } from '@test/fakes/device';
import { renderScreen } from '@test/support/renderScreen';

test('body text follows the font scale', async () => {
  await renderScreen(<Text>Hall</Text>, { device: createFakeDeviceServices({ fontScale: 2 }) });
  expect(screen.getByText('Hall')).toHaveStyle({ fontSize: 30, lineHeight: 44 });
});

test('a title stops growing at its maximum scale', async () => {
  await renderScreen(<Text variant="title">Hall</Text>, {
    device: createFakeDeviceServices({ fontScale: 2 }),
  });
  expect(screen.getByText('Hall')).toHaveStyle({ fontSize: 36 });
});

test('the theme preference overrides the system scheme', async () => {
  await renderScreen(<Text>Hall</Text>);
  act(() => usePreferencesStore.getState().setThemePreference('dark'));
  expect(screen.getByText('Hall')).toHaveStyle({ color: COLORS.dark.text });
});

test.each([
  ['Maya Okafor', 'MO'],
  ['  émile  van der Berg ', 'ÉB'],
  ['Cher', 'C'],
  ['𠮷田 太郎', '𠮷太'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
