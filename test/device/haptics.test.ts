import { notificationAsync, selectionAsync } from 'expo-haptics';

import { playHaptic } from '@/device/expo/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

it.each(['success', 'warning', 'error'] as const)('plays %s feedback', (intent) => {
  playHaptic(intent);

  expect(notificationAsync).toHaveBeenLastCalledWith(intent);
});

it('plays selection feedback', () => {
  playHaptic('selection');

  expect(selectionAsync).toHaveBeenCalled();
});
