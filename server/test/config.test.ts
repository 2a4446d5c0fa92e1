import { expect, it } from 'vitest';
import { loadConfig } from '../src/config/config.ts';

it('listens on loopback in development', () => {
  expect(loadConfig({})).toMatchObject({ HOST: '127.0.0.1', PORT: 4000 });
});

it('treats an empty variable as unset', () => {
  expect(loadConfig({ PORT: '' }).PORT).toBe(4000);
});

it('names an invalid variable', () => {
  expect(() => loadConfig({ PORT: 'eighty' })).toThrow('PORT');
});

it.each(['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM', 'OPERATOR_NAME', 'CONTACT_EMAIL'])(
  'requires %s in production',
  (name) => {
    expect(() => loadConfig({ NODE_ENV: 'production' })).toThrow(`${name}: is required`);
  },
);
