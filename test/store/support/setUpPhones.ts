import { saveRecord } from '@/store/records/recordThunks';
import { runQuery } from '@/test/support/testDatabase';
import { buildShift, SAMPLE_JOB } from './sampleRecords';
import { startTestBackend, type TestBackend } from './testBackend';
import { TestPhone } from './testPhone';

/** Registers the hooks that give a test file its backend and terminate each test's phones. */
export function setUpPhones() {
  let backend: TestBackend;
  const phones: TestPhone[] = [];

  beforeAll(async () => {
    backend = await startTestBackend();
  });
  afterEach(() => phones.splice(0).forEach((phone) => phone.terminate()));
  afterAll(() => backend.close());

  function createPhone() {
    const phone = new TestPhone(backend);
    phones.push(phone);
    return phone;
  }

  /** Without `contact`, the account is new. */
  async function createSignedInPhone(contact = backend.createContact()) {
    const phone = createPhone();
    await phone.launch();
    const user = await phone.signIn(contact);
    return { phone, user, contact };
  }

  /** A new account with one job and one shift, both backed up. */
  async function createPhoneWithShift() {
    const account = await createSignedInPhone();
    const job = await account.phone.dispatch(saveRecord('workplaces', SAMPLE_JOB));
    const shift = await account.phone.dispatch(
      saveRecord('shifts', buildShift(job.id, { note: 'backed up' })),
    );
    await account.phone.sync();
    return { ...account, job, shift };
  }

  /** `createPhoneWithShift`, then offline with a second shift that the server lacks. */
  async function createPhoneWithUnsentShift() {
    const account = await createPhoneWithShift();
    account.phone.setOnline(false);
    const unsentShift = await account.phone.dispatch(
      saveRecord('shifts', buildShift(account.job.id, { date: '2025-05-06', note: 'unsent' })),
    );
    return { ...account, unsentShift };
  }

  /** `createPhoneWithShift`, with a second phone of the same user. */
  async function createTwoPhones() {
    const account = await createPhoneWithShift();
    const { phone: otherPhone } = await createSignedInPhone(account.contact);
    return { ...account, otherPhone };
  }

  /** The shifts that a new phone downloads for `contact`. */
  async function listServerShifts(contact: string) {
    const { phone } = await createSignedInPhone(contact);
    return phone.listShifts();
  }

  const queryDatabase = (text: string, values?: unknown[]) =>
    runQuery(backend.databaseUrl, text, values);

  return {
    createPhone,
    createSignedInPhone,
    createPhoneWithShift,
    createPhoneWithUnsentShift,
    createTwoPhones,
    listServerShifts,
    queryDatabase,
    createContact: () => backend.createContact(),
    waitForCode: (contact: string) => backend.waitForCode(contact),
    getDatabaseUrl: () => backend.databaseUrl,
    expireTokens: (userId: string) =>
      queryDatabase('update sessions set expires_at = now() - $1::interval where user_id = $2', [
        '1 day',
        userId,
      ]),
  };
}
