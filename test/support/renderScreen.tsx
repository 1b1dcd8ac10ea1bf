import { NavigationContainer, type NavigationAction } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { CurrentUserContext, type CurrentUser } from '@/api/currentUser';
import { AppProviders } from '@/AppProviders';
import { restoreSession } from '@/stores/auth';

import { buildUser } from '../factories/users';
import { createFakeDeviceServices, type FakeDeviceServices } from '../fakes/device';
import { signIn } from './environment';

export interface RenderOptions {
  /** A student by default. `null` renders signed out. */
  user?: CurrentUser | null;
  device?: FakeDeviceServices;
}

const Stack = createNativeStackNavigator();

/** Renders `element` as the only screen. `onNavigate(name, params)` and `onGoBack` record exits. */
export async function renderScreen(
  element: ReactElement,
  { user = buildUser(), device = createFakeDeviceServices() }: RenderOptions = {},
) {
  if (user) await signIn(user, device);
  else await restoreSession(device);

  const onNavigate = jest.fn<void, [name: string, params: unknown]>();
  const onGoBack = jest.fn<void, []>();
  function recordAction({ payload }: NavigationAction) {
    if (payload && 'name' in payload)
      onNavigate(String(payload.name), 'params' in payload ? payload.params : undefined);
    else onGoBack();
  }

  render(
    <AppProviders device={device}>
      <CurrentUserContext value={user}>
        <NavigationContainer onUnhandledAction={recordAction}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="ScreenUnderTest">{() => element}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </CurrentUserContext>
    </AppProviders>,
  );
  // Applies what the first effects read asynchronously, such as a permission's status.
  await act(async () => {});
  return { device, onNavigate, onGoBack };
}
