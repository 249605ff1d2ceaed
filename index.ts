import { registerRootComponent } from 'expo';
import { createApp } from './src/App';
import { createPhoneAdapters } from './src/platform/phone/createPhoneAdapters';

registerRootComponent(
  createApp(createPhoneAdapters(), { allowsCleartext: false, defaultServerAddress: null }),
);
