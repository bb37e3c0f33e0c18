import supertest from 'supertest';
import {afterAll, describe, expect, inject, it} from 'vitest';
import {createInactiveSchoolFixture} from '../src/testing/fixtures.js';
import {
  findFreePort,
  startServerProcess,
} from '../src/testing/serverProcess.js';
import {createTestContext} from '../src/testing/testContext.js';
import {createScratchDatabaseUrl, getDatabaseName} from './databases.js';

const context = await createTestContext();
const server = await startServerProcess('dev/main.ts', {
  DATABASE_URL: createScratchDatabaseUrl(
    getDatabaseName(inject('templateDatabaseUrl')),
  ),
});
afterAll(() => server.stop());

describe('the development server', () => {
  it('creates and seeds its database, and signs the fan in with the emailed code', async () => {
    const client = supertest(server.url);
    const email = 'fan@example.com';
    const {body: directory} = await client.get('/schools?query=riverton+ks');
    await client.post('/auth/code').send({email}).expect(204);
    const {body: inbox} = await client.get('/dev/inbox').query({email});
    const [code] = inbox.messages[0].text.match(/\d{6}/);

    const {body: session} = await client
      .post('/auth/verify')
      .send({email, code, schoolId: directory.schools[0].id});

    const {body} = await client
      .get('/me/tickets')
      .auth(session.token, {type: 'bearer'});
    expect(body.schools.map(({name}) => name).sort()).toEqual([
      'Birch Creek Academy',
      'Riverton State',
    ]);
  });

  it('refuses a database whose schools are not from the seed', async () => {
    await createInactiveSchoolFixture(context);

    const start = startServerProcess('dev/main.ts', {
      DATABASE_URL: context.settings.DATABASE_URL,
    });

    await expect(start.then(({stop}) => stop())).rejects.toThrow(
      'does not hold the development seed',
    );
  });

  it('exits with one line, without the password, when PostgreSQL is missing', async () => {
    const address = `127.0.0.1:${await findFreePort()}`;

    const start = startServerProcess('dev/main.ts', {
      DATABASE_URL: `postgres://user:secret@${address}/homestand`,
    });

    await expect(start).rejects.toThrow(
      new RegExp(
        `exit code 1\\): Cannot connect to PostgreSQL at postgres://${address}.*\n$`,
      ),
    );
  });
});
