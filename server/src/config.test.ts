import {expect, it} from 'vitest';

import {parseConfig} from './config';

const environment = {
  DATABASE_URL: 'mysql://dueback@127.0.0.1/dueback',
  APP_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'mail@example.com',
};

it('names every missing variable', () => {
  expect(() => parseConfig({})).toThrow(
    /DATABASE_URL .*\nAPP_SECRET .*\nSMTP_URL .*\nMAIL_FROM /,
  );
});

it('refuses a short secret', () => {
  expect(() => parseConfig({...environment, APP_SECRET: 'short'})).toThrow(
    'APP_SECRET must have at least 32 characters',
  );
});

it('treats an empty optional variable as unset', () => {
  expect(parseConfig({...environment, PORT: ''}).port).toBe(3000);
});
