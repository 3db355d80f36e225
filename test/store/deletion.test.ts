import { AppError } from '@/services/appError';
import { refreshAds } from '@/store/caches/cacheThunks';
import { deleteMyData } from '@/store/session/deletion';
import { signOut } from '@/store/session/endSession';
import { selectUser, selectWelcomeReason } from '@/store/session/sessionSlice';
import { updatePreferences } from '@/store/settings/preferences';
import { updateUserSettings } from '@/store/settings/userSettings';
import { setUpPhones } from './support/setUpPhones';
import type { TestPhone } from './support/testPhone';

const {
  createContact,
  createPhoneWithShift,
  createPhoneWithUnsentShift,
  createTwoPhones,
  expireTokens,
  listServerShifts,
  queryDatabase,
} = setUpPhones();

async function hasAccount(userId: string) {
  const rows = await queryDatabase('select 1 from users where id = $1', [userId]);
  return rows.length > 0;
}

function listStoredKeys(phone: TestPhone) {
  return [...phone.storage.values.keys(), ...phone.secureStorage.values.keys()];
}

function waitUntilDeleted(phone: TestPhone) {
  return phone.waitUntil((state) => selectWelcomeReason(state) === 'deleted');
}

async function deleteWhileOffline() {
  const account = await createPhoneWithUnsentShift();
  await account.phone.dispatch(deleteMyData());
  return account;
}

describe('online', () => {
  test('the account is deleted and both storages are empty', async () => {
    const { phone, user } = await createPhoneWithShift();
    const position = { lat: 32.08, lng: 34.78 };
    await phone.dispatch(updateUserSettings({ position }));
    await phone.dispatch(updatePreferences({ accent: 'indigo' }));
    await phone.dispatch(refreshAds(position, 10));

    await phone.dispatch(deleteMyData());
    await waitUntilDeleted(phone);

    expect(await hasAccount(user.id)).toBe(false);
    expect(listStoredKeys(phone)).toEqual([]);
  });

  test("the user's other phone wipes itself at its next sync", async () => {
    const { phone, otherPhone } = await createTwoPhones();
    await phone.dispatch(deleteMyData());
    await waitUntilDeleted(phone);

    await otherPhone.sync();

    expect(otherPhone.select(selectWelcomeReason)).toBe('deleted');
    expect(listStoredKeys(otherPhone)).toEqual([]);
  });

  test.each(['GET /sync', 'GET /library'])(
    'a late response to %s writes nothing back',
    async (route) => {
      const { phone } = await createPhoneWithUnsentShift();
      await phone.launch();
      const response = phone.holdNextResponse(route);
      phone.setOnline(false, { isServerReachable: true });
      const sync = phone.sync();
      await response.received;

      await phone.dispatch(deleteMyData());
      await waitUntilDeleted(phone);
      response.release();
      await sync;

      expect(listStoredKeys(phone)).toEqual([]);
    },
  );

  test("a sibling's unsent shift on the same phone is kept", async () => {
    const { phone, contact, shift, unsentShift } = await createPhoneWithUnsentShift();
    await phone.dispatch(signOut());
    phone.setOnline(true);
    await phone.signIn(createContact());

    await phone.dispatch(deleteMyData());
    await phone.signIn(contact);

    expect(await listServerShifts(contact)).toEqual([shift, unsentShift]);
  });

  test('nothing is wiped when the deletion cannot be queued', async () => {
    const { phone, shift } = await createPhoneWithShift();
    phone.secureStorage.failOn('setItem');
    await expect(phone.dispatch(deleteMyData())).rejects.toMatchObject({ code: 'storage_failed' });
    expect(phone.listShifts()).toEqual([shift]);
  });
});

describe('offline', () => {
  test('the phone is wiped at once, and only the pending deletion remains', async () => {
    const { phone, user } = await deleteWhileOffline();
    expect(listStoredKeys(phone)).toEqual(['pendingDeletions']);
    expect(JSON.stringify(phone.store.getState())).not.toContain(user.id);
    expect(phone.select(selectWelcomeReason)).toBe('deletionPending');
  });

  test('the deletion is delivered on reconnect, after a restart', async () => {
    const { phone, user } = await deleteWhileOffline();
    await phone.launch();
    phone.setOnline(true);
    await waitUntilDeleted(phone);
    expect(await hasAccount(user.id)).toBe(false);
  });

  test("the deletion outlasts another user's sign-in, and deletes only its own account", async () => {
    const { phone, user } = await deleteWhileOffline();
    phone.interceptRequest = ({ route }, send) =>
      route === 'DELETE /me' ? Promise.reject(new AppError('network')) : send();
    phone.setOnline(true);
    const sibling = await phone.signIn(createContact());

    phone.clearInterceptor();
    await phone.sync();

    expect(await hasAccount(user.id)).toBe(false);
    expect(await hasAccount(sibling.id)).toBe(true);
    expect(phone.select(selectUser)).toEqual(sibling);
  });

  test('a deletion whose response was lost completes on retry', async () => {
    const { phone } = await deleteWhileOffline();
    phone.dropResponses('DELETE /me');
    phone.setOnline(false, { isServerReachable: true });
    await phone.sync();
    expect(phone.select(selectWelcomeReason)).toBe('deletionPending');

    await phone.sync();
    expect(phone.select(selectWelcomeReason)).toBe('deleted');
  });

  test('signing in again before delivery gives a new, empty account', async () => {
    const { phone, user, contact } = await deleteWhileOffline();
    phone.setOnline(false, { isServerReachable: true });
    const newUser = await phone.signIn(contact);
    expect(newUser.id).not.toBe(user.id);
    expect(phone.listShifts()).toEqual([]);
  });

  test("when the token expired, the user's next sign-in completes the deletion", async () => {
    const { phone, user, contact } = await deleteWhileOffline();
    await expireTokens(user.id);
    phone.setOnline(true);
    await phone.waitUntil((state) => selectWelcomeReason(state) === 'deletionNeedsSignIn');

    await expect(phone.signIn(contact)).rejects.toMatchObject({ code: 'account_deleted' });

    expect(await hasAccount(user.id)).toBe(false);
  });

  test('an interrupted wipe is completed at the next launch', async () => {
    const { phone, user } = await createPhoneWithUnsentShift();
    phone.storage.failOn('removeItem');
    await phone.dispatch(deleteMyData());

    phone.storage.clearFaults();
    await phone.launch();

    expect(phone.select(selectUser)).toBeNull();
    expect(phone.storage.dump()).not.toContain(user.id);
  });
});
