import {spawn} from 'node:child_process';
import {createPublicKey, randomBytes, verify} from 'node:crypto';
import {once} from 'node:events';
import {mkdtemp, readdir, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {parse} from 'csv-parse/sync';
import {afterAll, expect, it, onTestFinished, vi} from 'vitest';
import {startSmtpSink} from '../dev/smtpSink.js';
import {findFreePort} from '../src/testing/serverProcess.js';
import {createTestDatabase} from '../src/testing/testContext.js';
import {
  createProductionBuild,
  runExecutable,
} from './testing/productionBuild.js';
import {sendJson} from './testing/traffic.js';

const GAME_YEAR = new Date().getFullYear() + 1;
const FILES = {
  'HD2023.csv': `UNITID,INSTNM,IALIAS,CITY,STABBR,SECTOR,CYACTIVE,LONGITUD,LATITUDE
900001,"Riverton State","RSU","Riverton","KS",1,1,-94.70,37.07
900002,"Riverton State","","Riverton","WY",1,1,-108.38,43.02`,
  'schedule.csv': `sport,opponent,home,venue,date,time,gates,season
Football,Lakeview Tech,home,Hawk Stadium,9/4/${GAME_YEAR},7:00 PM,"North, South",Football`,
  'sales.csv': `email,type,seat,order
pat@example.org,Football season,"Sec 104, Row F, Seat 12",1041`,
};

const directory = await mkdtemp(join(tmpdir(), 'homestand-production-'));
const serverDirectory = join(directory, 'server');
afterAll(() => rm(directory, {recursive: true}));
await createProductionBuild(serverDirectory);

const sink = await startSmtpSink();
afterAll(sink.stop);

const port = await findFreePort();
const url = `http://127.0.0.1:${port}`;
const settings = {
  DATABASE_URL: await createTestDatabase({isMigrated: false}),
  PORT: String(port),
  PUBLIC_URL: url,
  SERVER_SECRET: randomBytes(32).toString('base64'),
  SMTP_URL: sink.url,
  MAIL_FROM: 'tickets@example.org',
};
await writeFile(
  join(serverDirectory, '.env'),
  Object.entries(settings).map(([name, value]) => `${name}=${value}\n`),
);

/** The settings come from the .env file alone. */
const PROCESS_OPTIONS = {
  cwd: directory,
  env: {PATH: process.env.PATH, HOME: process.env.HOME},
};
const NPM_ARGUMENTS = [
  '--silent',
  '--no-update-notifier',
  '--prefix',
  'server',
  'run',
];

async function runScript(script: string, ...scriptArguments: string[]) {
  const {stdout} = await runExecutable(
    'npm',
    [...NPM_ARGUMENTS, script, '--', ...scriptArguments],
    PROCESS_OPTIONS,
  );
  return stdout;
}

async function listRows(...commandArguments: string[]) {
  return parse(await runScript('admin', ...commandArguments), {columns: true});
}

async function startServer() {
  // Its own process group, so that the signal reaches both npm and the server.
  const child = spawn('npm', [...NPM_ARGUMENTS, 'start'], {
    ...PROCESS_OPTIONS,
    detached: true,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exited = once(child, 'exit');
  onTestFinished(async () => {
    process.kill(-child.pid, 'SIGKILL');
    await exited;
  });
  await vi.waitFor(() => fetch(`${url}/health/ready`), {timeout: 60_000});
}

async function signInUser(email: string, schoolId: string): Promise<string> {
  await sendJson(`${url}/auth/code`, {email});
  const [code] = sink.listMessages(email)[0].text.match(/\b\d{6}\b/);
  return (await sendJson(`${url}/auth/verify`, {email, code, schoolId})).body
    .token;
}

function isSignatureValid(qrPayload: string, publicKey: string): boolean {
  const parts = qrPayload.split('.');
  return verify(
    null,
    Buffer.from(parts.slice(0, 3).join('.')),
    createPublicKey({
      format: 'jwk',
      key: {kty: 'OKP', crv: 'Ed25519', x: publicKey},
    }),
    Buffer.from(parts[3], 'base64url'),
  );
}

it('ships no development or test code', async () => {
  const paths = await readdir(join(serverDirectory, 'dist'), {recursive: true});

  expect(paths).toContain('main.js');
  expect(
    paths.filter(path => /\b(dev|testing|test|bench|system)\b/.test(path)),
  ).toEqual([]);
});

it('refuses to start with a missing or weak setting, and names each', async () => {
  const start = runExecutable('npm', [...NPM_ARGUMENTS, 'start'], {
    ...PROCESS_OPTIONS,
    env: {...PROCESS_OPTIONS.env, SERVER_SECRET: 'password', SMTP_URL: ''},
  });

  await expect(start).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(
      /SERVER_SECRET: must be at least 32.*SMTP_URL: is required/s,
    ),
  });
});

// The steps are those of the walk-through in docs/operations.md.
it(
  "goes from an empty database to a fan's first ticket",
  {timeout: 180_000},
  async () => {
    for (const [name, content] of Object.entries(FILES)) {
      await writeFile(join(directory, name), content);
    }

    await runScript('migrate');
    await startServer();
    await runScript('admin', 'schools', 'import', 'HD2023.csv');
    const [school] = await listRows('schools', 'list', 'riverton', 'ks');
    const schoolOption = ['--school', school.id];
    await runScript(
      'admin',
      'schools',
      'activate',
      school.id,
      '--mascot',
      'Hawks',
      '--color',
      '#1F55B5',
    );
    await runScript(
      'admin',
      'events',
      'import',
      'schedule.csv',
      ...schoolOption,
    );
    const [event] = await listRows('events', 'list', ...schoolOption);
    await runScript(
      'admin',
      'ticket-types',
      'create',
      '--season',
      event.season_id,
      '--name',
      'Football season',
      '--price',
      '300',
      '--capacity',
      '500',
    );
    await runScript('admin', 'tickets', 'import', 'sales.csv', ...schoolOption);
    await runScript(
      'admin',
      'roles',
      'grant',
      'sam@example.org',
      'gate',
      ...schoolOption,
    );

    const fanToken = await signInUser('pat@example.org', school.id);
    const {body: wallet} = await sendJson(
      `${url}/me/tickets`,
      undefined,
      fanToken,
    );
    const staffToken = await signInUser('sam@example.org', school.id);
    const {body: manifest} = await sendJson(
      `${url}/events/${event.id}/manifest`,
      undefined,
      staffToken,
    );

    expect(wallet).toMatchObject({
      tickets: [
        {kind: 'season', seat: 'Sec 104, Row F, Seat 12', status: 'valid'},
      ],
      events: [
        {
          opponent: 'Lakeview Tech',
          startsAt: `${GAME_YEAR}-09-05T00:00:00.000Z`,
        },
      ],
      schools: [
        {name: 'Riverton State', state: 'KS', mascot: 'Hawks', active: true},
      ],
    });
    expect(
      isSignatureValid(wallet.tickets[0].qrPayload, manifest.publicKey),
    ).toBe(true);
  },
);
