import { useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act } from '@testing-library/react-native';
import { useEffect, type ReactElement } from 'react';
import { BackHandler, Text } from 'react-native';

import type { RenderOptions } from './renderScreen';
import { renderScreen } from './renderScreen';

export const PREVIOUS_SCREEN_TEXT = 'Previous screen';

const Stack = createNativeStackNavigator();

function PreviousScreen() {
  const navigation = useNavigation();
  useEffect(() => navigation.dispatch({ type: 'PUSH', payload: { name: 'Pushed' } }), [navigation]);
  return <Text>{PREVIOUS_SCREEN_TEXT}</Text>;
}

/** Renders `element` on top of another screen. Returns a function that presses Android's back button. */
export async function renderPushedScreen(element: ReactElement, options: RenderOptions) {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  addListener.mockClear();
  await renderScreen(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Previous" component={PreviousScreen} />
      <Stack.Screen name="Pushed">{() => element}</Stack.Screen>
    </Stack.Navigator>,
    options,
  );
  const event = { type: 'hardwareBackPress', timeStamp: 0 };
  return () => act(async () => addListener.mock.calls.some(([, listener]) => listener(event)));
}
