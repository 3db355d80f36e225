import type { CrashReporter } from '@/services/device/types';

/** Logs the whole error, which also fails a browser test. */
export const consoleCrashReporter: CrashReporter = {
  reportError: (error) => console.error('Crash report:', error),
};
