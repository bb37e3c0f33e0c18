import {describe, expect, it} from 'vitest';
import {
  createEventFixture,
  createSchoolFixture,
  createTicketTypeFixture,
  getSoldCount,
} from '../testing/fixtures.js';
import {createTestContext} from '../testing/testContext.js';
import {releaseCapacity, reserveCapacity} from './capacity.js';

const context = await createTestContext();
const school = await createSchoolFixture(context);

async function createType(capacity) {
  return createTicketTypeFixture(
    context,
    await createEventFixture(context, school),
    {capacity},
  );
}

function reserveItems(...items) {
  return context.runInTransaction(transaction =>
    reserveCapacity(
      transaction,
      items.map(([type, quantity]) => ({ticketTypeId: type.id, quantity})),
    ),
  );
}

describe('capacity', () => {
  it('names the type and what is left when too few remain', async () => {
    const type = await createType(10);
    await reserveItems([type, 9]);

    await expect(reserveItems([type, 2])).rejects.toMatchObject({
      status: 409,
      code: 'sold_out',
      details: {
        shortages: [{ticketTypeId: type.id, name: 'Adult', remainingCount: 1}],
      },
    });
  });

  it('reserves nothing when one type of a cart is sold out', async () => {
    const available = await createType(10);

    await expect(
      reserveItems([available, 1], [await createType(0), 1]),
    ).rejects.toThrow('Sold out');

    expect(await getSoldCount(context, available)).toBe(0);
  });

  it('adds up a type that a cart repeats', async () => {
    const type = await createType(3);

    await expect(reserveItems([type, 2], [type, 2])).rejects.toThrow(
      'Sold out',
    );
  });

  it('gives the last ticket to one of 20 concurrent reservations', async () => {
    const type = await createType(1);

    const results = await Promise.allSettled(
      Array.from({length: 20}, () => reserveItems([type, 1])),
    );

    expect(results.filter(({status}) => status === 'fulfilled')).toHaveLength(
      1,
    );
  });

  it('finishes carts that hold two types in opposite order', async () => {
    const first = await createType(100);
    const second = await createType(100);

    await Promise.all(
      Array.from({length: 15}).flatMap(() => [
        reserveItems([first, 1], [second, 1]),
        reserveItems([second, 1], [first, 1]),
      ]),
    );

    expect(await getSoldCount(context, first)).toBe(30);
  });

  it('is available again after a release', async () => {
    const type = await createType(5);
    await reserveItems([type, 5]);

    await context.runInTransaction(transaction =>
      releaseCapacity(transaction, [{ticketTypeId: type.id, quantity: 2}]),
    );

    expect(await getSoldCount(context, type)).toBe(3);
  });
});

describe('createTicketType', () => {
  it('refuses a second type with the same name', async () => {
    const {eventId} = await createType(1);

    await expect(
      createTicketTypeFixture(context, {id: eventId}),
    ).rejects.toMatchObject({code: 'ticket_type_exists'});
  });

  it('refuses an away event', async () => {
    const event = await createEventFixture(context, school, {home: false});

    await expect(createTicketTypeFixture(context, event)).rejects.toMatchObject(
      {code: 'away_event'},
    );
  });
});
