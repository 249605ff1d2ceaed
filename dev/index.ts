import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { createApp } from '../src/App';
import { createPhoneAdapters } from '../src/platform/phone/createPhoneAdapters';
import { createBrowserAdapters } from './browser/createBrowserAdapters';

const isBrowser = Platform.OS === 'web';
const configuredServerAddress = process.env.EXPO_PUBLIC_SERVER_ADDRESS;

registerRootComponent(
  createApp(isBrowser ? createBrowserAdapters() : createPhoneAdapters(), {
    allowsCleartext: true,
    defaultServerAddress: configuredServerAddress ?? (isBrowser ? window.location.origin : null),
  }),
);
