import '@expo/metro-runtime';
import { registerApp } from '@/register-app';
import { createDeviceServices } from '@/services/device-services';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built; see .env.example');
}

registerApp(createDeviceServices(apiUrl));
