import { injectFaults, NO_FAULTS } from '@/dev/standIns/faultInjection';
import { meEndpoints } from '@/domain/api/me';

const api = { sendRequest: async () => 'response' };

function sendRequest(faults, token?: string) {
  return injectFaults(api, () => ({ ...NO_FAULTS, ...faults })).sendRequest(
    meEndpoints.get,
    {},
    token,
  );
}

afterEach(() => jest.useRealTimers());

test('the failure switch rejects as an unreachable server does', async () => {
  await expect(sendRequest({ failure: true })).rejects.toMatchObject({ code: 'network' });
});

test('the 401 switch rejects a request that has a token', async () => {
  await expect(sendRequest({ unauthorized: true }, 'token')).rejects.toMatchObject({
    code: 'unauthorized',
  });
});

test('the 401 switch passes on a request without a token, so sign-in still works', async () => {
  expect(await sendRequest({ unauthorized: true })).toBe('response');
});

test('the delay switch delays a request by three seconds', async () => {
  jest.useFakeTimers({ now: 0 });
  const responseTime = sendRequest({ delay: true }).then(() => Date.now());
  await jest.runAllTimersAsync();
  expect(await responseTime).toBe(3000);
});
