import { createHash, randomUUID } from 'node:crypto';
import { createStore } from 'zustand/vanilla';
import type {
  BiometricMethod,
  BiometricResult,
  PickedFile,
  PlatformAdapters,
} from '../../src/platform/PlatformAdapters';
import type { FakeBackend } from './FakeBackend';
import { FakeNotifications } from './fakeNotifications';
import { FakeExports } from './FakeExports';
import { FakeStorage } from './fakeStorage';

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;

/** Adapters that reach `backend`, with controls for what the operating system would report. */
export function createFakeAdapters(backend: FakeBackend) {
  const connectivity = createStore(() => true);
  const foreground = createStore(() => true);
  const openedLink = createStore<{ url?: string }>(() => ({}));
  return {
    secureStorage: new FakeStorage(),
    preferenceStorage: new FakeStorage(),
    cacheStorage: new FakeStorage(),
    network: {
      httpAdapter: backend.http.httpAdapter,
      openSocket: backend.socket.openSocket,
      subscribeToConnectivity(listener: (isConnected: boolean) => void) {
        listener(connectivity.getState());
        return connectivity.subscribe(listener);
      },
      /** False is airplane mode: netinfo reports it and both servers become unreachable. */
      setConnected(isConnected: boolean) {
        backend.http.mode = isConnected ? 'reachable' : 'unreachable';
        backend.socket.mode = backend.http.mode;
        connectivity.setState(isConnected);
      },
    },
    appState: {
      isForeground: foreground.getState,
      subscribeToForeground: foreground.subscribe,
      setForeground: (isForeground: boolean) => foreground.setState(isForeground),
    },
    links: {
      subscribeToUrls: (listener: (url: string) => void) =>
        openedLink.subscribe(({ url }) => url && listener(url)),
      openUrl: (url: string) => openedLink.setState({ url }),
    },
    haptics: { signalSuccess: jest.fn(), signalFailure: jest.fn(), signalSelection: jest.fn() },
    crypto: {
      createUuid: (): string => randomUUID(),
      computeSha256: (text: string) => Promise.resolve(createHash('sha256').update(text).digest('hex')),
    },
    biometrics: {
      getEnrolledMethod: jest.fn(() =>
        Promise.resolve<BiometricMethod | null>({ kind: 'face', name: 'Face ID' }),
      ),
      authenticateUser: jest.fn((_prompt: string) => Promise.resolve<BiometricResult>('passed')),
    },
    notifications: new FakeNotifications(),
    filePicker: { pickFile: jest.fn<Promise<PickedFile | null>, []>().mockResolvedValue(null) },
    exports: new FakeExports(),
    appVersion: '1.0.0 (1)',
  } satisfies Record<keyof PlatformAdapters, unknown>;
}
