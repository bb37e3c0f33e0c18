import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {parseEnv} from 'node:util';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

const DEFAULT_SETTINGS = {
  DATABASE_URL: 'postgres://postgres:postgres@127.0.0.1:5432/homestand_dev',
  PORT: '4000',
};

/** Resolves a setting as the development server does: environment, server/.env, default. */
export function getServerSetting(name: keyof typeof DEFAULT_SETTINGS): string {
  const envPath = path.join(SERVER_DIRECTORY, '.env');
  const fileSettings: NodeJS.Dict<string> = existsSync(envPath)
    ? {...parseEnv(readFileSync(envPath, 'utf8'))}
    : {};
  return process.env[name] || fileSettings[name] || DEFAULT_SETTINGS[name];
}
