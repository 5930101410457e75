import type { NoticeType } from '@/constants/notices';

type Unsubscribe = () => void;

/** Unencrypted storage. Every method rejects when the platform fails. */
export interface KeyValueStorage {
    getItem: (key: string) => Promise<string | null>;
    setItem: (key: string, value: string) => Promise<void>;
    removeItem: (key: string) => Promise<void>;
    getAllKeys: () => Promise<string[]>;
}

/** The keychain or keystore. It never prompts. Every method rejects when the platform fails. */
export interface SecureStorage {
    getItem: (key: string) => Promise<string | null>;
    setItem: (key: string, value: string) => Promise<void>;
    removeItem: (key: string) => Promise<void>;
    /** Removes every item of the app, including the biometric enrollment. */
    clear: () => Promise<void>;
}

export interface BiometricPrompt {
    title: string;
    cancelLabel: string;
}

/**
 * `failed`: the prompt was canceled or did not match.
 * `unavailable`: no prompt was shown, because the device has no biometrics or the enrollment is missing or invalidated.
 */
export type BiometricResult = 'success' | 'failed' | 'unavailable';

/** No method rejects. */
export interface Biometrics {
    /** Stores the keychain item that `authenticate` reads, without a prompt. Resolves false without biometrics. */
    enroll: () => Promise<boolean>;
    authenticate: (prompt: BiometricPrompt) => Promise<BiometricResult>;
}

export interface NetworkMonitor {
    /** Calls `listener` with the current status, possibly asynchronously, and then on every change. */
    subscribe: (listener: (isConnected: boolean) => void) => Unsubscribe;
}

export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
    getStatus: () => AppStatus;
    subscribe: (listener: (status: AppStatus) => void) => Unsubscribe;
}

export interface DeepLinks {
    getInitialUrl: () => Promise<string | null>;
    subscribe: (listener: (url: string) => void) => Unsubscribe;
}

export interface DownloadRequest {
    url: string;
    headers: Record<string, string>;
    /** Sanitized path below the app's download directory in the cache. Parent directories are created. */
    relativePath: string;
    onProgress: (bytesWritten: number) => void;
}

export interface DownloadResponse {
    /** A non-2xx response resolves too. */
    statusCode: number;
    contentType: string | null;
    /** Only for a non-2xx response. */
    errorBody?: string;
    /** Size of the file on disk. */
    bytesWritten: number;
}

export interface DownloadTask {
    /** Rejects on a connection failure. May never settle after `cancel` or an interrupted transfer. */
    response: Promise<DownloadResponse>;
    cancel: () => void;
}

export interface FileService {
    download: (request: DownloadRequest) => DownloadTask;
    /** Opens the share sheet. Closing the sheet resolves, possibly before the receiving app has read the file. */
    share: (file: { relativePath: string; mimeType: string }) => Promise<void>;
    /** Resolves when the file does not exist, too. */
    remove: (relativePath: string) => Promise<void>;
    removeAll: () => Promise<void>;
}

/** Everything that differs between a phone, the browser preview and a test. */
export interface PlatformServices {
    fetch: (request: Request) => Promise<Response>;
    storage: KeyValueStorage;
    secureStorage: SecureStorage;
    biometrics: Biometrics;
    network: NetworkMonitor;
    lifecycle: AppLifecycle;
    deepLinks: DeepLinks;
    files: FileService;
    haptics: { trigger: (type: NoticeType) => void };
    clipboard: { getText: () => Promise<string>; setText: (text: string) => void };
    device: { getName: () => string; getAppVersion: () => string };
    /** BCP 47 tags, most preferred first. */
    locale: { getLanguageTags: () => string[] };
    /** Milliseconds since the Unix epoch. */
    clock: { getTime: () => number };
    /** Cryptographically secure. */
    random: { getBytes: (byteCount: number) => Uint8Array };
    launchScreen: { hide: () => void };
}
