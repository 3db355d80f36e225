import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { getBirthDateForAge } from '@/dev/samples/accounts';
import { deleteRecord, saveRecord } from '@/store/records/recordThunks';
import { updateProfile } from '@/store/session/profile';
import { selectUser } from '@/store/session/sessionSlice';
import { buildShift, SAMPLE_JOB } from './support/sampleRecords';
import { setUpPhones } from './support/setUpPhones';

const {
  createPhoneWithShift,
  createSignedInPhone,
  createTwoPhones,
  getDatabaseUrl,
  listServerShifts,
  queryDatabase,
} = setUpPhones();

const runCommand = promisify(execFile);
const backupDirectory = mkdtempSync(path.join(tmpdir(), 'shiftworth-backup-'));
const backupPath = path.join(backupDirectory, 'backup.dump');

afterAll(() => rmSync(backupDirectory, { recursive: true }));

function backUpDatabase() {
  return runCommand('pg_dump', ['--format=custom', `--file=${backupPath}`, getDatabaseUrl()]);
}

function restoreDatabase() {
  return runCommand('pg_restore', [
    '--clean',
    '--if-exists',
    `--dbname=${getDatabaseUrl()}`,
    backupPath,
  ]);
}

async function restoreAndRotateEpoch() {
  await restoreDatabase();
  await runCommand('npm', ['run', 'rotate-epoch'], {
    env: { ...process.env, DATABASE_URL: getDatabaseUrl() },
  });
}

test('a phone sends back the additions, edits and deletions that the backup lacked', async () => {
  const { phone, contact, job, shift } = await createPhoneWithShift();
  const deletedShift = await phone.dispatch(saveRecord('shifts', buildShift(job.id)));
  await phone.sync();
  await backUpDatabase();
  const newJob = await phone.dispatch(
    saveRecord('workplaces', { ...SAMPLE_JOB, startDate: '2025-05-02' }),
  );
  const newShift = await phone.dispatch(saveRecord('shifts', buildShift(newJob.id)));
  const editedShift = await phone.dispatch(
    saveRecord('shifts', { ...shift, end: '15:00' }, shift.id),
  );
  await phone.dispatch(deleteRecord('shifts', deletedShift.id));
  await phone.sync();

  await restoreAndRotateEpoch();
  expect(await listServerShifts(contact)).toContainEqual(deletedShift);
  await phone.sync();

  expect(await listServerShifts(contact)).toEqual([newShift, editedShift]);
});

test('a phone reads a write that reuses a revision from before the restore', async () => {
  const { phone, otherPhone, job, shift } = await createTwoPhones();
  await backUpDatabase();
  const lostShift = await phone.dispatch(
    saveRecord('shifts', buildShift(job.id, { date: '2025-05-06' })),
  );
  await phone.sync();

  await restoreAndRotateEpoch();
  const laterShift = await otherPhone.dispatch(
    saveRecord('shifts', buildShift(job.id, { date: '2025-05-07' })),
  );
  await otherPhone.sync();
  await phone.sync();
  await otherPhone.sync();

  expect(phone.listShifts()).toEqual([shift, lostShift, laterShift]);
  expect(otherPhone.listShifts()).toEqual([shift, lostShift, laterShift]);
});

test('a phone whose token is newer than the backup resends after signing in again', async () => {
  const { contact, job } = await createPhoneWithShift();
  await backUpDatabase();
  const { phone } = await createSignedInPhone(contact);
  const lostShift = await phone.dispatch(saveRecord('shifts', buildShift(job.id)));
  await phone.sync();

  await restoreAndRotateEpoch();
  await phone.sync();
  expect(phone.select(selectUser)).toBeNull();
  await phone.signIn(contact);

  expect(await listServerShifts(contact)).toContainEqual(lostShift);
});

test('an account newer than the backup gets its records back after signing in again', async () => {
  await backUpDatabase();
  const { phone, contact, shift } = await createPhoneWithShift();

  await restoreAndRotateEpoch();
  await phone.sync();
  await phone.signIn(contact);

  expect(await listServerShifts(contact)).toEqual([shift]);
});

test('a lost account is recovered after its profile was set up again on another phone', async () => {
  await backUpDatabase();
  const { phone, contact, shift } = await createPhoneWithShift();

  await restoreAndRotateEpoch();
  const { phone: otherPhone } = await createSignedInPhone(contact);
  await otherPhone.dispatch(updateProfile({ birthDate: getBirthDateForAge(17) }));
  await phone.sync();
  await phone.signIn(contact);

  expect(phone.listShifts()).toEqual([shift]);
});

test("without a restore, a contact's next owner inherits no records", async () => {
  const { phone, contact } = await createPhoneWithShift();
  await queryDatabase('delete from users where contact = $1', [contact]);

  await phone.sync();
  await phone.signIn(contact);

  expect(phone.listShifts()).toEqual([]);
});

test('a revision that went backwards triggers the resend without a new epoch', async () => {
  const { phone, contact, job } = await createPhoneWithShift();
  await backUpDatabase();
  const lostShift = await phone.dispatch(saveRecord('shifts', buildShift(job.id)));
  await phone.sync();

  await restoreDatabase();
  await phone.sync();

  expect(await listServerShifts(contact)).toContainEqual(lostShift);
});
