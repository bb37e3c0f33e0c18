import fc from 'fast-check';
import {expect, it} from 'vitest';
import {TEST_CARD_NUMBERS} from '../../dev/fakeCardProcessor.js';
import {createBoxOfficeFixture} from '../testing/boxOffice.js';
import {
  createPurchaseFixture,
  createTicketTypeFixture,
} from '../testing/fixtures.js';
import {createTestContext} from '../testing/testContext.js';

const context = await createTestContext();

function postOrder(seller, order) {
  return context.createClient(seller).post('/orders').send(order);
}

async function createNearlySoldOutOffice() {
  const office = await createBoxOfficeFixture(context, {capacity: 10});
  await createPurchaseFixture(context, office.type, {count: 9});
  return office;
}

it('refuses 2 of a type with capacity 10 and 9 sold, and says 1 is left', async () => {
  const {seller, type, createCashOrder} = await createNearlySoldOutOffice();

  const response = await postOrder(
    seller,
    createCashOrder({items: [{ticketTypeId: type.id, quantity: 2}]}),
  );

  expect(response.status).toBe(409);
  expect(response.body).toMatchObject({
    code: 'sold_out',
    shortages: [{ticketTypeId: type.id, name: 'Adult', remainingCount: 1}],
  });
});

it('sells the last ticket', async () => {
  const {seller, createCashOrder, getSoldCount} =
    await createNearlySoldOutOffice();

  await postOrder(seller, createCashOrder()).expect(200);

  expect(await getSoldCount()).toBe(10);
});

it('keeps nothing of a cart when one of its types is sold out', async () => {
  const office = await createBoxOfficeFixture(context);
  const soldOutType = await createTicketTypeFixture(context, office.event, {
    name: 'Reserved',
    capacity: 0,
  });
  const order = office.createCashOrder({
    items: [office.type, soldOutType].map(({id}) => ({
      ticketTypeId: id,
      quantity: 1,
    })),
  });

  await postOrder(office.seller, order).expect(409);
  await context.runJobs();

  expect(await office.getSoldCount()).toBe(0);
  expect(await office.countRows('orders')).toBe(0);
  expect(context.mailer.listMessagesTo(order.buyerEmail)).toEqual([]);
});

it('makes one order and one charge of 20 concurrent sales of the last ticket', async () => {
  const office = await createBoxOfficeFixture(context, {capacity: 1});
  context.cardProcessor.successfulCharges = [];

  const responses = await Promise.all(
    Array.from({length: 20}, () =>
      postOrder(
        office.seller,
        office.createCardOrder(TEST_CARD_NUMBERS.succeeds),
      ),
    ),
  );

  expect(responses.map(({status}) => status).sort()).toEqual([
    200,
    ...Array(19).fill(409),
  ]);
  expect(await office.countRows('orders')).toBe(1);
  expect(context.cardProcessor.successfulCharges).toHaveLength(1);
});

it('finishes concurrent carts that hold two types in opposite order', async () => {
  const office = await createBoxOfficeFixture(context);
  const student = await createTicketTypeFixture(context, office.event, {
    name: 'Student',
  });
  const items = [office.type, student].map(({id}) => ({
    ticketTypeId: id,
    quantity: 1,
  }));
  const carts = Array(10).fill([items, items.toReversed()]).flat();

  const responses = await Promise.all(
    carts.map(cart =>
      postOrder(office.seller, office.createCashOrder({items: cart})),
    ),
  );

  expect(responses.map(({status}) => status)).toEqual(Array(20).fill(200));
});

it('finishes concurrent sales to one new email', async () => {
  const {seller, createCashOrder} = await createBoxOfficeFixture(context);

  const responses = await Promise.all(
    Array.from({length: 8}, () =>
      postOrder(seller, createCashOrder({buyerEmail: 'twin@example.org'})),
    ),
  );

  expect(responses.map(({status}) => status)).toEqual(Array(8).fill(200));
});

it('counts exactly the tickets that it issued, for any mix of concurrent sales', async () => {
  const saleArbitrary = fc.record({
    quantity: fc.integer({min: 1, max: 4}),
    payment: fc.constantFrom(
      office => office.createCashOrder(),
      office => office.createCardOrder(TEST_CARD_NUMBERS.succeeds),
      office => office.createCardOrder(TEST_CARD_NUMBERS.declined),
    ),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(saleArbitrary, {minLength: 4, maxLength: 12}),
      async sales => {
        const office = await createBoxOfficeFixture(context, {capacity: 10});

        const responses = await Promise.all(
          sales.map(({quantity, payment}) =>
            postOrder(office.seller, {
              ...payment(office),
              items: [{ticketTypeId: office.type.id, quantity}],
            }),
          ),
        );

        const issuedCount = responses.flatMap(
          ({body}) => body.tickets ?? [],
        ).length;
        expect(responses.filter(({serverError}) => serverError)).toEqual([]);
        expect(await office.getSoldCount()).toBe(issuedCount);
        expect(await office.countRows('tickets')).toBe(issuedCount);
      },
    ),
    {seed: 6, numRuns: 10},
  );
});
