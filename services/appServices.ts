import type { ComponentType, Ref } from 'react';
import type { Language } from '@/domain/records/fields';
import type { Appearance } from '@/theme/colors';
import type { ApiClient } from './api/apiClient';
import type {
  Clock,
  CrashReporter,
  DeviceLocale,
  ForegroundMonitor,
  Haptics,
  KeyValueStorage,
  LinkOpener,
  LocationProvider,
  NetworkMonitor,
  ReminderScheduler,
  ShareSheet,
} from './device/types';

/** The picker is open while it is mounted. Values are `YYYY-MM-DD` or `HH:mm`, by `mode`. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

export interface RichTextEditorHandle {
  /** Inserts `text` at the caret. */
  insertText(text: string): void;
}

export interface RichTextEditorProps {
  ref?: Ref<RichTextEditorHandle>;
  label: string;
  initialHtml: string;
  /** The language of the text being edited, which sets its direction. */
  language: Language;
  onChange: (html: string) => void;
}

/** Everything outside the app's own code. An entry point passes it to the root component. */
export interface AppServices {
  api: ApiClient;
  storage: KeyValueStorage;
  /** For tokens. Keys may contain only letters, digits, `.`, `-` and `_`. */
  secureStorage: KeyValueStorage;
  clock: Clock;
  createUuid: () => string;
  network: NetworkMonitor;
  foreground: ForegroundMonitor;
  crashReporter: CrashReporter;
  location: LocationProvider;
  links: LinkOpener;
  reminders: ReminderScheduler;
  shareSheet: ShareSheet;
  locale: DeviceLocale;
  /** Makes the platform's own dialogs and pickers follow the chosen appearance. */
  applyAppearance: (appearance: Appearance) => void;
  haptics: Haptics;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  RichTextEditor: ComponentType<RichTextEditorProps>;
}
