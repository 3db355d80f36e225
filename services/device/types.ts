import type { Coordinates, Language } from '@/domain/records/fields';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Clock {
  /** Milliseconds since the Unix epoch, by the device's clock. */
  getTime(): number;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state and on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface ForegroundMonitor {
  /** Calls `listener` when the app moves to the foreground or the background. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface CrashReporter {
  /** Reports the type and stack frames of `error`, never its message. Never throws. */
  reportError(error: unknown): void;
}

export interface LocationProvider {
  /** Prompts for permission if needed. Resolves to null when refused or unavailable. */
  requestPosition(): Promise<Coordinates | null>;
}

export interface LinkOpener {
  /** Opens a `tel:`, `sms:`, `mailto:` or `https:` URL. Rejects with `no_handler_app`. */
  openUrl(url: string): Promise<void>;
}

export interface MonthlyReminder {
  dayOfMonth: number;
  hour: number;
  title: string;
  body: string;
  /** The name of the notification channel in Android's settings. */
  channelName: string;
}

export interface ReminderScheduler {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Replaces any reminder that is already scheduled. */
  scheduleReminder(reminder: MonthlyReminder): Promise<void>;
  cancelReminder(): Promise<void>;
  /** Calls `listener` when the user taps the reminder, including a tap that launched the app. */
  subscribeToTaps(listener: () => void): Unsubscribe;
}

export interface SharedFile {
  fileName: string;
  mimeType: 'text/csv' | 'application/json';
  content: string;
}

export interface ShareSheet {
  sharePdf(document: { fileName: string; html: string }): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Deletes the copy of the last shared file, which outlives the sheet for the receiving app. */
  deleteSharedFiles(): Promise<void>;
}

export interface DeviceLocale {
  getPreferredLanguage(): Language;
  /** Sets the layout direction for `language`. On a phone, a change reloads the app. */
  applyLayoutDirection(language: Language): Promise<void>;
}

export interface Haptics {
  notifySuccess(): void;
}
