import { AppError } from '@/services/appError';
import { selectJobLogs } from '@/store/records/recordsSlice';
import { signOut } from '@/store/session/endSession';
import { startContactChange, updateProfile, verifyContactChange } from '@/store/session/profile';
import { selectUser, selectWelcomeReason } from '@/store/session/sessionSlice';
import { selectPreferences, updatePreferences } from '@/store/settings/preferences';
import { selectHelpDraft, selectPosition, updateUserSettings } from '@/store/settings/userSettings';
import { SAMPLE_SETTINGS } from './support/sampleRecords';
import { setUpPhones } from './support/setUpPhones';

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
    await phone.dispatch(updateUserSettings(SAMPLE_SETTINGS));
    await phone.launch();
    expect(phone.select(selectPosition)).toEqual(SAMPLE_SETTINGS.position);
    expect(phone.select(selectHelpDraft)).toEqual(SAMPLE_SETTINGS.helpDraft);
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
