import {describe, expect, it} from 'vitest';
import {markTicketUsed} from '../../dev/ticketUse.js';
import {updateEvent} from '../events/service.js';
import {TEST_START_TIME} from '../testing/fakes.js';
import {
  createEventFixture,
  createPurchaseFixture,
  createSchoolFixture,
  createSeasonFixture,
  createTicketFixture,
  createUniqueEmail,
  createUserFixture,
  getSoldCount,
} from '../testing/fixtures.js';
import {createTestContext} from '../testing/testContext.js';
import {listOrderTickets} from './queries.js';
import {
  transferSeasonTicket,
  transferTicket,
  voidSeasonTicket,
  voidTicket,
} from './revocation.js';

const context = await createTestContext();
const {runInTransaction} = context;
const school = await createSchoolFixture(context);

async function listTickets(user) {
  return (await context.createClient(user).get('/me/tickets')).body.tickets;
}

async function listStatuses(user) {
  return (await listTickets(user)).map(ticket => ticket.status).sort();
}

/** A three-game season ticket whose first pass is used. */
async function createSeasonTicket() {
  const fan = await createUserFixture(context, school);
  const season = await createSeasonFixture(context, school);
  const {tickets: passes} = await createPurchaseFixture(
    context,
    season.ticketType,
    {email: fan.email},
  );
  await markTicketUsed(
    context.pool,
    passes[0].id,
    context.clock.now(),
    'North',
  );
  return {...season, fan, passes, id: passes[0].seasonTicketId};
}

describe('voidTicket', () => {
  it('shows the fan the status and reason', async () => {
    const {fan, ticket} = await createTicketFixture(context);

    await runInTransaction(transaction =>
      voidTicket(transaction, ticket.id, {
        status: 'refunded',
        reason: 'Rained out',
      }),
    );

    expect(await listTickets(fan)).toMatchObject([
      {status: 'refunded', voidReason: 'Rained out'},
    ]);
  });

  it('releases the capacity once, even when repeated concurrently', async () => {
    const {ticket, ticketType} = await createTicketFixture(context);
    await createPurchaseFixture(context, ticketType);

    await Promise.allSettled(
      [1, 2].map(() =>
        runInTransaction(transaction => voidTicket(transaction, ticket.id)),
      ),
    );

    expect(await getSoldCount(context, ticketType)).toBe(1);
  });

  it('keeps the capacity of a season ticket that loses one pass', async () => {
    const {passes, ticketType} = await createSeasonTicket();

    await runInTransaction(transaction =>
      voidTicket(transaction, passes[1].id),
    );

    expect(await getSoldCount(context, ticketType)).toBe(1);
  });

  it('refuses a used ticket', async () => {
    const {passes} = await createSeasonTicket();

    await expect(
      runInTransaction(transaction => voidTicket(transaction, passes[0].id)),
    ).rejects.toMatchObject({code: 'ticket_not_valid'});
  });

  it('refuses the reason that marks a transfer', async () => {
    const {ticket} = await createTicketFixture(context);

    await expect(
      runInTransaction(transaction =>
        voidTicket(transaction, ticket.id, {reason: 'transferred'}),
      ),
    ).rejects.toThrow('reserved');
  });
});

describe('voidSeasonTicket', () => {
  it('voids the unused passes and releases the capacity', async () => {
    const {id, fan, ticketType} = await createSeasonTicket();

    await runInTransaction(transaction => voidSeasonTicket(transaction, id));

    expect(await listStatuses(fan)).toEqual(['used', 'voided', 'voided']);
    expect(await getSoldCount(context, ticketType)).toBe(0);
  });

  it('voids a pass that was transferred on its own', async () => {
    const {id, passes} = await createSeasonTicket();
    const recipient = await createUserFixture(context, school);
    await runInTransaction(transaction =>
      transferTicket(transaction, context, passes[1].id, recipient.email),
    );

    await runInTransaction(transaction => voidSeasonTicket(transaction, id));

    expect(await listStatuses(recipient)).toEqual(['voided']);
  });

  it('voids such a pass after it and the season ticket were each transferred on', async () => {
    const {id, passes} = await createSeasonTicket();
    const recipient = await createUserFixture(context, school);
    const [newPass] = await runInTransaction(async transaction => {
      const pass = await transferTicket(
        transaction,
        context,
        passes[1].id,
        createUniqueEmail(),
      );
      await transferTicket(transaction, context, pass.id, recipient.email);
      return transferSeasonTicket(
        transaction,
        context,
        id,
        createUniqueEmail(),
      );
    });

    await runInTransaction(transaction =>
      voidSeasonTicket(transaction, newPass.seasonTicketId),
    );

    expect(await listStatuses(recipient)).toEqual(['voided']);
  });

  it('stops passes for later events', async () => {
    const {id, fan, season} = await createSeasonTicket();
    await runInTransaction(transaction => voidSeasonTicket(transaction, id));

    await createEventFixture(context, school, {seasonId: season.id});

    expect(await listTickets(fan)).toHaveLength(3);
  });
});

describe('transferTicket', () => {
  async function createTransfer() {
    const fixture = await createTicketFixture(context, {seat: 'Seat 12'});
    const recipient = await createUserFixture(context, school);
    await runInTransaction(transaction =>
      transferTicket(transaction, context, fixture.ticket.id, recipient.email),
    );
    return {...fixture, recipient};
  }

  it("voids the sender's ticket", async () => {
    const {fan} = await createTransfer();

    expect(await listTickets(fan)).toMatchObject([
      {
        status: 'voided',
        voidReason: 'transferred',
        transferredAt: TEST_START_TIME,
      },
    ]);
  });

  it('gives the recipient the same seat with a new QR', async () => {
    const {recipient, ticket} = await createTransfer();

    expect(await listTickets(recipient)).toMatchObject([
      {
        status: 'valid',
        seat: 'Seat 12',
        transferredAt: TEST_START_TIME,
        qrPayload: expect.not.stringContaining(ticket.id),
      },
    ]);
  });

  it('keeps the sold count', async () => {
    const {ticketType} = await createTransfer();

    expect(await getSoldCount(context, ticketType)).toBe(1);
  });

  it("keeps the recipient's QR out of the buyer's order", async () => {
    const {orderId, ticket} = await createTransfer();

    expect(
      await listOrderTickets(context.pool, orderId, context.clock.now()),
    ).toMatchObject([{id: ticket.id}]);
  });

  it('leaves the ticket valid when the recipient is its owner', async () => {
    const {fan, ticket} = await createTicketFixture(context);

    await expect(
      runInTransaction(transaction =>
        transferTicket(transaction, context, ticket.id, fan.email),
      ),
    ).rejects.toMatchObject({code: 'already_owner'});

    expect(await listStatuses(fan)).toEqual(['valid']);
  });
});

describe('transferSeasonTicket', () => {
  async function createTransfer() {
    const fixture = await createSeasonTicket();
    const recipient = await createUserFixture(context, school);
    await runInTransaction(transaction =>
      transferSeasonTicket(transaction, context, fixture.id, recipient.email),
    );
    return {...fixture, recipient};
  }

  it('moves the unused passes', async () => {
    const {fan, recipient} = await createTransfer();

    expect(await listStatuses(fan)).toEqual(['used', 'voided', 'voided']);
    expect(await listStatuses(recipient)).toEqual(['valid', 'valid']);
  });

  it("sends a later event's pass to the recipient only", async () => {
    const {fan, recipient, season} = await createTransfer();

    await createEventFixture(context, school, {seasonId: season.id});

    expect(await listTickets(recipient)).toHaveLength(3);
    expect(await listTickets(fan)).toHaveLength(3);
  });

  it('does not reissue a used pass when its event is updated', async () => {
    const {recipient, events} = await createTransfer();

    await runInTransaction(transaction =>
      updateEvent(transaction, context, events[0].id, {status: 'live'}),
    );

    expect(await listTickets(recipient)).toHaveLength(2);
  });
});
