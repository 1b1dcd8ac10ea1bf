import type { ConfigPlugin } from 'expo/config-plugins';

declare const withAndroidStorage: ConfigPlugin;
export = withAndroidStorage;
