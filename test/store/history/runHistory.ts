import { syncEndpoint } from '@/domain/api/sync';
import { AppError } from '@/services/appError';
import { sendAuthorizedRequest } from '@/store/api/sendAuthorizedRequest';
import { signOut } from '@/store/session/endSession';
import { createDeferred } from '../support/deferred';
import type { TestBackend } from '../support/testBackend';
import { type Interceptor, TestPhone } from '../support/testPhone';
import { applyEdit } from './applyEdit';
import { type Edit, SERVER_COUNT, type Step } from './historySteps';
import { createVersionLog, indexRows } from './versionLog';

const UNRELATED_ROUTES = ['GET /me', 'GET /rates', 'GET /library', 'GET /questions'];

/** Fails the requests that carry no records, which would only slow the test. */
function interceptRecordRequests(
  phone: TestPhone,
  interceptor: Interceptor = (_request, send) => send(),
) {
  phone.interceptRequest = (request, send) =>
    UNRELATED_ROUTES.includes(request.route)
      ? Promise.reject(new AppError('network'))
      : interceptor(request, send);
}

/** Runs `steps` on one new user's phones, then lets each phone sync twice without faults. */
export async function runHistory(backend: TestBackend, initialSkewsMs: number[], steps: Step[]) {
  const contact = backend.createContact();
  const versionLog = createVersionLog();
  const phones = initialSkewsMs.map((skewMs, index) => {
    const phone = new TestPhone(backend);
    phone.clockSkewMs = skewMs;
    phone.serverIndex = index % SERVER_COUNT;
    // Turns off automatic runs, so that the history alone decides when a phone syncs.
    phone.setOnline(false, { isServerReachable: true });
    interceptRecordRequests(phone);
    return phone;
  });

  async function launchPhone(phone: TestPhone) {
    await phone.launch();
    versionLog.observePhone(phone);
  }

  function runEdit(phone: TestPhone, edit: Edit) {
    return versionLog.recordEdit(() => applyEdit(phone, edit));
  }

  async function runSync(
    phone: TestPhone,
    { serverIndex, requestIndex, incident }: Step & { type: 'sync' },
  ) {
    const paused = createDeferred();
    const resumed = createDeferred();
    let requestCount = 0;
    phone.serverIndex = serverIndex;
    interceptRecordRequests(phone, async (_request, send) => {
      if (requestCount++ !== requestIndex) {
        return send();
      }
      const response = incident.type === 'lostRequest' ? null : await send();
      if (incident.type === 'lostRequest' || incident.type === 'lostResponse') {
        throw new AppError('network');
      }
      paused.resolve();
      await resumed.promise;
      return response;
    });

    const run = phone.sync();
    await Promise.race([run, paused.promise]);
    interceptRecordRequests(phone);
    if (incident.type === 'restart') {
      return launchPhone(phone);
    }
    if (incident.type === 'editInFlight') {
      await runEdit(phone, incident.edit);
    } else if (incident.type === 'failedWrite') {
      phone.storage.failOn('setItem', 'records');
    }
    resumed.resolve();
    await run;
    phone.storage.clearFaults();
  }

  async function runStep(step: Step) {
    if (step.type === 'syncConcurrently') {
      await Promise.all(phones.map((phone) => phone.sync()));
      return;
    }
    const phone = phones[step.phoneIndex];
    switch (step.type) {
      case 'edit':
        return runEdit(phone, step.edit);
      case 'sync':
        return runSync(phone, step);
      case 'restart':
        return launchPhone(phone);
      case 'setClock':
        phone.clockSkewMs = step.skewMs;
        return;
      case 'signOutAndIn':
        await phone.dispatch(signOut());
        await phone.signIn(contact);
    }
  }

  try {
    for (const phone of phones) {
      await launchPhone(phone);
      await phone.signIn(contact);
      // The later phones download this job and shift, so the first step can already conflict.
      if (phone === phones[0]) {
        await runEdit(phone, { name: 'addJob', targetIndex: 0, isWriteFailing: false });
        await runEdit(phone, { name: 'addShift', targetIndex: 0, isWriteFailing: false });
        await phone.sync();
      }
    }
    const settlingSteps: Step[] = [{ type: 'syncConcurrently' }, { type: 'syncConcurrently' }];
    for (const step of [...steps, ...settlingSteps]) {
      await runStep(step);
    }
    const fullRead = await phones[0].dispatch(
      sendAuthorizedRequest(syncEndpoint, { query: { since: 0 } }),
    );
    return {
      phones,
      serverRows: indexRows(fullRead),
      latestVersions: versionLog.groupLatestVersions(),
    };
  } finally {
    phones.forEach((phone) => phone.terminate());
  }
}
