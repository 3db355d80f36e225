import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { Endpoint } from '@/domain/api/endpoint';
import type { ApiClient } from '@/services/api/apiClient';
import { createHttpApiClient } from '@/services/api/httpApiClient';
import { AppError } from '@/services/appError';
import type { KeyValueStorage } from '@/services/device/types';
import { type AppStore, createAppStore } from '@/store/createAppStore';
import { selectJobLogs } from '@/store/records/recordsSlice';
import { startSignIn, verifySignIn } from '@/store/session/signIn';
import { syncNow } from '@/store/sync/syncThunks';
import type { RootState } from '@/store/types';
import { createDeferred } from './deferred';
import { createMemoryStorage } from './memoryStorage';
import type { TestBackend } from './testBackend';

interface SentRequest {
  /** For example `PUT /shifts`. */
  route: string;
  input: any;
  token?: string;
}
export type Interceptor = (
  request: SentRequest,
  send: (input?: any) => Promise<any>,
) => Promise<any>;

const passThrough: Interceptor = (_request, send) => send();

/** The app's real store and HTTP client on a simulated device. */
export class TestPhone {
  readonly storage = createMemoryStorage();
  readonly secureStorage = createMemoryStorage();
  readonly requests: SentRequest[] = [];
  readonly reportedErrors: unknown[] = [];
  store!: AppStore;
  clockSkewMs = 0;
  serverIndex = 0;
  /** Wraps each request, so that a test can fail, delay or alter it. */
  interceptRequest = passThrough;

  private readonly backend: TestBackend;
  private readonly deviceEvents = new EventEmitter();
  private isOnline = true;
  private isServerReachable = true;
  private process = { isAlive: false };

  constructor(backend: TestBackend) {
    this.backend = backend;
  }

  get dispatch() {
    return this.store.dispatch;
  }

  select<Result>(selector: (state: RootState) => Result) {
    return selector(this.store.getState());
  }

  listShifts() {
    return this.select(selectJobLogs).flatMap((log) => log.shifts);
  }

  /** Starts the app, after terminating any running instance. Only the two storages carry over. */
  launch() {
    this.terminate();
    const process = { isAlive: true };
    this.process = process;

    // A terminated process runs no further code, so its operations never settle.
    const runIfAlive = <Result>(operation: () => Promise<Result>) =>
      process.isAlive ? operation() : new Promise<Result>(() => undefined);
    const connectStorage = (storage: KeyValueStorage): KeyValueStorage => ({
      getItem: (key) => runIfAlive(() => storage.getItem(key)),
      setItem: (key, value) => runIfAlive(() => storage.setItem(key, value)),
      removeItem: (key) => runIfAlive(() => storage.removeItem(key)),
    });
    const clients = this.backend.serverUrls.map((url) => createHttpApiClient(url));

    this.store = createAppStore({
      api: {
        sendRequest: (endpoint, input, token) =>
          runIfAlive(() => this.sendRequest(clients[this.serverIndex], endpoint, input, token)),
      },
      storage: connectStorage(this.storage),
      secureStorage: connectStorage(this.secureStorage),
      clock: { getTime: () => Date.now() + this.clockSkewMs },
      createUuid: randomUUID,
      network: {
        subscribe: (listener) => {
          listener(this.isOnline);
          return this.subscribe('network', listener);
        },
      },
      foreground: { subscribe: (listener) => this.subscribe('foreground', listener) },
      crashReporter: { reportError: (error) => this.reportedErrors.push(error) },
    });
    return this.store.start();
  }

  terminate() {
    this.process.isAlive = false;
    this.store?.stop();
  }

  /** `isOnline` is what the network monitor reports, which can differ from the truth. */
  setOnline(isOnline: boolean, { isServerReachable = isOnline } = {}) {
    this.isOnline = isOnline;
    this.isServerReachable = isServerReachable;
    this.deviceEvents.emit('network', isOnline);
  }

  setForeground(isForeground: boolean) {
    this.deviceEvents.emit('foreground', isForeground);
  }

  async signIn(contact: string) {
    const { challengeId } = await this.dispatch(startSignIn({ contact }));
    const code = await this.backend.waitForCode(contact);
    const user = await this.dispatch(verifySignIn({ challengeId, code }));
    await this.sync();
    return user;
  }

  sync() {
    return this.dispatch(syncNow());
  }

  waitUntil(predicate: (state: RootState) => boolean) {
    return new Promise<void>((resolve) => {
      const check = () => this.select(predicate) && resolve();
      this.store.subscribe(check);
      check();
    });
  }

  clearInterceptor() {
    this.interceptRequest = passThrough;
  }

  /** The server handles the next request to `route`, but its response waits for `release`. */
  holdNextResponse(route: string) {
    const received = createDeferred();
    const released = createDeferred();
    this.interceptRequest = (request, send) => {
      if (request.route !== route) {
        return send();
      }
      this.clearInterceptor();
      return send().finally(() => {
        received.resolve();
        return released.promise;
      });
    };
    return { received: received.promise, release: released.resolve };
  }

  /** The server handles requests to `route`, but their responses never arrive. */
  dropResponses(route: string) {
    this.interceptRequest = async (request, send) => {
      const response = await send();
      if (request.route === route) {
        throw new AppError('network');
      }
      return response;
    };
  }

  private subscribe(eventName: string, listener: (value: boolean) => void) {
    this.deviceEvents.on(eventName, listener);
    return () => void this.deviceEvents.off(eventName, listener);
  }

  private async sendRequest(client: ApiClient, endpoint: Endpoint, input: any, token?: string) {
    if (!this.isServerReachable) {
      throw new AppError('network');
    }
    const request = { route: `${endpoint.method} ${endpoint.url}`, input, token };
    this.requests.push(request);
    return this.interceptRequest(request, (sentInput = input) =>
      client.sendRequest(endpoint, sentInput, token),
    );
  }
}
