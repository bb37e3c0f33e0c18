import {config as loadEnvironmentFile} from 'dotenv';
import {z} from 'zod';
import {StartupError} from './startupError.js';

export type Environment = Record<string, string | undefined>;

const MINIMUM_SECRET_LENGTH = 32;
const MINIMUM_SECRET_CHARACTER_VARIETY = 10;

function createUrlSchema(protocol: RegExp, example: string) {
  return z.url({protocol, error: `must be a URL such as ${example}`});
}

const optionalTextSchema = z.string().optional();

export const settingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(
      /^postgres(ql)?:\/\//,
      'must be a URL such as postgres://user:password@host:5432/homestand',
    ),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).max(500).default(10),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  PUBLIC_URL: createUrlSchema(/^https?$/, 'https://tickets.example.org'),
  SERVER_SECRET: z
    .string()
    .refine(
      secret =>
        secret.length >= MINIMUM_SECRET_LENGTH &&
        new Set(secret).size >= MINIMUM_SECRET_CHARACTER_VARIETY,
      `must be at least ${MINIMUM_SECRET_LENGTH} random characters; generate it with "openssl rand -base64 32"`,
    ),
  SMTP_URL: createUrlSchema(/^smtps?$/, 'smtps://user:password@host:465'),
  MAIL_FROM: z.string().regex(/\S@\S/, 'must contain an email address'),
  TRUST_PROXY: z.coerce
    .number('must be the number of proxies in front of the server')
    .int()
    .min(0)
    .default(0),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info', 'debug'])
    .default('info'),
  CARD_PROCESSOR_URL: createUrlSchema(
    /^https?$/,
    'https://payments.example.org',
  ).optional(),
  CARD_PROCESSOR_API_KEY: optionalTextSchema,
  APPLE_PASS_TYPE_ID: optionalTextSchema,
  APPLE_TEAM_ID: optionalTextSchema,
  APPLE_PASS_CERTIFICATE_FILE: optionalTextSchema,
  APPLE_PASS_KEY_FILE: optionalTextSchema,
  APPLE_PASS_KEY_PASSPHRASE: optionalTextSchema,
  APPLE_WWDR_CERTIFICATE_FILE: optionalTextSchema,
  GOOGLE_WALLET_ISSUER_ID: z
    .string()
    .regex(/^\d+$/, 'must be digits')
    .optional(),
  GOOGLE_WALLET_SERVICE_ACCOUNT_FILE: optionalTextSchema,
});

export type Settings = z.output<typeof settingsSchema>;

/** Optional settings that only work when their whole group is set. */
const SETTING_GROUPS: (keyof Settings)[][] = [
  ['CARD_PROCESSOR_URL', 'CARD_PROCESSOR_API_KEY'],
  [
    'APPLE_PASS_TYPE_ID',
    'APPLE_TEAM_ID',
    'APPLE_PASS_CERTIFICATE_FILE',
    'APPLE_PASS_KEY_FILE',
    'APPLE_WWDR_CERTIFICATE_FILE',
  ],
  ['GOOGLE_WALLET_ISSUER_ID', 'GOOGLE_WALLET_SERVICE_ACCOUNT_FILE'],
];

function listIncompleteGroups(environment: Environment): string[] {
  return SETTING_GROUPS.flatMap(group => {
    const presentName = group.find(name => environment[name]);
    return group
      .filter(name => presentName && !environment[name])
      .map(name => `${name}: is required when ${presentName} is set`);
  });
}

/** Returns the environment over the values of `server/.env`, without empty values. */
export function readEnvironment(): Environment {
  loadEnvironmentFile({path: new URL('../.env', import.meta.url), quiet: true});
  return Object.fromEntries(
    Object.entries(process.env).filter(([, value]) => value !== ''),
  );
}

/**
 * Validates `environment` against `settingsSchema`, or a `.pick()` of it.
 * The error names every bad setting and never includes a value.
 */
export function parseSettings<Schema extends z.ZodObject>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const result = schema.safeParse(environment);
  const problems = [
    ...(result.error?.issues ?? []).map(({path, message}) => {
      const name = path.join('.');
      return `${name}: ${environment[name] === undefined ? 'is required' : message}`;
    }),
    ...listIncompleteGroups(environment),
  ];
  if (!result.success || problems.length > 0) {
    throw new StartupError(
      [
        'Invalid settings in the environment or server/.env:',
        ...problems.map(problem => `  ${problem}`),
      ].join('\n'),
    );
  }
  return result.data;
}
