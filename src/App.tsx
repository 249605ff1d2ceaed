import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import type { AppSettings } from './config/AppSettings';
import type { PlatformAdapters } from './platform/PlatformAdapters';

export function createApp(_adapters: PlatformAdapters, _settings: AppSettings): ComponentType {
  return function App(): ReactElement {
    return <View />;
  };
}
