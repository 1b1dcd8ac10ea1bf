import { renderAsync } from '@testing-library/react-native';

import { App } from '@/App';

import { buildUser } from '../factories/users';
import { createFakeDeviceServices } from '../fakes/device';
import { fakeApi, signIn } from './environment';
import type { RenderOptions } from './renderScreen';

/** Renders the whole app. With `user: null` it starts from whatever `device` has stored. */
export async function renderApp({
  user = buildUser(),
  device = createFakeDeviceServices(),
}: RenderOptions = {}) {
  if (user) {
    fakeApi.respond('get', '/me', user);
    await signIn(user, device);
  }
  await renderAsync(<App device={device} />);
  return { device };
}
