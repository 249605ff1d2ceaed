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
  readonly onClose: (closeCode: number) => void;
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

export interface BiometricMethod {
  readonly kind: 'face' | 'fingerprint';
  /** As the user knows it, such as `Face ID`. */
  readonly name: string;
}

export type BiometricResult = 'passed' | 'cancelled' | 'failed';

/** Neither function rejects. */
export interface BiometricsAdapter {
  readonly getEnrolledMethod: () => Promise<BiometricMethod | null>;
  readonly authenticateUser: (prompt: string) => Promise<BiometricResult>;
}

export interface PushToken {
  readonly platform: 'ios' | 'android';
  readonly token: string;
}

interface LocalNotification {
  readonly title: string;
  readonly body: string;
  readonly isCritical: boolean;
  /** Reported back when the user taps the notification. */
  readonly data: Record<string, string | undefined>;
}

export interface NotificationsAdapter {
  readonly isPermitted: () => Promise<boolean>;
  readonly requestPermission: () => Promise<void>;
  /** Null when no push service is available. */
  readonly getPushToken: () => Promise<PushToken | null>;
  readonly presentNotification: (notification: LocalNotification) => Promise<void>;
  /** Removes the app's notifications from the system's list. */
  readonly dismissNotifications: () => void;
  /** Decides whether the system shows a push that arrives while the app is open. */
  readonly filterForegroundPushes: (shouldPresent: (data: unknown) => boolean) => Unsubscribe;
  /** Reports the tap that started the app, if any, and each later one. */
  readonly subscribeToTaps: (listener: (data: unknown) => void) => Unsubscribe;
  readonly openSystemSettings: () => void;
}

export interface PickedFile {
  readonly name: string;
  readonly byteCount: number;
  readonly readBytes: () => Promise<ArrayBuffer>;
}

export interface FilePickerAdapter {
  /** Resolves with null if the user cancels. */
  readonly pickFile: () => Promise<PickedFile | null>;
}

/** The part of a `fetch` response that a streamed download uses. */
export interface DownloadResponse {
  readonly status: number;
  readonly headers: Pick<Headers, 'get'>;
  readonly body: { getReader(): Pick<ReadableStreamDefaultReader<Uint8Array>, 'read'> } | null;
  readonly json: () => Promise<unknown>;
}

export interface ExportFile {
  readonly appendBytes: (bytes: Uint8Array) => void;
  /** Opens the share sheet, and resolves when it closes. */
  readonly shareFile: () => Promise<void>;
  readonly deleteFile: () => void;
}

export interface ExportsAdapter {
  readonly fetchStream: (
    url: string,
    options: { headers: Record<string, string>; signal: AbortSignal },
  ) => Promise<DownloadResponse>;
  /** Creates an empty CSV file, and deletes that of the previous export. */
  readonly createFile: (fileName: string) => ExportFile;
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
  readonly biometrics: BiometricsAdapter;
  readonly notifications: NotificationsAdapter;
  readonly filePicker: FilePickerAdapter;
  readonly exports: ExportsAdapter;
  readonly appVersion: string;
}
