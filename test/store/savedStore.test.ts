import {
  selectAds,
  selectArticles,
  selectQuestions,
  selectRateTables,
} from '@/store/caches/cachesSlice';
import { selectJobLogs } from '@/store/records/recordsSlice';
import { selectRunningClock } from '@/store/records/runningClocks';
import { selectUser } from '@/store/session/sessionSlice';
import { selectPreferences } from '@/store/settings/preferences';
import { selectHelpDraft, selectPosition } from '@/store/settings/userSettings';
import { selectLostEdits, selectPendingChanges } from '@/store/sync/syncSelectors';
import savedStore from '@/test/fixtures/phone-store-v1.json';
import { setUpPhones } from './support/setUpPhones';

// The fixture is what a phone stored in format version 1. Every later release must open it, so it
// is never regenerated: a new format adds a new fixture.

const { createPhone, createSignedInPhone } = setUpPhones();

async function openSavedStore() {
  const phone = createPhone();
  for (const storageName of ['storage', 'secureStorage'] as const) {
    for (const [key, value] of Object.entries(savedStore[storageName])) {
      phone[storageName].values.set(key, JSON.stringify(value));
    }
  }
  phone.setOnline(false);
  await phone.launch();
  return phone;
}

test('it opens signed in', async () => {
  const phone = await openSavedStore();
  expect(phone.select(selectUser)).toMatchObject({ name: 'Dana', birthDate: '2009-03-14' });
});

test('it has its records of every kind', async () => {
  const phone = await openSavedStore();
  expect(phone.select(selectJobLogs)).toMatchObject([
    {
      workplace: { employer: 'Cafe Tamar', status: 'active' },
      shifts: [{ note: 'משמרת בוקר' }, { note: 'unsent' }],
      leaves: [{ kind: 'sick' }],
      monthChecks: [{ actualPaid: 900 }],
    },
    {
      workplace: { employer: 'Pizza Roma', status: 'ended' },
      shifts: [{ date: '2025-04-07' }],
      settlement: { reason: 'fired', total: 185.73 },
    },
  ]);
});

test('it has its queue, lost edit and running clock', async () => {
  const phone = await openSavedStore();
  const [{ workplace }] = phone.select(selectJobLogs);
  expect(phone.select(selectPendingChanges)).toMatchObject([{ record: { note: 'unsent' } }]);
  expect(phone.select(selectLostEdits)).toMatchObject([{ record: { note: 'lost' } }]);
  expect(phone.select((state) => selectRunningClock(state, workplace.id))).toMatchObject({
    breakMs: 600_000,
  });
});

test('it has its settings and preferences', async () => {
  const phone = await openSavedStore();
  expect(phone.select(selectPosition)).toEqual({ lat: 32.0853, lng: 34.7818 });
  expect(phone.select(selectHelpDraft)).toMatchObject({ body: 'I was paid less' });
  expect(phone.select(selectPreferences)).toMatchObject({ appearance: 'dark', language: 'he' });
});

test('it has its caches', async () => {
  const phone = await openSavedStore();
  const selectors = [selectRateTables, selectArticles, selectQuestions, selectAds];
  expect(selectors.map((selector) => phone.select<unknown[]>(selector).length)).toEqual([
    1, 1, 1, 1,
  ]);
});

test('the server accepts all its records', async () => {
  const savedRecords =
    savedStore.storage[`persist:records:${savedStore.secureStorage.session.userId}`];
  const { phone, user, contact } = await createSignedInPhone();
  phone.storage.values.set(`persist:records:${user.id}`, JSON.stringify(savedRecords));

  await phone.launch();
  await phone.sync();

  const { phone: newPhone } = await createSignedInPhone(contact);
  expect(newPhone.select(selectJobLogs)).toHaveLength(2);
  expect(newPhone.select(selectJobLogs)).toEqual(phone.select(selectJobLogs));
});
