import {beforeEach, describe, expect, it} from 'vitest';
import {markTicketUsed} from '../../dev/ticketUse.js';
import {createAdminTestContext} from '../admin/testing/adminTestContext.js';
import {
  createEventFixture,
  createSchoolFixture,
  createSeasonFixture,
  createTicketTypeFixture,
  createUserFixture,
} from '../testing/fixtures.js';

const {context, admin} = await createAdminTestContext();

const HEADER = 'email,type,seat,order';
const PLAN_HEADER = `${HEADER},plan_total,plan_paid,plan_installment,plan_first_due`;
const PLAN_TERMS = '"$1,200.00",$200,100,9/1/2027';
const PAT_ROW = 'pat@example.org,Adult,,';
const JO_ROW = 'jo@example.org,Adult,,';

let school;
let adultType;
beforeEach(async () => {
  school = await createSchoolFixture(context);
  const event = await createEventFixture(context, school);
  adultType = await createTicketTypeFixture(context, event, {capacity: 5});
});

function importLines(lines: string[], ...options: string[]) {
  const file = admin.writeFile(lines);
  return admin.runCommand(
    'tickets',
    'import',
    file,
    '--school',
    school.id,
    ...options,
  );
}

function listTickets() {
  return admin.listRows('tickets', 'list', '--school', school.id);
}

function listPlans() {
  return admin.listRows('plans', 'list', '--school', school.id);
}

describe('a first import', () => {
  it("puts the ticket in the fan's wallet, however the email was typed", async () => {
    const fan = await createUserFixture(context, school, {
      email: 'pat@example.org',
    });

    await importLines([
      'Email,Ticket Type,Section,Row,Seat,Lot',
      ' Pat@Example.org ,adult,104,F,12,B',
    ]);

    const response = await context.createClient(fan).get('/me/tickets');
    expect(response.body.tickets).toMatchObject([
      {
        typeId: adultType.id,
        seat: 'Sec 104 · Row F · Seat 12',
        lot: 'B',
        status: 'valid',
      },
    ]);
  });

  it('issues two tickets for two identical rows', async () => {
    await importLines([HEADER, PAT_ROW, PAT_ROW]);

    expect(await listTickets()).toHaveLength(2);
  });

  it('counts the quantity as sold', async () => {
    await importLines(['email,type,qty', 'pat@example.org,Adult,3']);

    const types = await admin.listRows(
      'ticket-types',
      'list',
      '--school',
      school.id,
    );
    expect(types).toMatchObject([{sold: '3'}]);
  });

  it('issues a pass for each game of a season ticket', async () => {
    const {events} = await createSeasonFixture(context, school);

    await importLines([HEADER, 'pat@example.org,Football season,,']);

    const eventIds = (await listTickets()).map(ticket => ticket.event_id);
    expect(eventIds).toEqual(['', ...events.map(event => event.id)]);
  });

  it('names the columns that it ignores', async () => {
    const {errorOutput} = await importLines([
      'email,type,Phone',
      'pat@example.org,Adult,555',
    ]);

    expect(errorOutput).toBe('Ignoring unknown columns: Phone.\n');
  });

  it('reports every bad row, and imports none of the good ones', async () => {
    const {errorOutput} = await importLines([
      HEADER,
      PAT_ROW,
      'jo@,Adult,,',
      'al@example.org,Child,,',
    ]);

    expect(errorOutput.match(/^line [^:]+/gm)).toEqual([
      'line 3, column email',
      'line 4, column type',
    ]);
    expect(await listTickets()).toEqual([]);
  });

  it('names the first row that exceeds the capacity', async () => {
    const {errorOutput} = await importLines([
      HEADER,
      ...Array(7).fill(PAT_ROW),
    ]);

    expect(errorOutput).toContain(
      'line 7, column type: The file adds 7 tickets of "Adult", which has 5 left',
    );
  });

  it("refuses another school's ticket type", async () => {
    school = await createSchoolFixture(context);

    const {errorOutput} = await importLines([
      HEADER,
      `pat@example.org,${adultType.id},,`,
    ]);

    expect(errorOutput).toContain('line 2, column type');
  });
});

describe('a type name that two games share', () => {
  let laterEvent;
  beforeEach(async () => {
    laterEvent = await createEventFixture(context, school, {
      startsAt: '2027-10-24T02:00:00Z',
    });
    await createTicketTypeFixture(context, laterEvent);
  });

  it('is refused on its own', async () => {
    const {errorOutput} = await importLines([HEADER, PAT_ROW]);

    expect(errorOutput).toContain('2 ticket types have this name');
  });

  it("is resolved by the game's date at the school", async () => {
    await importLines([
      'email,type,game_date',
      'pat@example.org,Adult,10/23/2027',
    ]);

    expect(await listTickets()).toMatchObject([{event_id: laterEvent.id}]);
  });
});

describe('plan terms', () => {
  it('create a plan with what is already paid', async () => {
    await importLines([PLAN_HEADER, `${PAT_ROW},${PLAN_TERMS}`]);

    expect(await listPlans()).toMatchObject([
      {
        name: 'Adult',
        total: '1200.00',
        balance: '1000.00',
        next_due_date: '2027-11-01',
        next_due: '100.00',
      },
    ]);
  });

  it('create one plan for the rows of one order', async () => {
    await importLines([
      PLAN_HEADER,
      `${PAT_ROW}7,${PLAN_TERMS}`,
      `${PAT_ROW}7,${PLAN_TERMS}`,
    ]);

    expect(await listPlans()).toHaveLength(1);
  });

  it.each([
    [
      'repeated without an order',
      `${PAT_ROW},${PLAN_TERMS}`,
      'column order: Has the email and plan terms of line 2',
    ],
    [
      'without the amount paid',
      `${JO_ROW},300,,100,9/1/2027`,
      'column plan_paid: A value is required',
    ],
    [
      'paid above the total',
      `${JO_ROW},300,400,100,9/1/2027`,
      'column plan_paid: Must not exceed',
    ],
  ])('are refused when %s', async (_description, row, message) => {
    const {errorOutput} = await importLines([
      PLAN_HEADER,
      `${PAT_ROW},${PLAN_TERMS}`,
      row,
    ]);

    expect(errorOutput).toContain(`line 3, ${message}`);
  });

  it('are refused when they differ within an order', async () => {
    const {errorOutput} = await importLines([
      PLAN_HEADER,
      `${PAT_ROW}7,${PLAN_TERMS}`,
      `${PAT_ROW}7,300,0,100,9/1/2027`,
    ]);

    expect(errorOutput).toContain(
      'line 3, column plan_total: Order "7" has other plan terms',
    );
  });
});

describe('a later import without order values', () => {
  beforeEach(() => importLines([HEADER, PAT_ROW, JO_ROW]));

  it('issues nothing for the same rows in another order and spelling', async () => {
    const {output} = await importLines([
      'Type;Email',
      'ADULT;Jo@example.org',
      `${adultType.id};pat@example.org`,
    ]);

    expect(output).toContain('0 issued, 2 skipped');
  });

  it('issues only the rows that extend the file', async () => {
    const {output} = await importLines([HEADER, PAT_ROW, JO_ROW, PAT_ROW]);

    expect(output).toContain('1 issued, 2 skipped');
  });

  it('does not issue a voided ticket again', async () => {
    const [{id}] = await listTickets();
    await admin.runCommand('tickets', 'void', id);

    const {output} = await importLines([HEADER, PAT_ROW, JO_ROW]);

    expect(output).toContain('0 issued');
  });

  it('does not bring back a deleted account', async () => {
    const fan = await createUserFixture(context, school, {
      email: 'jo@example.org',
    });
    await context.createClient(fan).delete('/me').expect(204);

    const {output} = await importLines([HEADER, PAT_ROW, JO_ROW]);

    expect(output).toContain('0 issued');
  });

  it.each([
    ['a corrected email', [PAT_ROW, 'joe@example.org,Adult,,']],
    ['a corrected seat', ['jo@example.org,Adult,F12,']],
    ['an added order value', [`${JO_ROW}7`]],
  ])('names the order that %s could replace', async (_description, rows) => {
    const [{order}] = await listTickets();

    const {errorOutput} = await importLines([HEADER, ...rows]);

    expect(errorOutput).toContain(`order ${order} (jo@example.org)`);
    expect(await listTickets()).toHaveLength(2);
  });

  it('issues a corrected row once the wrong ticket is voided', async () => {
    const [{id}] = await listTickets();
    await admin.runCommand('tickets', 'void', id);

    const {output} = await importLines([
      HEADER,
      PAT_ROW,
      'joe@example.org,Adult,,',
    ]);

    expect(output).toContain('1 issued, 1 skipped');
  });

  it('issues a further purchase with --allow-similar', async () => {
    const {output} = await importLines(
      [HEADER, 'jo@example.org,Adult,F12,'],
      '--allow-similar',
    );

    expect(output).toContain('1 issued');
  });
});

describe('a later import with order values', () => {
  beforeEach(() => importLines([HEADER, `${PAT_ROW}001041`]));

  it('issues an equal purchase under a new value', async () => {
    const {output} = await importLines([HEADER, `${PAT_ROW}001042`]);

    expect(output).toContain('1 issued');
  });

  it('recognises a value whose leading zeros a spreadsheet removed', async () => {
    const {output} = await importLines([HEADER, `${PAT_ROW}1041`]);

    expect(output).toContain('0 issued, 1 skipped');
  });

  it('does not issue a used ticket again when its row changed', async () => {
    const [{id}] = await listTickets();
    await markTicketUsed(context.pool, id, context.clock.now(), 'North');

    await importLines([HEADER, 'pat@example.org,Adult,F12,001041']);

    expect(await listTickets()).toMatchObject([{status: 'used'}]);
  });

  it('replaces a voided season ticket that has a used pass', async () => {
    await createSeasonFixture(context, school);
    await importLines([HEADER, 'al@example.org,Football season,F12,7']);
    const [seasonTicket, pass] = await listTickets();
    await markTicketUsed(context.pool, pass.id, context.clock.now(), 'North');
    await admin.runCommand('tickets', 'void', seasonTicket.id);

    const {output} = await importLines([
      HEADER,
      'al@example.org,Football season,F13,7',
    ]);

    expect(output).toContain('1 issued');
  });

  it('refuses an order whose rows changed, even with --allow-similar', async () => {
    const {errorOutput} = await importLines(
      [HEADER, `${JO_ROW}001041`],
      '--allow-similar',
    );

    expect(errorOutput).toContain(
      'line 2, column order: "1041" was imported with other values',
    );
  });
});

it('issues each ticket once when one file is imported twice at the same time', async () => {
  const results = await Promise.all([
    importLines([HEADER, PAT_ROW]),
    importLines([HEADER, PAT_ROW]),
  ]);

  expect(results.map(result => result.exitCode)).toEqual([0, 0]);
  expect(await listTickets()).toHaveLength(1);
});

describe('a seat given to two fans', () => {
  const PAT_SEAT = 'pat@example.org,Adult,F12,';
  const JO_SEAT = 'jo@example.org,Adult,f-12,';
  const PAT_SEASON = 'pat@example.org,Football season,F12,';
  const JO_SEASON = 'jo@example.org,Football season,F12,';
  const JO_SEASON_GAME = 'jo@example.org,Reserved,F12,';

  beforeEach(async () => {
    const {events} = await createSeasonFixture(context, school);
    await createTicketTypeFixture(context, events[0], {name: 'Reserved'});
  });

  const CONFLICTS = [
    ['a game', PAT_SEAT, JO_SEAT],
    ['a season', PAT_SEASON, JO_SEASON],
    ['a season, then one of its games', PAT_SEASON, JO_SEASON_GAME],
    ['a game, then its season', JO_SEASON_GAME, PAT_SEASON],
  ];

  it.each(CONFLICTS)('is refused in one file for %s', async (_, ...rows) => {
    const {errorOutput} = await importLines([HEADER, ...rows]);

    expect(errorOutput).toMatch(/line 3, column seat: .* on line 2/);
    expect(await listTickets()).toEqual([]);
  });

  it.each(CONFLICTS)(
    'is refused across imports for %s',
    async (_, firstRow, secondRow) => {
      await importLines([HEADER, firstRow]);

      const {errorOutput} = await importLines([HEADER, firstRow, secondRow]);

      expect(errorOutput).toMatch(/line 3, column seat: .* in order /);
    },
  );

  it('is issued once the first ticket is voided', async () => {
    await importLines([HEADER, PAT_SEAT]);
    const [{id}] = await listTickets();
    await admin.runCommand('tickets', 'void', id);

    const {output} = await importLines([HEADER, JO_SEAT]);

    expect(output).toContain('1 issued');
  });

  it('is issued for different games', async () => {
    const {output} = await importLines([HEADER, PAT_SEAT, JO_SEASON_GAME]);

    expect(output).toContain('2 issued');
  });

  it.each([
    ['seat', 'General admission'],
    ['section', '104'],
  ])('is not assumed from the %s "%s"', async (column, value) => {
    const {output} = await importLines([
      `email,type,${column}`,
      `pat@example.org,Adult,${value}`,
      `jo@example.org,Adult,${value}`,
    ]);

    expect(output).toContain('2 issued');
  });
});
