import iconv from 'iconv-lite';
import {beforeEach, describe, expect, it} from 'vitest';
import {createAdminTestContext} from '../admin/testing/adminTestContext.js';
import {listEvents} from '../events/queries.js';
import {
  createPurchaseFixture,
  createSchoolFixture,
  createSeasonFixture,
} from '../testing/fixtures.js';

const {context, admin} = await createAdminTestContext();

const HEADER = 'sport,opponent,home,venue,date,time,gates,season';
const HOME_ROW =
  'Football,San José,home,Hawk Stadium,2027-10-23,19:00,"North, South",Fall 2027';
const AWAY_ROW = 'Football,Lakeview,away,Laker Field,2027-11-13,13:30,,';

const HOME_EVENT = {
  sport: 'Football',
  opponent: 'San José',
  home: true,
  venue: 'Hawk Stadium',
  startsAt: '2027-10-24T00:00:00.000Z',
  status: 'scheduled',
  gates: ['North', 'South'],
};

let school;
beforeEach(async () => {
  school = await createSchoolFixture(context);
});

function importFile(content: string[] | Buffer, ...options: string[]) {
  const file = admin.writeFile(content);
  return admin.runCommand(
    'events',
    'import',
    file,
    '--school',
    school.id,
    ...options,
  );
}

function listStoredEvents() {
  return listEvents(context.pool, school.id);
}

describe('a first import', () => {
  it("reads times in the school's time zone", async () => {
    await importFile([HEADER, HOME_ROW, AWAY_ROW]);

    expect(await listStoredEvents()).toMatchObject([
      HOME_EVENT,
      {
        opponent: 'Lakeview',
        home: false,
        startsAt: '2027-11-13T19:30:00.000Z',
        gates: [],
      },
    ]);
  });

  it('reads a schedule as Excel saves it on Windows', async () => {
    const text = [
      'Fall schedule;;;;;',
      ';;;;;',
      'Sport;OPPONENT;Home/Away;Location;Date;Gates',
      'Football;San José;H;Hawk Stadium;10/23/2027 7:00 PM;North, South',
      ';;;;;',
    ].join('\r\n');

    await importFile(
      iconv.encode(text, 'windows-1252'),
      '--encoding',
      'windows-1252',
    );

    expect(await listStoredEvents()).toMatchObject([HOME_EVENT]);
  });

  it('gives a sport one spelling', async () => {
    await importFile([
      HEADER,
      HOME_ROW,
      AWAY_ROW.replace('Football', 'FOOTBALL'),
    ]);

    expect(await listStoredEvents()).toMatchObject([
      {sport: 'Football'},
      {sport: 'Football'},
    ]);
  });

  it('adds both games of a doubleheader', async () => {
    await importFile([HEADER, HOME_ROW, HOME_ROW.replace('19:00', '15:00')]);

    expect(await listStoredEvents()).toHaveLength(2);
  });

  it('reports every bad row, and imports none of the good ones', async () => {
    const result = await importFile([
      HEADER,
      HOME_ROW,
      'Football,Elm,maybe,Hawk Stadium,2027-10-30,TBA,,',
      'Football,Oak,home,Hawk Stadium,2027-11-07,1:30 AM,,',
      HOME_ROW,
    ]);

    expect(result.exitCode).toBe(1);
    expect(result.errorOutput.match(/^line [^:]+/gm)).toEqual([
      'line 3, column home',
      'line 3, column time',
      'line 4, column time',
      'line 5',
    ]);
    expect(await listStoredEvents()).toEqual([]);
  });

  it('issues season passes for a new home game only', async () => {
    const {season, ticketType} = await createSeasonFixture(context, school, {
      eventCount: 0,
    });
    await createPurchaseFixture(context, ticketType);

    await importFile([
      HEADER,
      HOME_ROW.replace('Fall 2027', season.name),
      AWAY_ROW + season.name,
    ]);

    const tickets = await admin.listRows(
      'tickets',
      'list',
      '--school',
      school.id,
    );
    expect(tickets.filter(ticket => ticket.event_id)).toMatchObject([
      {opponent: 'San José'},
    ]);
  });
});

describe('a later import', () => {
  beforeEach(() => importFile([HEADER, HOME_ROW]));

  it('adds only the new rows', async () => {
    const {output} = await importFile([HEADER, HOME_ROW, AWAY_ROW]);

    expect(output).toBe('Events: 1 added, 0 updated, 1 unchanged.\n');
  });

  it('updates the venue, and keeps the status and score', async () => {
    const [{id}] = await listStoredEvents();
    await admin.runCommand(
      'events',
      'update',
      id,
      '--status',
      'final',
      '--score',
      '28-14',
    );

    await importFile([HEADER, HOME_ROW.replace('Hawk Stadium', 'City Park')]);

    expect(await listStoredEvents()).toMatchObject([
      {id, venue: 'City Park', status: 'final', scoreUs: 28},
    ]);
  });

  it.each([
    ['date', HOME_ROW.replace('10-23', '11-20')],
    ['opponent', HOME_ROW.replace('San José', 'San Jose State')],
  ])(
    'does not duplicate a game whose %s was corrected',
    async (_field, row) => {
      const [{id}] = await listStoredEvents();

      const {errorOutput} = await importFile([HEADER, row]);

      expect(errorOutput).toContain(`line 2: Resembles event ${id}`);
      expect(await listStoredEvents()).toHaveLength(1);
    },
  );

  it('adds a rematch with --allow-similar', async () => {
    await importFile(
      [HEADER, HOME_ROW.replace('10-23', '11-20')],
      '--allow-similar',
    );

    expect(await listStoredEvents()).toHaveLength(2);
  });

  it("adds next year's game against the same opponent", async () => {
    await importFile([HEADER, HOME_ROW.replaceAll('2027', '2028')]);

    expect(await listStoredEvents()).toHaveLength(2);
  });

  it.each([
    ['home', HOME_ROW.replace('home', 'away')],
    ['season', HOME_ROW.replace('Fall', 'Spring')],
  ])('refuses to change the %s of a game', async (column, row) => {
    const {errorOutput} = await importFile([HEADER, row]);

    expect(errorOutput).toMatch(
      new RegExp(`line 2, column ${column}: .*cannot change`),
    );
  });
});
