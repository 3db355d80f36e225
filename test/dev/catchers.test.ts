import { createTransport } from 'nodemailer';
import { createInbox } from '@/dev/catchers/inbox';
import { startMailCatcher } from '@/dev/catchers/mailCatcher';
import { startSmsCatcher } from '@/dev/catchers/smsCatcher';

let mailCatcher;
let smsCatcher;

beforeAll(async () => {
  [mailCatcher, smsCatcher] = await Promise.all([startMailCatcher(), startSmsCatcher()]);
});
afterAll(() => Promise.all([mailCatcher.close(), smsCatcher.close()]));

function sendSms(parameters) {
  return fetch(`${smsCatcher.url}&${new URLSearchParams(parameters)}`);
}

test('the mail catcher decodes a Hebrew message sent over SMTP', async () => {
  const message = { to: 'dana@example.org', subject: 'קוד כניסה', text: 'הקוד: 123456' };
  await createTransport(mailCatcher.url).sendMail({ from: 'app@example.org', ...message });
  expect(await mailCatcher.waitForMessage(message.to)).toEqual({
    recipient: message.to,
    subject: message.subject,
    text: expect.stringContaining(message.text),
  });
});

test('the SMS catcher keeps Hebrew sent with coding=2', async () => {
  await sendSms({ to: '+972522345678', text: 'קוד 123456', charset: 'UTF-8', coding: '2' });
  expect((await smsCatcher.waitForMessage('+972522345678')).text).toBe('קוד 123456');
});

test('the SMS catcher replaces Hebrew sent without coding=2, as Kannel does', async () => {
  await sendSms({ to: '+972522345679', text: 'קוד 123456' });
  expect((await smsCatcher.waitForMessage('+972522345679')).text).toBe('??? 123456');
});

test('waitForCode returns each code once, in order', async () => {
  const { inbox, addMessage } = createInbox();
  addMessage({ recipient: 'a', text: 'Code 111111' });
  const codes = Promise.all([inbox.waitForCode('a'), inbox.waitForCode('a')]);
  addMessage({ recipient: 'b', text: 'Code 999999' });
  addMessage({ recipient: 'a', text: 'Code 222222' });
  expect(await codes).toEqual(['111111', '222222']);
});

test('waitForMessage rejects after its timeout', async () => {
  await expect(createInbox().inbox.waitForMessage('a', 5)).rejects.toThrow('within 5 ms');
});
