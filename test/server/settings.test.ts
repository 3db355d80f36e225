import { parseSettings } from '@/server/settings';

const REQUIRED = {
  DATABASE_URL: 'postgres://shiftworth@db.example.org/shiftworth',
  AUTH_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtps://user:password@mail.example.org',
  MAIL_FROM: 'Shiftworth <no-reply@example.org>',
};

test.each(Object.keys(REQUIRED))('%s is required', (name) => {
  expect(() => parseSettings({ ...REQUIRED, [name]: undefined })).toThrow(`${name}: is required`);
});

test.each([
  ['DATABASE_URL', 'mysql://db.example.org/shiftworth'],
  ['AUTH_SECRET', 'hunter2'],
  ['PORT', '70000'],
  ['PORT', 'eighty'],
  ['HOST', 'http://0.0.0.0'],
  ['SMTP_URL', 'mail.example.org'],
  ['SMTP_URL', 'smtp://user:hunter2@mail.example.org'],
  ['SMTP_URL', 'smtp://127.0.0.1.example.org'],
  ['MAIL_FROM', 'Shiftworth'],
  ['SMS_GATEWAY_URL', 'http://sms.example.org/sendsms'],
  ['SMS_DAILY_BUDGET', '-1'],
  ['TRUSTED_PROXIES', 'true'],
  ['LOG_LEVEL', 'verbose'],
])('%s=%s is refused by name, without its value', (name, value) => {
  const parse = () => parseSettings({ ...REQUIRED, [name]: value });
  expect(parse).toThrow(new RegExp(`^Invalid settings\\. ${name}: .+$`));
  expect(parse).not.toThrow(value);
});

test.each([
  ['SMTP_URL', 'smtp://mail.example.org:587?requireTLS=true'],
  ['SMTP_URL', 'smtp://localhost:25'],
  ['SMS_GATEWAY_URL', 'https://sms.example.org/sendsms?username=a&password=b'],
  ['SMS_GATEWAY_URL', 'http://[::1]:13013/sendsms'],
  ['HOST', '0.0.0.0'],
  ['HOST', '::'],
])('%s=%s is accepted', (name, value) => {
  expect(parseSettings({ ...REQUIRED, [name]: value })[name]).toBe(value);
});

test('an empty optional setting takes its default', () => {
  expect(parseSettings({ ...REQUIRED, PORT: '', HOST: '' })).toMatchObject({
    PORT: 3000,
    HOST: '127.0.0.1',
  });
});
