import { once } from 'node:events';
import { createTransport } from 'nodemailer';
import { isEmailContact } from '@/domain/records/user';
import { ApiError } from '@/server/http/apiError';
import { isLoopbackUrl, type Settings } from '@/server/settings';
import type { Message } from './messages';

const KANNEL_ACCEPTED_STATUS = 202;
const KANNEL_UCS2_CODING = '2';

async function sendEmail(settings: Settings, address: string, message: Message): Promise<void> {
  const url = new URL(settings.SMTP_URL);
  const timeoutMs = settings.DELIVERY_TIMEOUT_MS;
  const transport = createTransport({
    host: url.hostname.replace(/^\[|\]$/g, ''),
    port: Number(url.port) || undefined,
    secure: url.protocol === 'smtps:',
    requireTLS: url.searchParams.get('requireTLS') === 'true',
    ignoreTLS: isLoopbackUrl(url) && !url.searchParams.has('requireTLS'),
    auth: url.username
      ? { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) }
      : undefined,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });

  // Nodemailer's timeouts apply to each SMTP step. This one bounds the whole exchange.
  const deadline = AbortSignal.timeout(timeoutMs);
  await Promise.race([
    transport.sendMail({
      from: settings.MAIL_FROM,
      to: address,
      subject: message.subject,
      text: message.emailText,
    }),
    once(deadline, 'abort'),
  ]);
  deadline.throwIfAborted();
}

/** Speaks Kannel's `sendsms` protocol. */
async function sendSms(settings: Settings, phone: string, message: Message): Promise<void> {
  if (!settings.SMS_GATEWAY_URL) {
    throw new ApiError('sms_unavailable', 'SMS_GATEWAY_URL is not set');
  }
  const url = new URL(settings.SMS_GATEWAY_URL);
  url.searchParams.set('to', phone);
  url.searchParams.set('text', message.smsText);
  url.searchParams.set('charset', 'UTF-8');
  url.searchParams.set('coding', KANNEL_UCS2_CODING);

  const response = await fetch(url, {
    redirect: 'error',
    signal: AbortSignal.timeout(settings.DELIVERY_TIMEOUT_MS),
  });
  await response.body?.cancel();
  if (response.status !== KANNEL_ACCEPTED_STATUS) {
    throw Object.assign(new Error('The SMS gateway refused the message'), {
      code: `HTTP_${response.status}`,
    });
  }
}

/** Sends by e-mail or SMS. Rejects with `delivery_failed` within `DELIVERY_TIMEOUT_MS`. */
export async function sendMessage(
  settings: Settings,
  contact: string,
  message: Message,
): Promise<void> {
  const sendByChannel = isEmailContact(contact) ? sendEmail : sendSms;
  try {
    await sendByChannel(settings, contact, message);
  } catch (cause) {
    throw new ApiError(
      'delivery_failed',
      'The mail server or SMS gateway did not accept the message',
      { cause },
    );
  }
}
