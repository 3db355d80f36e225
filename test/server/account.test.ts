import { createUniqueEmail, getBirthDateForAge } from '@/dev/samples/accounts';
import { authEndpoints } from '@/domain/api/auth';
import { helpEndpoints, staffHelpEndpoints } from '@/domain/api/help';
import { meEndpoints } from '@/domain/api/me';
import { syncEndpoint } from '@/domain/api/sync';
import { buildChild, CHILD_KINDS, createWorkplace, writeRecords } from './support/builders';
import { setUpTestServer, type TestUser } from './support/testServer';

const server = setUpTestServer();
let teen: TestUser;

beforeEach(async () => {
  teen = await server.signIn();
});

async function startContactChange(caller: TestUser, contact: string) {
  const challenge = await caller.sendRequest(meEndpoints.startContactChange, { body: { contact } });
  return { ...challenge, code: await server.mail.waitForCode(contact) };
}

describe('profile', () => {
  test('an update keeps the fields that it omits', async () => {
    const profile = {
      name: 'דנה',
      city: 'Haifa',
      prefTypes: ['food'],
      minWage: 32.55,
      maxDistanceKm: 7.5,
    };
    await teen.sendRequest(meEndpoints.update, { body: profile });
    await teen.sendRequest(meEndpoints.update, { body: { language: 'en' } });
    expect(await teen.sendRequest(meEndpoints.get)).toEqual({
      ...teen.user,
      ...profile,
      language: 'en',
    });
  });

  test('an update ignores the role, contact and position', async () => {
    const body = { role: 'staff', contact: createUniqueEmail(), lat: 32.08765, lng: 34.78765 };
    expect(await teen.sendRequest(meEndpoints.update, { body })).toEqual(teen.user);
  });

  test.each([13, 18])('age %d is accepted', async (age) => {
    const body = { birthDate: getBirthDateForAge(age) };
    expect(await teen.sendRequest(meEndpoints.update, { body })).toMatchObject(body);
  });

  test.each([12, 19])('age %d is refused', async (age) => {
    const body = { birthDate: getBirthDateForAge(age) };
    expect(await teen.getFailure(meEndpoints.update, { body })).toBe('400 age_out_of_range');
  });

  test('a user who has turned 19 can still save the profile', async () => {
    const body = { birthDate: getBirthDateForAge(19), city: 'Eilat' };
    await server.runQuery('update users set birth_date = $1 where id = $2', [
      body.birthDate,
      teen.user.id,
    ]);
    expect(await teen.sendRequest(meEndpoints.update, { body })).toMatchObject(body);
  });
});

describe('contact change', () => {
  test('staff cannot change the contact by which their role is revoked', async () => {
    const staff = await server.signInAsStaff();
    const input = { body: { contact: createUniqueEmail() } };
    expect(await staff.getFailure(meEndpoints.startContactChange, input)).toBe('403 forbidden');
  });

  test('the new contact reaches the account, and the old one does not', async () => {
    const contact = createUniqueEmail();
    await teen.sendRequest(meEndpoints.verifyContactChange, {
      body: await startContactChange(teen, contact),
    });
    expect((await server.signIn(contact)).user.id).toBe(teen.user.id);
    expect((await server.signIn(teen.user.contact)).user.id).not.toBe(teen.user.id);
  });

  test("another account's contact is refused, but only after its code", async () => {
    const { user: otherUser } = await server.signIn();
    const body = await startContactChange(teen, otherUser.contact);
    expect(await teen.getFailure(meEndpoints.verifyContactChange, { body })).toBe(
      '409 contact_taken',
    );
  });

  test('its code works neither for a sign-in nor for another account', async () => {
    const otherTeen = await server.signIn();
    const body = await startContactChange(teen, createUniqueEmail());
    expect(await server.anonymous.getFailure(authEndpoints.verify, { body })).toBe(
      '400 code_expired',
    );
    expect(await otherTeen.getFailure(meEndpoints.verifyContactChange, { body })).toBe(
      '400 code_expired',
    );
  });
});

describe('deletion', () => {
  test("no table holds the user's data afterwards", async () => {
    const staff = await server.signInAsStaff();
    await teen.sendRequest(meEndpoints.update, { body: { name: 'sentinel-name' } });
    const workplace = await createWorkplace(teen, { employer: 'sentinel-employer' });
    for (const kind of CHILD_KINDS) {
      await writeRecords(teen, kind, [buildChild(kind, workplace.id)]);
    }
    const { id } = await teen.sendRequest(helpEndpoints.create, {
      body: { topic: 'pay', body: 'sentinel-request' },
    });
    await staff.sendRequest(staffHelpEndpoints.reply, {
      params: { id },
      body: { text: 'sentinel-reply' },
    });
    await startContactChange(teen, 'sentinel-contact@example.org');
    await server.requestCode(teen.user.contact);
    const values = [
      teen.user.id,
      teen.user.contact,
      workplace.id,
      ...['name', 'employer', 'request', 'reply', 'contact'].map((name) => `sentinel-${name}`),
    ];
    const listStoredValues = async () => {
      const dump = await server.dumpRows();
      return values.filter((value) => dump.includes(value));
    };
    expect(await listStoredValues()).toEqual(values);

    await teen.sendRequest(meEndpoints.delete);

    expect(await listStoredValues()).toEqual([]);
  });

  test("the user's other phone gets account_deleted, even after a new sign-up", async () => {
    const otherPhone = await server.signIn(teen.user.contact);
    await teen.sendRequest(meEndpoints.delete);
    await server.signIn(teen.user.contact);
    expect(await otherPhone.getFailure(syncEndpoint)).toBe('401 account_deleted');
  });

  test('token hashes expire 30 days later', async () => {
    await teen.sendRequest(meEndpoints.delete);
    await server.runQuery(
      `update sessions set expires_at = expires_at - interval '721 hours' where user_id is null`,
    );
    expect(await teen.getFailure(syncEndpoint)).toBe('401 unauthorized');
  });

  test("a deleted staff member's replies stay, without the name", async () => {
    const staff = await server.signInAsStaff();
    await staff.sendRequest(meEndpoints.update, { body: { name: 'Ruth' } });
    const { id } = await teen.sendRequest(helpEndpoints.create, {
      body: { topic: 'pay', body: 'Hi' },
    });
    await staff.sendRequest(staffHelpEndpoints.reply, { params: { id }, body: { text: 'Hello' } });
    await staff.sendRequest(meEndpoints.delete);
    expect(await teen.sendRequest(helpEndpoints.list)).toMatchObject([
      { replies: [{ text: 'Hello', by: '' }] },
    ]);
  });
});
