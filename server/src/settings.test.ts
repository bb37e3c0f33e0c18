import {describe, expect, it} from 'vitest';
import {DEVELOPMENT_ENVIRONMENT} from '../dev/settings.js';
import {parseSettings, settingsSchema} from './settings.js';

function parseOverrides(overrides) {
  return parseSettings(settingsSchema, {
    ...DEVELOPMENT_ENVIRONMENT,
    ...overrides,
  });
}

describe('settings', () => {
  it('names every missing setting at once', () => {
    expect(() => parseSettings(settingsSchema, {})).toThrow(
      /DATABASE_URL.*PUBLIC_URL.*SERVER_SECRET.*SMTP_URL.*MAIL_FROM: is required/s,
    );
  });

  it.each([
    ['SERVER_SECRET', 'short'],
    ['SERVER_SECRET', 'a'.repeat(64)],
    ['DATABASE_URL', 'mysql://localhost/homestand'],
    ['PUBLIC_URL', 'tickets.example.org'],
    ['SMTP_URL', 'mail.example.org:25'],
    ['PORT', 'http'],
    ['TRUST_PROXY', 'true'],
  ])('names %s when it is %j', (name, value) => {
    expect(() => parseOverrides({[name]: value})).toThrow(`${name}: `);
  });

  it('does not print the value of a bad setting', () => {
    expect(() => parseOverrides({SERVER_SECRET: 'hunter2'})).toThrow(
      expect.objectContaining({
        message: expect.not.stringContaining('hunter2'),
      }),
    );
  });

  it('names the missing member of a group', () => {
    expect(() => parseOverrides({GOOGLE_WALLET_ISSUER_ID: '1'})).toThrow(
      'GOOGLE_WALLET_SERVICE_ACCOUNT_FILE: is required when GOOGLE_WALLET_ISSUER_ID is set',
    );
  });

  it('trusts no proxy by default', () => {
    expect(parseOverrides({}).TRUST_PROXY).toBe(0);
  });
});
