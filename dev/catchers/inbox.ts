import { EventEmitter, once } from 'node:events';

const DEFAULT_TIMEOUT_MS = 10_000;

export interface CaughtMessage {
  /** An e-mail address or an E.164 phone number, exactly as the sender gave it. */
  recipient: string;
  /** Absent for an SMS. */
  subject?: string;
  text: string;
}

export interface Inbox {
  /** Every message received, oldest first. */
  readonly messages: readonly CaughtMessage[];
  /** Resolves to the oldest message for `recipient` that no earlier call has returned. */
  waitForMessage(recipient: string, timeoutMs?: number): Promise<CaughtMessage>;
  /** Like `waitForMessage`, but skips messages without a sign-in code and resolves to the code. */
  waitForCode(recipient: string, timeoutMs?: number): Promise<string>;
  /** Makes later waits ignore the messages that `recipient` has received so far. */
  markAllRead(recipient: string): void;
  addListener(listener: (message: CaughtMessage) => void): void;
}

export interface Catcher extends Inbox {
  /** The value for the server's `SMTP_URL` or `SMS_GATEWAY_URL` setting. */
  url: string;
  close(): Promise<void>;
}

export function findCode(message: CaughtMessage): string | undefined {
  return /\b\d{6}\b/.exec(message.text)?.[0];
}

export function createInbox(): { inbox: Inbox; addMessage: (message: CaughtMessage) => void } {
  const messages: CaughtMessage[] = [];
  let unreadMessages: CaughtMessage[] = [];
  const emitter = new EventEmitter().setMaxListeners(0);

  function addMessage(message: CaughtMessage): void {
    messages.push(message);
    unreadMessages.push(message);
    emitter.emit('message', message);
  }

  async function waitForMessage(
    recipient: string,
    timeoutMs = DEFAULT_TIMEOUT_MS,
  ): Promise<CaughtMessage> {
    const signal = AbortSignal.timeout(timeoutMs);
    while (true) {
      const index = unreadMessages.findIndex((message) => message.recipient === recipient);
      if (index >= 0) return unreadMessages.splice(index, 1)[0];
      await once(emitter, 'message', { signal }).catch(() => {
        throw new Error(`No message for recipient "${recipient}" within ${timeoutMs} ms`);
      });
    }
  }

  async function waitForCode(recipient: string, timeoutMs?: number): Promise<string> {
    const message = await waitForMessage(recipient, timeoutMs);
    return findCode(message) ?? waitForCode(recipient, timeoutMs);
  }

  function markAllRead(recipient: string): void {
    unreadMessages = unreadMessages.filter((message) => message.recipient !== recipient);
  }

  function addListener(listener: (message: CaughtMessage) => void): void {
    emitter.on('message', listener);
  }

  return { inbox: { messages, waitForMessage, waitForCode, markAllRead, addListener }, addMessage };
}
