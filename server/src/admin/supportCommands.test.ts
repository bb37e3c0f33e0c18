import {describe, expect, it} from 'vitest';
import {
  createPurchaseFixture,
  createSchoolFixture,
  createSeasonFixture,
  createTicketFixture,
  createUserFixture,
} from '../testing/fixtures.js';
import {createGateFixture, createScanFixture} from '../testing/gateFixtures.js';
import {createAdminTestContext} from './testing/adminTestContext.js';

const {context, admin, listSchoolRows} = await createAdminTestContext();

const PAST_DUE_PLAN = {
  name: 'Season',
  totalCents: 30_000,
  installmentCents: 10_000,
  firstDueDate: '2027-10-01',
};

describe('tickets', () => {
  it('finds a ticket by the number that a fan reads out', async () => {
    const {school, ticket, ticketType} = await createTicketFixture(context);
    await createPurchaseFixture(context, ticketType);

    const rows = await listSchoolRows(
      'tickets',
      school,
      '--number',
      ticket.number.replace(/^\d{3}/, '$& '),
    );

    expect(rows).toMatchObject([{id: ticket.id}]);
  });

  it.each([
    ['void', 'voided'],
    ['refund', 'refunded'],
  ])('shows the fan the outcome of %s', async (command, status) => {
    const {fan, ticket} = await createTicketFixture(context);

    await admin.runCommand(
      'tickets',
      command,
      ticket.id,
      '--reason',
      'Rained out',
    );

    const response = await context.createClient(fan).get('/me/tickets');
    expect(response.body.tickets).toMatchObject([
      {status, voidReason: 'Rained out'},
    ]);
  });

  it('voids none of the tickets if one id is unknown', async () => {
    const {school, ticket} = await createTicketFixture(context);

    await admin.runCommand('tickets', 'void', ticket.id, 'unknown');

    expect(await listSchoolRows('tickets', school)).toMatchObject([
      {status: 'valid'},
    ]);
  });

  it('voids every pass of a season ticket', async () => {
    const school = await createSchoolFixture(context);
    const {ticketType} = await createSeasonFixture(context, school, {
      eventCount: 2,
    });
    const {tickets} = await createPurchaseFixture(context, ticketType);

    await admin.runCommand('tickets', 'void', tickets[0].seasonTicketId);

    const statuses = (await listSchoolRows('tickets', school)).map(
      row => row.status,
    );
    expect(statuses).toEqual(['voided', 'voided', 'voided']);
  });

  it('transfers a ticket', async () => {
    const {school, ticket} = await createTicketFixture(context, {
      email: 'al@example.org',
    });

    await admin.runCommand(
      'tickets',
      'transfer',
      ticket.id,
      '--to',
      'Jo@Example.org',
    );

    expect(await listSchoolRows('tickets', school)).toMatchObject([
      {email: 'al@example.org', status: 'voided', void_reason: 'transferred'},
      {email: 'jo@example.org', status: 'valid'},
    ]);
  });

  it('transfers a season ticket with its passes', async () => {
    const school = await createSchoolFixture(context);
    const {ticketType} = await createSeasonFixture(context, school, {
      eventCount: 2,
    });
    const {tickets} = await createPurchaseFixture(context, ticketType);

    await admin.runCommand(
      'tickets',
      'transfer',
      tickets[0].seasonTicketId,
      '--to',
      'jo@example.org',
    );

    expect(
      await listSchoolRows('tickets', school, '--email', 'jo@example.org'),
    ).toHaveLength(3);
  });
});

describe('plans', () => {
  it('lists only the past-due plans', async () => {
    const {school, ticketType, planId} = await createTicketFixture(context, {
      plan: PAST_DUE_PLAN,
    });
    await createPurchaseFixture(context, ticketType, {
      plan: {...PAST_DUE_PLAN, paidCents: 10_000},
    });

    expect(await listSchoolRows('plans', school, '--past-due')).toMatchObject([
      {id: planId},
    ]);
  });

  it('cancels a plan', async () => {
    const {fan, planId} = await createTicketFixture(context, {
      plan: PAST_DUE_PLAN,
    });

    await admin.runCommand('plans', 'cancel', planId);

    const response = await context.createClient(fan).get('/me/plans');
    expect(response.body.plans).toMatchObject([{status: 'cancelled'}]);
  });
});

describe('roles', () => {
  it('grants a role to an email that has not signed in', async () => {
    const school = await createSchoolFixture(context);

    await admin.runCommand(
      'roles',
      'grant',
      'Sam@Example.org',
      'gate',
      '--school',
      school.id,
    );

    expect(await listSchoolRows('roles', school)).toEqual([
      {email: 'sam@example.org', role: 'gate'},
    ]);
  });

  it('revokes one role, and keeps the other', async () => {
    const school = await createSchoolFixture(context);
    const {email} = await createUserFixture(context, school, {
      roles: ['gate', 'boxoffice'],
    });

    await admin.runCommand(
      'roles',
      'revoke',
      email,
      'gate',
      '--school',
      school.id,
    );

    expect(await listSchoolRows('roles', school)).toEqual([
      {email, role: 'boxoffice'},
    ]);
  });

  it('fails to revoke from a mistyped email', async () => {
    const school = await createSchoolFixture(context);

    const result = await admin.runCommand(
      'roles',
      'revoke',
      'sma@example.org',
      'gate',
      '--school',
      school.id,
    );

    expect(result.exitCode).toBe(1);
  });
});

describe('scans list --flagged', () => {
  it('lists a second admission beside the one that was kept', async () => {
    const {school, staff, tickets} = await createGateFixture(context, 1);
    const scans = [
      createScanFixture(context, tickets[0], {
        gate: 'North',
        scannedAt: '2027-10-15T20:50:00Z',
      }),
      createScanFixture(context, tickets[0], {
        gate: 'South',
        scannedAt: '2027-10-15T20:55:00Z',
      }),
    ];
    await context
      .createClient(staff)
      .post('/scans/batch')
      .send({sentAt: context.clock.now(), scans});

    expect(await listSchoolRows('scans', school, '--flagged')).toMatchObject([
      {
        ticket_number: tickets[0].number,
        reason: 'already_used',
        scanned_at: '2027-10-15 15:55',
        gate: 'South',
        kept_gate: 'North',
      },
    ]);
  });
});

it.each([['tickets'], ['scans', '--flagged']])(
  "refuses to list %s for another school's game",
  async (group, ...options) => {
    const school = await createSchoolFixture(context);
    const {event} = await createTicketFixture(context);

    await expect(
      listSchoolRows(group, school, '--event', event.id, ...options),
    ).rejects.toThrow(`Event ${event.id} was not found`);
  },
);
