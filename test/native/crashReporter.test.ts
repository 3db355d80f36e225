import { inspect } from 'node:util';

const SENTINEL_VALUES = ['dana@example.org', '+972522345678', '32.81841', 'Corner Café', '17:00'];
const SENTINEL_TEXT = SENTINEL_VALUES.join(' ');
const STACK_FRAME = '    at saveShift (address at index.android.bundle:1:2345)';

/** The real Crashlytics JavaScript runs on top of this native module. */
const mockNativeCrashlytics = {
  isCrashlyticsCollectionEnabled: true,
  isErrorGenerationOnJSCrashEnabled: true,
  isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
  recordErrorPromise: jest.fn(async () => {}),
  logPromise: jest.fn(async () => {}),
  setAttribute: jest.fn(async () => {}),
};
const mockConnect = jest.fn((Module) => new Module());
const mockExtra = { hasFirebase: true };

jest.mock('@react-native-firebase/app', () => ({}));
jest.mock('@react-native-firebase/app/dist/module/internal', () => ({
  FirebaseModule: class {
    native = mockNativeCrashlytics;
  },
  getOrCreateModularInstance: mockConnect,
}));
jest.mock('expo-constants', () => ({ expoConfig: { extra: mockExtra } }));

const reactNativeHandler = jest.fn();
global.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };

function installFreshReporter({ hasFirebase = true } = {}) {
  jest.resetModules();
  mockExtra.hasFirebase = hasFirebase;
  ErrorUtils.setGlobalHandler(reactNativeHandler);
  return jest.requireActual('@/services/device/crashReporter').installCrashReporter();
}

function createHermesError(message: string, properties = {}) {
  return Object.assign(new TypeError(message), {
    stack: `TypeError: ${message}\n${STACK_FRAME}`,
    ...properties,
  });
}

/** Resolves to everything that was passed to native code, as text. */
async function getReportedText() {
  await new Promise((resolve) => setTimeout(resolve));
  const { recordErrorPromise, logPromise, setAttribute } = mockNativeCrashlytics;
  const calls = [recordErrorPromise, logPromise, setAttribute, reactNativeHandler].flatMap(
    ({ mock }) => mock.calls,
  );
  return calls.map((call) => inspect(call, { depth: null })).join();
}

const THROWN_VALUES = {
  'a message': createHermesError(SENTINEL_TEXT),
  'a message line shaped like a frame': createHermesError(
    'Bad note\n    at cafe (dana@example.org:17:00)',
  ),
  'a message that was later replaced': createHermesError(`Bad note\n${SENTINEL_TEXT}`, {
    message: 'Failed',
  }),
  'a name, a cause and a property': createHermesError('Failed', {
    name: SENTINEL_TEXT,
    cause: new Error(SENTINEL_TEXT),
    body: SENTINEL_TEXT,
  }),
  'a thrown string': SENTINEL_TEXT,
  'a thrown object': { message: SENTINEL_TEXT, stack: SENTINEL_TEXT },
};

const REPORT_PATHS = {
  reportError: (error, reporter) => reporter.reportError(error),
  'a fatal error': (error) => ErrorUtils.getGlobalHandler()(error, true),
  'a non-fatal error': (error) => ErrorUtils.getGlobalHandler()(error, false),
  'an unhandled rejection': (error) =>
    global.HermesInternal.enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, error),
};

describe.each(Object.entries(REPORT_PATHS))('%s', (_path, report) => {
  test.each(Object.entries(THROWN_VALUES))(
    'is reported without the personal values in %s',
    async (_description, error) => {
      await report(error, installFreshReporter());
      const reportedText = await getReportedText();
      expect(reportedText).toContain('Error');
      expect(SENTINEL_VALUES.filter((value) => reportedText.includes(value))).toEqual([]);
    },
  );
});

test("a report has the error's type and frames", async () => {
  installFreshReporter().reportError(createHermesError(SENTINEL_TEXT));
  await getReportedText();
  expect(mockNativeCrashlytics.recordErrorPromise.mock.calls).toMatchObject([
    [{ message: 'TypeError', frames: [{ fn: 'saveShift', line: 1, col: 2345 }] }],
  ]);
});

test('a build without Firebase never connects to Crashlytics', () => {
  installFreshReporter({ hasFirebase: false }).reportError(new Error('Failed'));
  expect(mockConnect).not.toHaveBeenCalled();
});

test('a failure to start Firebase does not throw', () => {
  mockConnect.mockImplementationOnce(() => {
    throw new Error('No Firebase App has been created');
  });
  expect(() => installFreshReporter().reportError(new Error('Failed'))).not.toThrow();
});
