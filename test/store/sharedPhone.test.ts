import { helpEndpoints } from '@/domain/api/help';
import { baseApi, createQueryFn } from '@/store/api/baseApi';
import { sendAuthorizedRequest } from '@/store/api/sendAuthorizedRequest';
import { saveRecord } from '@/store/records/recordThunks';
import { signOut } from '@/store/session/endSession';
import { selectUser } from '@/store/session/sessionSlice';
import { selectHelpDraft, selectPosition, updateUserSettings } from '@/store/settings/userSettings';
import { SAMPLE_SETTINGS } from './support/sampleRecords';
import { setUpPhones } from './support/setUpPhones';
import type { TestPhone } from './support/testPhone';

const {
  createContact,
  createPhoneWithUnsentShift,
  createSignedInPhone,
  expireTokens,
  listServerShifts,
} = setUpPhones();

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
    await phone.dispatch(updateUserSettings(SAMPLE_SETTINGS));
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
