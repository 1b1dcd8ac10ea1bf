import type { ConfigPlugin } from 'expo/config-plugins';

declare const withGoogleMapsKeyCheck: ConfigPlugin;
export = withGoogleMapsKeyCheck;
