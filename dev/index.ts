import { Platform } from 'react-native';

import type { DeviceServices } from '@/device';
import { registerApp } from '@/registerApp';

import { getDevelopmentApiUrl } from './apiUrl';

// Required on use, because react-native-maps throws when a browser imports it.
function createDeviceServices(): DeviceServices {
  return Platform.OS === 'web'
    ? (require('./browser') as typeof import('./browser')).createBrowserDeviceServices()
    : (require('@/device/expo') as typeof import('@/device/expo')).createExpoDeviceServices();
}

registerApp(createDeviceServices(), getDevelopmentApiUrl());
