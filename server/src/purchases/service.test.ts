import {describe, expect, it} from 'vitest';
import {
  createEventFixture,
  createPurchaseFixture,
  createSchoolFixture,
  createTicketTypeFixture,
  createUniqueEmail,
} from '../testing/fixtures.js';
import {createTestContext} from '../testing/testContext.js';
import {recordPurchases} from './service.js';

const context = await createTestContext();
const school = await createSchoolFixture(context);
const PLAN = {
  name: 'Season',
  totalCents: 25_000,
  installmentCents: 10_000,
  firstDueDate: '2028-01-31',
};

async function createType(capacity = 100) {
  return createTicketTypeFixture(
    context,
    await createEventFixture(context, school),
    {capacity},
  );
}

async function queryRows(text, ...values) {
  return (await context.pool.query(text, values)).rows;
}

describe('recordPurchases', () => {
  it('prices the order from the ticket type', async () => {
    const {orderId} = await createPurchaseFixture(context, await createType(), {
      count: 3,
    });

    expect(
      await queryRows(
        'SELECT * FROM orders JOIN order_items ON order_id = id WHERE id = $1',
        orderId,
      ),
    ).toMatchObject([
      {
        status: 'completed',
        total_cents: 3000,
        quantity: 3,
        unit_price_cents: 1000,
        number: expect.stringMatching(/^\d{4}-\d{4}$/),
      },
    ]);
  });

  it('keeps buyers and tickets together across batches', async () => {
    const type = await createType(2100);
    const purchases = Array.from({length: 2100}, (_, index) => ({
      email: `bulk${index}@example.org`,
      tickets: [{ticketTypeId: type.id, seat: `bulk${index}@example.org`}],
    }));

    await context.runInTransaction(transaction =>
      recordPurchases(transaction, context, school.id, purchases),
    );

    expect(
      await queryRows(
        'SELECT count(*) FROM tickets JOIN users ON users.id = owner_user_id WHERE seat = email',
      ),
    ).toEqual([{count: 2100}]);
  });

  it('records nothing when the capacity is exceeded', async () => {
    const email = createUniqueEmail();

    await expect(
      createPurchaseFixture(context, await createType(1), {email, count: 2}),
    ).rejects.toMatchObject({code: 'sold_out'});

    expect(
      await queryRows('SELECT id FROM users WHERE email = $1', email),
    ).toEqual([]);
  });

  it("refuses another school's ticket type", async () => {
    const otherSchool = await createSchoolFixture(context);

    await expect(
      createPurchaseFixture(context, {
        ...(await createType()),
        schoolId: otherSchool.id,
      }),
    ).rejects.toMatchObject({code: 'invalid_ticket_type'});
  });

  it('gives concurrent purchases by one new email the same user', async () => {
    const type = await createType();
    const email = createUniqueEmail();

    const purchases = await Promise.all(
      Array.from({length: 8}, () =>
        createPurchaseFixture(context, type, {email}),
      ),
    );

    expect(new Set(purchases.map(({userId}) => userId)).size).toBe(1);
  });
});

describe('a plan', () => {
  it('records an amount already paid as a succeeded installment', async () => {
    const {planId} = await createPurchaseFixture(context, await createType(), {
      plan: {...PLAN, paidCents: 4000},
    });

    expect(
      await queryRows(
        'SELECT amount_cents, status FROM installments WHERE plan_id = $1',
        planId,
      ),
    ).toEqual([{amount_cents: 4000, status: 'succeeded'}]);
  });

  it('refuses a paid amount above the total', async () => {
    await expect(
      createPurchaseFixture(context, await createType(), {
        plan: {...PLAN, paidCents: 25_001},
      }),
    ).rejects.toThrow('plan.paidCents');
  });

  it.each([
    [0, '2028-01-31', 10_000],
    [4000, '2028-01-31', 6000],
    [10_000, '2028-02-29', 10_000],
    [20_000, '2028-03-31', 5000],
    [25_000, null, null],
  ])(
    'with %i cents paid is next due on %s for %s cents',
    async (paidCents, date, cents) => {
      const {planId} = await createPurchaseFixture(
        context,
        await createType(),
        {plan: {...PLAN, paidCents}},
      );

      const rows = await queryRows(
        `SELECT get_plan_next_due_date(plan) AS date, get_plan_next_due_cents(plan) AS cents
       FROM payment_plans AS plan WHERE id = $1`,
        planId,
      );

      expect(rows).toEqual([{date, cents}]);
    },
  );
});
