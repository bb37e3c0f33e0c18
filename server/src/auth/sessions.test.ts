import {describe, expect, it} from 'vitest';
import {DAY_MS} from '../clock.js';
import {createSchoolFixture, createUserFixture} from '../testing/fixtures.js';
import {createTestContext} from '../testing/testContext.js';

const context = await createTestContext();
const school = await createSchoolFixture(context);

describe('sessions', () => {
  it.each([undefined, {token: 'unknown'}])(
    'answers 401 for the user %j',
    async user => {
      expect(await context.createClient(user).get('/me')).toMatchObject({
        status: 401,
        body: {code: 'unauthorized'},
      });
    },
  );

  it('expires after 180 days without use', async () => {
    const fan = await createUserFixture(context, school);
    context.clock.advance(181 * DAY_MS);

    expect((await context.createClient(fan).get('/me')).status).toBe(401);
  });

  it('counts the 180 days from the last use', async () => {
    const fanClient = context.createClient(
      await createUserFixture(context, school),
    );
    context.clock.advance(179 * DAY_MS);
    await fanClient.get('/me');
    context.clock.advance(179 * DAY_MS);

    expect((await fanClient.get('/me')).status).toBe(200);
  });

  it('signs out one device and leaves the other', async () => {
    const phone = await createUserFixture(context, school);
    const tablet = await createUserFixture(context, school, {
      email: phone.email,
    });

    await context.createClient(phone).delete('/auth/session').expect(204);

    expect((await context.createClient(phone).get('/me')).status).toBe(401);
    expect((await context.createClient(tablet).get('/me')).status).toBe(200);
  });

  it('does not store the token', async () => {
    const fan = await createUserFixture(context, school);

    const {rows} = await context.pool.query('SELECT * FROM sessions');

    expect(JSON.stringify(rows)).not.toContain(fan.token);
  });

  it('deletes only expired sessions in the background', async () => {
    const expired = await createUserFixture(context, school);
    context.clock.advance(181 * DAY_MS);
    const current = await createUserFixture(context, school);

    await context.runJobs();

    const {rows} = await context.pool.query(
      'SELECT user_id FROM sessions WHERE user_id = ANY($1)',
      [[expired.id, current.id]],
    );
    expect(rows).toEqual([{user_id: current.id}]);
  });
});
