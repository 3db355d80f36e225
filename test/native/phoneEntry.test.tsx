import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEventAsync, renderAsync, screen, within } from '@testing-library/react-native';
import axios from 'axios';
import dayjs from 'dayjs';
import { AppRegistry, Platform } from 'react-native';
import { DATE_FORMAT } from '@/domain/calendar';
import starterRateTables from '@/server/starter/rate-tables.json';
import { createPhoneServices } from '@/services/device/phoneServices';
import { refreshRateTables } from '@/store/caches/cacheThunks';
import { createAppStore } from '@/store/createAppStore';
import { selectJobLogs } from '@/store/records/recordsSlice';
import { saveRecord } from '@/store/records/recordThunks';
import { loadStoredData } from '@/store/session/loadStoredData';
import { verifySignIn } from '@/store/session/signIn';
import { nativePicker } from './support/nativePicker';

const mockKeychain = new Map();
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  getValueWithKeyAsync: async (key) => mockKeychain.get(key) ?? null,
  setValueWithKeyAsync: async (value, key) => mockKeychain.set(key, value),
  deleteValueWithKeyAsync: async (key) => mockKeychain.delete(key),
}));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  getLastNotificationResponse: () => null,
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

// The app's retry and cache timers would otherwise keep Jest running.
jest.useFakeTimers();
const logError = jest.spyOn(console, 'error');

const API_URL = 'https://localhost';
const user = {
  id: randomUUID(),
  role: 'teen',
  contact: 'dana@example.org',
  name: 'Dana',
  birthDate: dayjs().subtract(17, 'years').format(DATE_FORMAT),
  city: 'Haifa',
  prefTypes: [],
  minWage: null,
  maxDistanceKm: 10,
  language: 'en',
  createdAt: new Date().toISOString(),
};

/** Jest has no XMLHttpRequest. Requests that are not listed here fail as if offline. */
const RESPONSES_BY_URL = {
  '/auth/start': { challengeId: randomUUID() },
  '/auth/verify': { token: 'session-token', user },
  '/rates': starterRateTables.map((table) => ({ ...table, id: randomUUID(), version: 1 })),
};
axios.defaults.adapter = async ({ url }) => {
  if (!RESPONSES_BY_URL[url]) throw new Error('Network Error');
  return { status: 200, headers: {}, data: RESPONSES_BY_URL[url] };
};

function loadPhoneEntry() {
  process.env.EXPO_PUBLIC_API_URL = API_URL;
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('@/index');
  const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'main');
  return getRootComponent();
}

const RootComponent = loadPhoneEntry();

beforeEach(async () => {
  mockKeychain.clear();
  await AsyncStorage.clear();
});

afterEach(() => expect(logError).not.toHaveBeenCalled());

/** Opens the phone's storage in a store of its own, as the next launch would. */
async function loadStore() {
  const store = createAppStore({
    ...createPhoneServices(API_URL),
    crashReporter: { reportError: console.error },
  });
  await store.dispatch(loadStoredData());
  return store;
}

async function launchWithJob() {
  const store = await loadStore();
  await store.dispatch(verifySignIn({ challengeId: randomUUID(), code: '123456' }));
  await store.dispatch(
    saveRecord('workplaces', {
      employer: 'Corner Café',
      type: 'food',
      status: 'active',
      startDate: dayjs().subtract(2, 'months').format(DATE_FORMAT),
      hourlyWage: 40,
      travelPerDay: 0,
    }),
  );
  await store.dispatch(refreshRateTables());
  await renderAsync(<RootComponent />);
}

async function pressButton(name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

test('signing in stores the token in the keychain and nowhere else', async () => {
  await renderAsync(<RootComponent />);
  await fireEventAsync.changeText(
    await screen.findByLabelText('Your mobile number'),
    '052-2345678',
  );
  await pressButton('Send code');
  await fireEventAsync.changeText(await screen.findByLabelText('6-digit code'), '123456');
  await pressButton('Sign in');

  expect(await screen.findByRole('button', { name: 'Open menu' })).toBeOnTheScreen();
  expect(mockKeychain.get('session')).toContain('session-token');
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(storedEntries)).not.toContain('session-token');
});

test('a shift entered through the real pickers is stored', async () => {
  const yesterday = dayjs().subtract(1, 'day');
  await launchWithJob();
  await pressButton('Log your first shift');

  await pressButton(/^Date: /);
  await nativePicker.pick(yesterday.toDate());
  await pressButton(/^Start: /);
  await nativePicker.pick(new Date(2024, 0, 15, 14, 10));
  await pressButton(/^End: /);
  await nativePicker.pick(new Date(2024, 0, 15, 18, 40));
  await pressButton('Save');

  await screen.findByRole('button', { name: 'Open menu' });
  const [{ shifts }] = selectJobLogs((await loadStore()).getState());
  expect(shifts).toMatchObject([
    { date: yesterday.format(DATE_FORMAT), start: '14:10', end: '18:40' },
  ]);
});

test('Hours and its menu lead to the payslip', async () => {
  await launchWithJob();
  await pressButton(/Corner Café/);
  await pressButton('Job menu');
  const menu = screen.UNSAFE_getByProps({ visible: true, transparent: true });
  await pressButton(/Payslip simulation/);
  if (Platform.OS === 'ios') await act(async () => menu.props.onDismiss());
  expect(await screen.findByText('Gross total')).toBeOnTheScreen();
});

test.each(['Job board', 'My jobs', 'Library', 'Help', 'Profile'])(
  'the drawer opens %s',
  async (title) => {
    await launchWithJob();
    await pressButton('Open menu');
    const drawer = within(screen.UNSAFE_getByProps({ role: 'navigation' }));
    // The drawer is unhidden by an animation, which does not run in Jest.
    await fireEventAsync.press(drawer.getByText(title, { includeHiddenElements: true }));
    expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  },
);
