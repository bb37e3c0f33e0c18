import pg from 'pg';
import {describe, expect, it} from 'vitest';
import {
  createInactiveSchoolFixture,
  createSchoolFixture,
  createTicketFixture,
  createUserFixture,
} from '../testing/fixtures.js';
import {createTestContext} from '../testing/testContext.js';

const context = await createTestContext();
const school = await createSchoolFixture(context);

async function listPushTokens(user) {
  const {rows} = await context.pool.query(
    'SELECT push_token FROM sessions WHERE user_id = $1 AND push_token IS NOT NULL',
    [user.id],
  );
  return rows.map(row => row.push_token);
}

function savePushToken(user, token) {
  return context
    .createClient(user)
    .put('/me/push-token')
    .send({token})
    .expect(204);
}

/** Reads every row of every table in every schema, as a dump does. */
async function listTablesContaining(text) {
  const {rows: tables} = await context.pool.query(
    `SELECT schemaname, tablename FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  const names = [];
  for (const {schemaname, tablename} of tables) {
    const {rowCount} = await context.pool.query(
      `SELECT 1 FROM ${pg.escapeIdentifier(schemaname)}.${pg.escapeIdentifier(tablename)} AS record
       WHERE strpos(lower(record::text), $1) > 0`,
      [text],
    );
    names.push(...(rowCount ? [tablename] : []));
  }
  return names;
}

describe('the profile', () => {
  it('lists the roles at the chosen school', async () => {
    const staff = await createUserFixture(context, school, {
      roles: ['boxoffice', 'gate'],
    });

    const {body} = await context.createClient(staff).get('/me');

    expect(body.roles).toEqual(['fan', 'gate', 'boxoffice']);
  });

  it('omits staff roles after a change to another school', async () => {
    const staff = await createUserFixture(context, school, {roles: ['gate']});
    const otherSchool = await createSchoolFixture(context);

    const {body} = await context
      .createClient(staff)
      .patch('/me')
      .send({schoolId: otherSchool.id});

    expect(body).toMatchObject({schoolId: otherSchool.id, roles: ['fan']});
  });

  it('turns notifications off and keeps the school', async () => {
    const client = context.createClient(
      await createUserFixture(context, school),
    );

    await client.patch('/me').send({pushEnabled: false}).expect(200);

    expect((await client.get('/me')).body).toMatchObject({
      pushEnabled: false,
      schoolId: school.id,
    });
  });

  it('refuses an inactive school', async () => {
    const client = context.createClient(
      await createUserFixture(context, school),
    );

    const response = await client
      .patch('/me')
      .send({schoolId: await createInactiveSchoolFixture(context)});

    expect(response.body.code).toBe('school_inactive');
  });

  it('ignores an attempt to set roles', async () => {
    const client = context.createClient(
      await createUserFixture(context, school),
    );

    const {body} = await client.patch('/me').send({roles: ['gate']});

    expect(body.roles).toEqual(['fan']);
  });
});

describe('push tokens', () => {
  it('stores a token once, however often it is sent', async () => {
    const fan = await createUserFixture(context, school);

    await Promise.all([
      savePushToken(fan, 'repeated'),
      savePushToken(fan, 'repeated'),
    ]);

    expect(await listPushTokens(fan)).toEqual(['repeated']);
  });

  it('moves a token to the next user of the same phone', async () => {
    const first = await createUserFixture(context, school);
    const second = await createUserFixture(context, school);
    await savePushToken(first, 'shared-phone');

    await savePushToken(second, 'shared-phone');

    expect(await listPushTokens(first)).toEqual([]);
    expect(await listPushTokens(second)).toEqual(['shared-phone']);
  });

  it('deletes a token', async () => {
    const fan = await createUserFixture(context, school);
    await savePushToken(fan, 'deleted');

    await context
      .createClient(fan)
      .delete('/me/push-token')
      .send({token: 'deleted'})
      .expect(204);

    expect(await listPushTokens(fan)).toEqual([]);
  });

  it("does not delete another user's token", async () => {
    const owner = await createUserFixture(context, school);
    const otherUser = await createUserFixture(context, school);
    await savePushToken(owner, 'owned');

    await context
      .createClient(otherUser)
      .delete('/me/push-token')
      .send({token: 'owned'});

    expect(await listPushTokens(owner)).toEqual(['owned']);
  });

  it('deletes the token at sign-out', async () => {
    const fan = await createUserFixture(context, school);
    await savePushToken(fan, 'signed-out');

    await context.createClient(fan).delete('/auth/session');

    expect(await listPushTokens(fan)).toEqual([]);
  });
});

describe('DELETE /me', () => {
  const plan = {
    name: 'Season',
    totalCents: 30_000,
    paidCents: 10_000,
    installmentCents: 10_000,
    firstDueDate: '2027-10-01',
  };

  it('removes the email from every table', async () => {
    const {fan} = await createTicketFixture(context, {plan});
    await context
      .createClient()
      .post('/auth/code')
      .send({email: fan.email})
      .expect(204);
    expect(await listTablesContaining(fan.email)).toEqual(['users']);

    await context.createClient(fan).delete('/me').expect(204);

    expect(await listTablesContaining(fan.email)).toEqual([]);
  });

  it('removes the push token', async () => {
    const fan = await createUserFixture(context, school);
    await savePushToken(fan, 'token-of-deleted-user');

    await context.createClient(fan).delete('/me');

    expect(await listTablesContaining('token-of-deleted-user')).toEqual([]);
  });

  it("ends every device's session", async () => {
    const phone = await createUserFixture(context, school);
    const tablet = await createUserFixture(context, school, {
      email: phone.email,
    });

    await context.createClient(phone).delete('/me');

    expect((await context.createClient(tablet).get('/me')).status).toBe(401);
  });

  it('keeps the order, plan and ticket without their user', async () => {
    const {fan, orderId} = await createTicketFixture(context, {plan});

    await context.createClient(fan).delete('/me');

    const {rows} = await context.pool.query(
      `SELECT orders.user_id AS buyer, payment_plans.user_id AS payer, owner_user_id AS owner, paid_cents
       FROM orders
       JOIN payment_plans ON payment_plans.order_id = orders.id
       JOIN tickets ON tickets.order_id = orders.id
       WHERE orders.id = $1`,
      [orderId],
    );
    expect(rows).toEqual([
      {buyer: null, payer: null, owner: null, paid_cents: 10_000},
    ]);
  });

  it('starts the same email afresh, without tickets or roles', async () => {
    const {fan, school: fanSchool} = await createTicketFixture(context);
    await createUserFixture(context, fanSchool, {
      email: fan.email,
      roles: ['gate'],
    });
    await context.createClient(fan).delete('/me');

    const client = context.createClient(
      await createUserFixture(context, fanSchool, {email: fan.email}),
    );

    expect((await client.get('/me/tickets')).body.tickets).toEqual([]);
    expect((await client.get('/me')).body.roles).toEqual(['fan']);
  });

  it('is blocked by no foreign key in the schema', async () => {
    const {rows} = await context.pool.query(
      `SELECT conname FROM pg_constraint
       WHERE confrelid = 'users'::regclass AND confdeltype NOT IN ('c', 'n')`,
    );

    expect(rows).toEqual([]);
  });
});
