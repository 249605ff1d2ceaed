import * as SplashScreen from 'expo-splash-screen';
import type { ComponentType, ReactElement } from 'react';
import { createServices } from './app/createServices';
import type { AppSettings } from './config/AppSettings';
import type { PlatformAdapters } from './platform/PlatformAdapters';
import { RootNavigator } from './ui/navigation/RootNavigator';
import { ServicesRoot } from './ui/ServicesRoot';

export function createApp(adapters: PlatformAdapters, settings: AppSettings): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  const services = createServices(adapters, settings);
  return function App(): ReactElement {
    return (
      <ServicesRoot services={services}>
        <RootNavigator onReady={SplashScreen.hide} />
      </ServicesRoot>
    );
  };
}
