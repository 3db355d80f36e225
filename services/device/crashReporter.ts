import Constants from 'expo-constants';
import { scrubError } from './scrubError';
import type { CrashReporter } from './types';

type CrashlyticsModule = typeof import('@react-native-firebase/crashlytics');

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(rejectionId: number, reason: unknown): void;
  }): void;
};

const disabledCrashReporter: CrashReporter = { reportError: () => undefined };

function connectToCrashlytics(): CrashReporter {
  try {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import throws in a build without Firebase.
    const firebase: CrashlyticsModule = require('@react-native-firebase/crashlytics');
    const crashlytics = firebase.getCrashlytics();
    return { reportError: (error) => firebase.recordError(crashlytics, scrubError(error)) };
  } catch {
    // A Firebase failure must not stop the app from starting.
    return disabledCrashReporter;
  }
}

/** Reports to Crashlytics if the build has Firebase, including uncaught errors and rejections. */
export function installCrashReporter(): CrashReporter {
  if (!Constants.expoConfig?.extra?.hasFirebase) return disabledCrashReporter;

  // Connecting installs a global handler that sends raw messages, so it is replaced, not chained.
  const reactNativeHandler = ErrorUtils.getGlobalHandler();
  const crashReporter = connectToCrashlytics();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    // React Native turns a fatal error into a native crash, which Crashlytics records by itself.
    if (!isFatal) crashReporter.reportError(error);
    reactNativeHandler(scrubError(error), isFatal);
  });

  // Crashlytics tracks only the Promise polyfill, which React Native does not use on Hermes.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, reason) => crashReporter.reportError(reason),
  });
  return crashReporter;
}
