import appConfig from '../../app.json';
import { appState } from '../../src/platform/phone/appState';
import { crypto } from '../../src/platform/phone/crypto';
import { createNetworkAdapter } from '../../src/platform/phone/network';
import type { PlatformAdapters, Unsubscribe } from '../../src/platform/PlatformAdapters';
import { browserBiometrics } from './browserBiometrics';
import { browserNotifications } from './browserNotifications';
import { browserFilePicker } from './browserFilePicker';
import { browserExports } from './browserExports';
import { createBrowserStorage } from './browserStorage';

/** In Chromium, netinfo listens to `navigator.connection`, which does not report DevTools' offline mode. */
function subscribeToConnectivity(listener: (isConnected: boolean) => void): Unsubscribe {
  const reportConnectivity = (): void => listener(navigator.onLine);
  const controller = new AbortController();
  window.addEventListener('online', reportConnectivity, { signal: controller.signal });
  window.addEventListener('offline', reportConnectivity, { signal: controller.signal });
  reportConnectivity();
  return () => controller.abort();
}

/** The page address `/#accept-invitation?code=…` stands in for the link `gaugehouse://accept-invitation?code=…`. */
function subscribeToUrls(listener: (url: string) => void): Unsubscribe {
  const reportUrl = (): void => {
    if (location.hash) listener(`${appConfig.expo.scheme}://${location.hash.slice(1)}`);
    history.replaceState(null, '', location.pathname);
  };
  window.addEventListener('hashchange', reportUrl);
  reportUrl();
  return () => window.removeEventListener('hashchange', reportUrl);
}

export function createBrowserAdapters(): PlatformAdapters {
  return {
    secureStorage: createBrowserStorage('secure'),
    preferenceStorage: createBrowserStorage('preferences'),
    cacheStorage: createBrowserStorage('cache'),
    network: { ...createNetworkAdapter(), subscribeToConnectivity },
    appState,
    links: { subscribeToUrls },
    haptics: {
      signalSuccess: () => undefined,
      signalFailure: () => undefined,
      signalSelection: () => undefined,
    },
    crypto,
    biometrics: browserBiometrics,
    notifications: browserNotifications,
    filePicker: browserFilePicker,
    exports: browserExports,
    appVersion: `${appConfig.expo.version} (browser preview)`,
  };
}
