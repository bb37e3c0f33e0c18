import {describe, expect, it} from 'vitest';
import {getEvent} from '../events/queries.js';
import {getPublicKey} from '../schools/signingKeys.js';
import {
  createEventFixture,
  createInactiveSchoolFixture,
  createPurchaseFixture,
  createSchoolFixture,
  createSeasonFixture,
  createTicketFixture,
  createUserFixture,
} from '../testing/fixtures.js';
import {createGateFixture, createScanFixture} from '../testing/gateFixtures.js';
import {createAdminClient} from './testing/adminClient.js';
import {createAdminTestContext} from './testing/adminTestContext.js';

const {context, admin} = await createAdminTestContext();

const PAST_DUE_PLAN = {
  name: 'Season',
  totalCents: 30_000,
  installmentCents: 10_000,
  firstDueDate: '2027-10-01',
};

function listSchoolRows(
  group: string,
  school: {id: string},
  ...options: string[]
) {
  return admin.listRows(group, 'list', '--school', school.id, ...options);
}

describe('any command', () => {
  it('shows its help without a database', async ({onTestFinished}) => {
    const offlineAdmin = createAdminClient('', context.clock);
    onTestFinished(offlineAdmin.close);

    const result = await offlineAdmin.runCommand('tickets', 'import', '--help');

    expect(result).toMatchObject({
      exitCode: 0,
      output: expect.stringContaining('--encoding'),
    });
  });

  it.each(['events', 'ticket-types', 'tickets', 'plans', 'roles'])(
    'refuses an unknown school in "%s list"',
    async group => {
      expect(
        await admin.runCommand(group, 'list', '--school', 'riverton'),
      ).toEqual({
        exitCode: 1,
        output: '',
        errorOutput: 'School riverton was not found\n',
      });
    },
  );

  it('prints a formula as text', async () => {
    const school = await createSchoolFixture(context);
    await createEventFixture(context, school, {opponent: '=SUM(1,"2")'});

    expect(await listSchoolRows('events', school)).toMatchObject([
      {opponent: `'=SUM(1,"2")`},
    ]);
  });
});

describe('schools activate', () => {
  it('sets the profile that the directory shows', async () => {
    const id = await createInactiveSchoolFixture(context, {
      name: 'Quillon College',
    });
    const logoUrl = 'https://example.org/hawk.png';

    await admin.runCommand(
      'schools',
      'activate',
      id,
      '--mascot',
      'Hawks',
      '--color',
      '#1f55b5',
      '--logo-url',
      logoUrl,
      '--timezone',
      'America/Denver',
    );

    const response = await context.createClient().get('/schools?query=quillon');
    expect(response.body.schools).toMatchObject([
      {
        active: true,
        mascot: 'Hawks',
        color: '#1F55B5',
        logoUrl,
        timezone: 'America/Denver',
      },
    ]);
  });

  it('keeps the signing key when repeated', async () => {
    const {id} = await createSchoolFixture(context);
    const publicKey = await getPublicKey(context.pool, id);

    await admin.listRows('schools', 'activate', id, '--mascot', 'Owls');

    expect(await getPublicKey(context.pool, id)).toBe(publicKey);
  });
});

describe('events update', () => {
  it("reads the start in the school's time zone", async () => {
    const {event} = await createTicketFixture(context);

    await admin.runCommand(
      'events',
      'update',
      event.id,
      '--starts-at',
      '11/20/2027 7 PM',
    );

    expect(await getEvent(context.pool, event.id)).toEqual({
      ...event,
      startsAt: '2027-11-21T01:00:00.000Z',
    });
  });

  it('records a result', async () => {
    const {event} = await createTicketFixture(context);

    await admin.runCommand(
      'events',
      'update',
      event.id,
      '--status',
      'final',
      '--score',
      '0-14',
    );

    expect(await getEvent(context.pool, event.id)).toEqual({
      ...event,
      status: 'final',
      scoreUs: 0,
      scoreThem: 14,
    });
  });

  it('issues passes for a game that joins a season', async () => {
    const school = await createSchoolFixture(context);
    const {season, ticketType} = await createSeasonFixture(context, school);
    await createPurchaseFixture(context, ticketType);
    const event = await createEventFixture(context, school);

    await admin.runCommand(
      'events',
      'update',
      event.id,
      '--season',
      season.name,
    );

    expect(
      await listSchoolRows('tickets', school, '--event', event.id),
    ).toHaveLength(1);
  });
});

describe('ticket-types', () => {
  const TYPE_OPTIONS = [
    '--name',
    'Lot B',
    '--price',
    '$12.50',
    '--capacity',
    '1,500',
  ];

  it('creates a type for each game', async () => {
    const school = await createSchoolFixture(context);
    const first = await createEventFixture(context, school);
    const second = await createEventFixture(context, school);

    await admin.runCommand(
      'ticket-types',
      'create',
      ...TYPE_OPTIONS,
      '--kind',
      'tailgate',
      '--event',
      first.id,
      second.id,
    );

    const expectedRow = {kind: 'tailgate', price: '12.50', capacity: '1500'};
    expect(await listSchoolRows('ticket-types', school)).toMatchObject([
      expectedRow,
      expectedRow,
    ]);
  });

  it('requires a game or a season', async () => {
    const {errorOutput} = await admin.runCommand(
      'ticket-types',
      'create',
      ...TYPE_OPTIONS,
    );

    expect(errorOutput).toContain("'--event' or '--season' is required");
  });

  it('changes the capacity, and keeps the price', async () => {
    const {school, ticketType} = await createTicketFixture(context);

    await admin.runCommand(
      'ticket-types',
      'update',
      ticketType.id,
      '--capacity',
      '1',
    );

    expect(await listSchoolRows('ticket-types', school)).toMatchObject([
      {capacity: '1', price: '10.00'},
    ]);
  });

  it('refuses a capacity below the sold count', async () => {
    const {ticketType} = await createTicketFixture(context);

    const result = await admin.runCommand(
      'ticket-types',
      'update',
      ticketType.id,
      '--capacity',
      '0',
    );

    expect(result.errorOutput).toBe('capacity 0 is less than sold 1\n');
  });
});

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
