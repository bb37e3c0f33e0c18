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
} from '../testing/fixtures.js';
import {createAdminClient} from './testing/adminClient.js';
import {createAdminTestContext} from './testing/adminTestContext.js';

const {context, admin, listSchoolRows} = await createAdminTestContext();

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

  it('clears a score', async () => {
    const {event} = await createTicketFixture(context);
    await admin.runCommand('events', 'update', event.id, '--score', '0-14');

    await admin.runCommand('events', 'update', event.id, '--score', 'none');

    expect(await getEvent(context.pool, event.id)).toEqual(event);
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
