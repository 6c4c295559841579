import type { NwsClient } from '@/api/nwsClient';
import type { Coordinates } from '@/domain/geo';
import type { NotificationContent, NotificationTarget } from '@/domain/notifications/notification';
import type { ScheduledNotification } from '@/domain/paddleSession';
import type { ThemePreference } from '@/domain/preferences';
import type { ZipResolver } from '@/zip/ZipResolver';

export interface StorageService {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface LocationService {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** May never settle; the caller applies the timeout. */
  getPosition(): Promise<Coordinates>;
}

export interface NotificationService {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  post(notification: NotificationContent): Promise<void>;
  schedule(notification: ScheduledNotification): Promise<void>;
  cancelScheduled(): Promise<void>;
  listPendingIds(): Promise<string[]>;
  /** Also reports the tap that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void;
}

export interface BackgroundTaskService {
  setRegistered(isRegistered: boolean): Promise<void>;
}

export interface MailDraft {
  recipient: string;
  subject: string;
  body: string;
}

export interface MailService {
  /** Resolves `false` when the phone has no mail account. */
  compose(draft: MailDraft): Promise<boolean>;
}

export interface DeviceService {
  setColorScheme(theme: ThemePreference, backgroundColor: string): void;
  setKeepAwake(isKeptAwake: boolean): void;
  playWarningHaptic(): void;
  playSelectionHaptic(): void;
  copyText(text: string): Promise<void>;
  openSystemSettings(): void;
  /** Android only: the system page that lets scheduled notifications arrive on time. */
  openExactAlarmSettings(): void;
  hideSplashScreen(): void;
}

export interface AppInfo {
  version: string;
  feedbackAddress: string;
}

/** Everything outside the app. Each entry point builds one and passes it in. */
export interface Services {
  nwsClient: NwsClient;
  zipResolver: ZipResolver;
  storage: StorageService;
  location: LocationService;
  notifications: NotificationService;
  backgroundTask: BackgroundTaskService;
  mail: MailService;
  device: DeviceService;
  appInfo: AppInfo;
}
