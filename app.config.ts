import type { ExpoConfig } from 'expo/config';

import withAndroidStorage from './plugins/withAndroidStorage';
import withGoogleMapsKeyCheck from './plugins/withGoogleMapsKeyCheck';

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'app.belltower';

// Expo compiles none of this file's imports, which rules out app/theme. A test keeps the values equal.
const PRIMARY_COLOR = '#3A37A8';
const LIGHT_BACKGROUND_COLOR = '#FFFFFF';
const DARK_BACKGROUND_COLOR = '#13141B';

const CAMERA_PERMISSION_TEXT = 'Belltower uses the camera to scan tickets at check-in.';

/** Added by the libraries or the project template, and not used by the app. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'READ_CALENDAR',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_CALENDAR',
  'WRITE_EXTERNAL_STORAGE',
  'WRITE_SETTINGS',
].map((name) => `android.permission.${name}`);

const permissionPlugins: ExpoConfig['plugins'] = [
  [
    'expo-camera',
    {
      cameraPermission: CAMERA_PERMISSION_TEXT,
      microphonePermission: false,
      recordAudioAndroid: false,
    },
  ],
  [
    'expo-image-picker',
    {
      photosPermission: 'Belltower uses the photo you choose as an event cover or campus plan.',
      cameraPermission: CAMERA_PERMISSION_TEXT,
      microphonePermission: false,
    },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission:
        'Belltower shows where you are on the campus map. Your location stays on this phone.',
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
    },
  ],
  [
    'expo-calendar',
    {
      calendarPermission: 'Belltower adds the events you choose to your calendar.',
      remindersPermission: false,
    },
  ],
  ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
];

const config: ExpoConfig = {
  name: 'Belltower',
  slug: 'belltower',
  scheme: 'belltower',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: PRIMARY_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    // react-native-keyboard-controller requires `adjustResize`.
    softwareKeyboardLayoutMode: 'resize',
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: PRIMARY_COLOR,
    },
  },
  web: { favicon: './assets/favicon.png' },
  experiments: { reactCompiler: true },
  plugins: [
    ...permissionPlugins,
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { image: './assets/splash-icon.png', backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: PRIMARY_COLOR }],
    'expo-background-task',
    '@react-native-community/datetimepicker',
    // Xcode 27 requires the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY }],
  ],
};

export default withGoogleMapsKeyCheck(withAndroidStorage(config));
