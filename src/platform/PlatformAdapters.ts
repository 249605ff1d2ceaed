import type { AxiosAdapter } from 'axios';

export type Unsubscribe = () => void;

/** Keys contain only letters, digits, `.`, `-` and `_`. */
export interface KeyValueStorage {
  readonly getItem: (key: string) => Promise<string | null>;
  readonly setItem: (key: string, value: string) => Promise<void>;
  readonly removeItem: (key: string) => Promise<void>;
}

export interface CacheStorage extends KeyValueStorage {
  readonly removeAllItems: () => Promise<void>;
}

export interface SocketHandlers {
  readonly onOpen: () => void;
  readonly onMessage: (text: string) => void;
  readonly onClose: () => void;
}

export interface SocketConnection {
  readonly sendText: (text: string) => void;
  readonly close: () => void;
}

export interface NetworkAdapter {
  readonly httpAdapter: AxiosAdapter;
  readonly openSocket: (url: string, handlers: SocketHandlers) => SocketConnection;
  /** Reports the current connectivity and each later change. */
  readonly subscribeToConnectivity: (listener: (isConnected: boolean) => void) => Unsubscribe;
}

export interface AppStateAdapter {
  readonly isForeground: () => boolean;
  readonly subscribeToForeground: (listener: (isForeground: boolean) => void) => Unsubscribe;
}

export interface LinksAdapter {
  /** Reports the URL that started the app, if any, and each one that is opened later. */
  readonly subscribeToUrls: (listener: (url: string) => void) => Unsubscribe;
}

export interface HapticsAdapter {
  readonly signalSuccess: () => void;
  readonly signalFailure: () => void;
  readonly signalSelection: () => void;
}

export interface CryptoAdapter {
  readonly createUuid: () => string;
  /** Returns the digest of the UTF-8 encoding of `text`, in lower-case hexadecimal. */
  readonly computeSha256: (text: string) => Promise<string>;
}

/** Everything that the app needs from the operating system. The entry point supplies the implementations. */
export interface PlatformAdapters {
  /** Small secrets, encrypted by the operating system. */
  readonly secureStorage: KeyValueStorage;
  /** Small settings that outlive a session. */
  readonly preferenceStorage: KeyValueStorage;
  /** Large values that the app can fetch again. */
  readonly cacheStorage: CacheStorage;
  readonly network: NetworkAdapter;
  readonly appState: AppStateAdapter;
  readonly links: LinksAdapter;
  readonly haptics: HapticsAdapter;
  readonly crypto: CryptoAdapter;
  readonly appVersion: string;
}
