import { readSettings } from './settings';

const REQUIRED = {
  DATABASE_URL: 'postgres://localhost/shop',
  PORT: '8080',
  OPERATOR_TOKEN: 'the-operator-token',
};

test('every missing setting is named at once', () => {
  expect(() => readSettings({})).toThrow(
    'DATABASE_URL is missing\nPORT is missing\nOPERATOR_TOKEN is missing',
  );
});

test('a blank operator token counts as missing', () => {
  expect(() => readSettings({ ...REQUIRED, OPERATOR_TOKEN: ' ' })).toThrow(
    'OPERATOR_TOKEN is missing',
  );
});

test('the three required settings are enough', () => {
  expect(readSettings(REQUIRED)).toMatchObject({ ...REQUIRED, PORT: 8080 });
});

test.each([
  [{ OPERATOR_TOKEN: 'x' }, 'OPERATOR_TOKEN must have at least 16 characters'],
  [{ PORT: 'eighty' }, 'PORT must be a whole number'],
  [{ PORT: '70000' }, 'PORT must be at most 65535'],
  [{ REQUESTS_PER_MINUTE: '0' }, 'REQUESTS_PER_MINUTE must not be 0'],
  [{ TRUST_PROXY: '1' }, 'TRUST_PROXY must be IP addresses, ranges or "loopback"'],
  [{ SMTP_URL: 'localhost' }, 'SMTP_URL must start with smtp:// or smtps://'],
  [{ SMTP_URL: 'smtp://localhost' }, 'MAIL_FROM is missing'],
])('%j is refused with "%s"', (settings, message) => {
  expect(() => readSettings({ ...REQUIRED, ...settings })).toThrow(message);
});
