import { requireHttpsUrl } from '@/config/apiUrl';
import { createExpoDeviceServices } from '@/device/expo';
import { registerApp } from '@/registerApp';

registerApp(createExpoDeviceServices(), requireHttpsUrl(process.env.EXPO_PUBLIC_API_URL));
