import { COLORS } from '@/theme/colors';

import config from '../../app.config';
import withGoogleMapsKeyCheck from '../../plugins/withGoogleMapsKeyCheck';

jest.mock('expo/config-plugins', () => ({
  withAndroidManifest: (baseConfig: object, action: unknown) => ({ ...baseConfig, action }),
  withDangerousMod: (baseConfig: object) => baseConfig,
  withGradleProperties: (baseConfig: object) => baseConfig,
}));

function runManifestMod() {
  return Reflect.get(withGoogleMapsKeyCheck(config), 'action')({ modRequest: {} });
}

afterEach(() => jest.restoreAllMocks());

it('uses the colours of the theme', () => {
  expect(config.primaryColor).toBe(COLORS.light.primary);
  expect(config.plugins).toContainEqual([
    'expo-splash-screen',
    expect.objectContaining({
      backgroundColor: COLORS.light.background,
      dark: expect.objectContaining({ backgroundColor: COLORS.dark.background }),
    }),
  ]);
});

it('stops an Android prebuild without a Google Maps key', () => {
  jest.replaceProperty(process, 'env', { ...process.env, GOOGLE_MAPS_API_KEY: '' });

  expect(runManifestMod).toThrow('GOOGLE_MAPS_API_KEY is not set');
});

it('allows an Android prebuild with a Google Maps key', () => {
  jest.replaceProperty(process, 'env', { ...process.env, GOOGLE_MAPS_API_KEY: 'key' });

  expect(runManifestMod).not.toThrow();
});
