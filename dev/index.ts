import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { createApp } from '../src/App';
import { createPhoneAdapters } from '../src/platform/phone/createPhoneAdapters';
import { applyNativeTextLayout } from './browser/applyNativeTextLayout';
import { createBrowserAdapters } from './browser/createBrowserAdapters';
import { followFontScale } from './browser/followFontScale';
import { preserveCoveredScreenLayout } from './browser/preserveCoveredScreenLayout';

const isBrowser = Platform.OS === 'web';
const configuredServerAddress = process.env.EXPO_PUBLIC_SERVER_ADDRESS;

if (isBrowser) {
  preserveCoveredScreenLayout();
  applyNativeTextLayout();
  followFontScale();
}

registerRootComponent(
  createApp(isBrowser ? createBrowserAdapters() : createPhoneAdapters(), {
    allowsCleartext: true,
    defaultServerAddress: configuredServerAddress ?? (isBrowser ? window.location.origin : null),
  }),
);
