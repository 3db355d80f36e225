import { helpEndpoints } from '@/domain/api/help';
import { AppError } from '@/services/appError';
import { baseApi, createQueryFn } from '@/store/api/baseApi';
import { sendAuthorizedRequest } from '@/store/api/sendAuthorizedRequest';
import { selectJobLogs } from '@/store/records/recordsSlice';
import { saveRecord } from '@/store/records/recordThunks';
import { signOut } from '@/store/session/endSession';
import { startContactChange, updateProfile, verifyContactChange } from '@/store/session/profile';
import { selectUser, selectWelcomeReason } from '@/store/session/sessionSlice';
import { selectPreferences, updatePreferences } from '@/store/settings/preferences';
import { selectHelpDraft, selectPosition, updateUserSettings } from '@/store/settings/userSettings';
import { setUpPhones } from './support/setUpPhones';
import type { TestPhone } from './support/testPhone';

const {
  createContact,
  createPhoneWithShift,
  createPhoneWithUnsentShift,
  createSignedInPhone,
  expireTokens,
  listServerShifts,
  queryDatabase,
  waitForCode,
} = setUpPhones();

const SETTINGS = {
  position: { lat: 32.08531, lng: 34.78177 },
  helpDraft: { id: 'draft', topic: null, workplaceId: null, body: 'My boss', shareData: false },
};

describe('sign-out', () => {
  test('with everything backed up, it leaves no personal value in storage', async () => {
    const { phone, user } = await createPhoneWithShift();
    await phone.dispatch(signOut());
    expect(phone.storage.dump()).not.toContain(user.id);
    expect(phone.secureStorage.values.size).toBe(0);
  });

  test('it asks the server to revoke the token', async () => {
    const { phone, user } = await createSignedInPhone();
    const revocation = phone.holdNextResponse('POST /auth/sign-out');
    await phone.dispatch(signOut());
    await revocation.received;
    expect(await queryDatabase('select 1 from sessions where user_id = $1', [user.id])).toEqual([]);
  });

  test('it keeps an unsent shift and clears an acknowledged one', async () => {
    const { phone, shift, unsentShift } = await createPhoneWithUnsentShift();
    await phone.dispatch(signOut());
    expect(phone.storage.dump()).toContain(unsentShift.id);
    expect(phone.storage.dump()).not.toContain(shift.id);
  });

  test('an unsent shift goes out when its user signs in again', async () => {
    const { phone, contact, shift, unsentShift } = await createPhoneWithUnsentShift();
    await phone.dispatch(signOut());
    await phone.launch();
    phone.setOnline(true);

    await phone.signIn(contact);

    expect(phone.listShifts()).toEqual([shift, unsentShift]);
    expect(await listServerShifts(contact)).toEqual([shift, unsentShift]);
  });

  test('it fails when the token cannot be removed', async () => {
    const { phone, user } = await createSignedInPhone();
    phone.secureStorage.failOn('removeItem');
    await expect(phone.dispatch(signOut())).rejects.toMatchObject({ code: 'storage_failed' });
    expect(phone.select(selectUser)).toEqual(user);
  });
});

describe('tokens', () => {
  test('a 401 returns to Welcome and hides the records', async () => {
    const { phone, user } = await createPhoneWithShift();
    await expireTokens(user.id);
    await phone.sync();
    expect(phone.select(selectUser)).toBeNull();
    expect(phone.select(selectWelcomeReason)).toBe('sessionExpired');
    expect(phone.select(selectJobLogs)).toEqual([]);
  });

  test('a 401 loses no unsent shift', async () => {
    const { phone, user, contact, shift, unsentShift } = await createPhoneWithUnsentShift();
    await expireTokens(user.id);
    phone.setOnline(true);
    await phone.sync();
    await phone.signIn(contact);
    expect(await listServerShifts(contact)).toEqual([shift, unsentShift]);
  });

  test('a server outage signs nobody out', async () => {
    const { phone, user } = await createSignedInPhone();
    phone.interceptRequest = () => Promise.reject(new AppError('service_unavailable'));
    await phone.sync();
    expect(phone.select(selectUser)).toEqual(user);
  });

  test('a token that outlived a reinstall is dropped', async () => {
    const { phone } = await createSignedInPhone();
    phone.storage.values.clear();
    await phone.launch();
    expect(phone.select(selectUser)).toBeNull();
    expect(phone.secureStorage.values.size).toBe(0);
  });
});

describe('another user on the same phone', () => {
  const { listHelp } = baseApi.injectEndpoints({
    endpoints: (build) => ({
      listHelp: build.query({ queryFn: createQueryFn(helpEndpoints.list) }),
    }),
  }).endpoints;
  const createHelpRequest = sendAuthorizedRequest(helpEndpoints.create, {
    body: { topic: 'pay', body: 'A private matter' },
  });

  async function switchUser(phone: TestPhone) {
    const contact = createContact();
    await phone.dispatch(signOut());
    phone.setOnline(true);
    await phone.signIn(contact);
    return contact;
  }

  test("neither sees nor sends the first user's unsent shift", async () => {
    const { phone, unsentShift } = await createPhoneWithUnsentShift();
    await switchUser(phone);
    expect(JSON.stringify(phone.store.getState())).not.toContain(unsentShift.id);
    expect(JSON.stringify(phone.requests)).not.toContain(unsentShift.id);
  });

  test("leaves the first user's unsent shift for their return", async () => {
    const { phone, contact, shift, unsentShift } = await createPhoneWithUnsentShift();
    await switchUser(phone);
    await phone.dispatch(signOut());
    await phone.signIn(contact);
    expect(await listServerShifts(contact)).toEqual([shift, unsentShift]);
  });

  test("does not see the first user's position or help draft", async () => {
    const { phone } = await createSignedInPhone();
    await phone.dispatch(updateUserSettings(SETTINGS));
    await switchUser(phone);
    expect(phone.select(selectPosition)).toBeNull();
    expect(phone.select(selectHelpDraft)).toBeNull();
  });

  test.each(['PUT /shifts', 'GET /sync', 'GET /me'])(
    "gets nothing from the first user's late response to %s",
    async (route) => {
      const { phone, user, unsentShift } = await createPhoneWithUnsentShift();
      const response = phone.holdNextResponse(route);
      phone.setOnline(false, { isServerReachable: true });
      const firstUserSync = phone.sync();
      await response.received;

      await switchUser(phone);
      response.release();
      await firstUserSync;

      expect(JSON.stringify(phone.store.getState())).not.toMatch(
        new RegExp(`${user.id}|${unsentShift.id}`),
      );
    },
  );

  test("does not send the rest of the first user's interrupted run", async () => {
    const { phone, job, unsentShift } = await createPhoneWithUnsentShift();
    await phone.dispatch(saveRecord('workplaces', { ...job, hourlyWage: 33 }, job.id));
    const response = phone.holdNextResponse('PUT /workplaces');
    phone.setOnline(false, { isServerReachable: true });
    const firstUserSync = phone.sync();
    await response.received;

    await switchUser(phone);
    response.release();
    await firstUserSync;

    expect(JSON.stringify(phone.requests)).not.toContain(unsentShift.id);
  });

  test("is not signed out by the first user's late 401", async () => {
    const { phone, user } = await createSignedInPhone();
    await expireTokens(user.id);
    const response = phone.holdNextResponse('GET /help');
    const query = phone.dispatch(listHelp.initiate({}));
    await response.received;

    const contact = await switchUser(phone);
    response.release();
    await query;
    await phone.sync();

    expect(phone.select(selectUser)).toMatchObject({ contact });
  });

  test("does not see the first user's fetched help requests", async () => {
    const { phone } = await createSignedInPhone();
    const request = await phone.dispatch(createHelpRequest);
    expect(await phone.dispatch(listHelp.initiate({})).unwrap()).toEqual([request]);
    await switchUser(phone);
    expect(JSON.stringify(phone.store.getState())).not.toContain(request.body);
  });
});

describe('profile and settings', () => {
  test('a profile edit is available offline after a restart', async () => {
    const { phone } = await createSignedInPhone();
    await phone.dispatch(updateProfile({ name: 'Dana' }));
    phone.setOnline(false);
    await phone.launch();
    expect(phone.select(selectUser)).toMatchObject({ name: 'Dana' });
  });

  test('a slow refresh does not undo a profile edit', async () => {
    const { phone } = await createSignedInPhone();
    const response = phone.holdNextResponse('GET /me');
    const sync = phone.sync();
    await response.received;

    await phone.dispatch(updateProfile({ name: 'Dana' }));
    response.release();
    await sync;

    expect(phone.select(selectUser)).toMatchObject({ name: 'Dana' });
  });

  test('a change of role arrives with the next sync', async () => {
    const { phone, user } = await createSignedInPhone();
    await queryDatabase("update users set role = 'staff' where id = $1", [user.id]);
    await phone.sync();
    expect(phone.select(selectUser)).toMatchObject({ role: 'staff' });
  });

  test('a verified contact replaces the old one', async () => {
    const { phone, user } = await createSignedInPhone();
    const contact = createContact();
    const { challengeId } = await phone.dispatch(startContactChange({ contact }));
    await phone.dispatch(verifyContactChange({ challengeId, code: await waitForCode(contact) }));
    expect(phone.select(selectUser)).toMatchObject({ id: user.id, contact });
  });

  test("the user's settings survive a restart", async () => {
    const { phone } = await createSignedInPhone();
    await phone.dispatch(updateUserSettings(SETTINGS));
    await phone.launch();
    expect(phone.select(selectPosition)).toEqual(SETTINGS.position);
    expect(phone.select(selectHelpDraft)).toEqual(SETTINGS.helpDraft);
  });

  test("the device's preferences survive a sign-out and a restart", async () => {
    const { phone } = await createSignedInPhone();
    await phone.dispatch(updatePreferences({ appearance: 'dark', language: 'he' }));
    await phone.dispatch(signOut());
    await phone.launch();
    expect(phone.select(selectPreferences)).toEqual({
      appearance: 'dark',
      accent: 'orange',
      language: 'he',
    });
  });
});
