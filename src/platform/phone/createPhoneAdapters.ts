import AsyncStorage from '@react-native-async-storage/async-storage';
import { nativeApplicationVersion, nativeBuildVersion } from 'expo-application';
import type { PlatformAdapters } from '../PlatformAdapters';
import { appState } from './appState';
import { biometrics } from './biometrics';
import { crypto } from './crypto';
import { exportsAdapter } from './exportsAdapter';
import { fileCacheStorage } from './fileCacheStorage';
import { filePicker } from './filePicker';
import { haptics } from './haptics';
import { links } from './links';
import { createNetworkAdapter } from './network';
import { notifications } from './notifications';
import { secureStorage } from './secureStorage';

export function createPhoneAdapters(): PlatformAdapters {
  return {
    secureStorage,
    preferenceStorage: AsyncStorage,
    cacheStorage: fileCacheStorage,
    network: createNetworkAdapter(),
    appState,
    links,
    haptics,
    crypto,
    biometrics,
    notifications,
    filePicker,
    exports: exportsAdapter,
    appVersion: `${nativeApplicationVersion} (${nativeBuildVersion})`,
  };
}
