import {
  parseSettings,
  readEnvironment,
  settingsSchema,
  type Environment,
  type Settings,
} from '../src/settings.js';

const DEFAULT_PORT = '4000';

export const DEVELOPMENT_ENVIRONMENT = {
  DATABASE_URL: 'postgres://postgres:postgres@127.0.0.1:5432/homestand_dev',
  HOST: '127.0.0.1',
  PORT: DEFAULT_PORT,
  PUBLIC_URL: `http://localhost:${DEFAULT_PORT}`,
  SERVER_SECRET: 'development-only-secret-0123456789abcdef',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Homestand <tickets@homestand.example>',
  LOG_LEVEL: 'warn',
};

/** The environment over the development defaults, and `overrides` over both. */
export function loadDevelopmentSettings(overrides: Environment = {}): Settings {
  const environment = readEnvironment();
  return parseSettings(settingsSchema, {
    ...DEVELOPMENT_ENVIRONMENT,
    PUBLIC_URL: `http://localhost:${environment.PORT ?? DEFAULT_PORT}`,
    ...environment,
    ...overrides,
  });
}
