import {beforeEach, describe, expect, it} from 'vitest';
import {createAdminTestContext} from '../admin/testing/adminTestContext.js';

const {context, admin} = await createAdminTestContext();

const IPEDS_HEADER =
  '\uFEFFUNITID,INSTNM,IALIAS,ADDR,CITY,STABBR,SECTOR,CYACTIVE,LONGITUD,LATITUDE';
const IPEDS_ROW =
  '900001,"Mesa Verde University","MVU | Coyotes","1 Main St","Flagstaff","AZ",1,1,-111.65,35.19';

function createEdgeRow(id: string, name: string) {
  return `${id}|0100005|${name}|01|1 Main St|Albertville|AL|35950|01|01095|Marshall County|32|34.2602|-86.2062|10700|Albertville, AL|2|290|Huntsville, AL|0104|01026|01009|2024-2025`;
}

function createEdgeRows(count: number) {
  return Array.from({length: count}, (_, index) =>
    createEdgeRow(String(index).padStart(12, '0'), `School ${index}`),
  );
}

function importLines(lines: string[]) {
  return admin.runCommand('schools', 'import', admin.writeFile(lines));
}

async function listStoredSchools() {
  return (await context.pool.query('SELECT * FROM schools ORDER BY source_id'))
    .rows;
}

beforeEach(() =>
  context.pool.query('DELETE FROM school_keys; DELETE FROM schools'),
);

describe('an IPEDS file', () => {
  it('gives a school the time zone of its coordinates', async () => {
    await importLines([IPEDS_HEADER, IPEDS_ROW]);

    expect(await listStoredSchools()).toMatchObject([
      {
        name: 'Mesa Verde University',
        city: 'Flagstaff',
        state: 'AZ',
        lat: 35.19,
        lng: -111.65,
        timezone: 'America/Phoenix',
        active: false,
      },
    ]);
  });

  it('makes a school searchable by each alias', async () => {
    await importLines([IPEDS_HEADER, IPEDS_ROW]);

    const response = await context.createClient().get('/schools?query=coyotes');

    expect(response.body.schools).toMatchObject([
      {name: 'Mesa Verde University'},
    ]);
  });

  it('skips closed schools and administrative units', async () => {
    const {output} = await importLines([
      IPEDS_HEADER,
      IPEDS_ROW,
      '900002,"Closed College"," ","","Mesa","AZ",1,3,-111.83,33.41',
      '900003,"System Office"," ","","Mesa","AZ",0,1,-111.83,33.41',
    ]);

    expect(output).toMatch(/1 added.*2 skipped/);
  });

  it('keeps two schools that share a name', async () => {
    await importLines([
      IPEDS_HEADER,
      IPEDS_ROW,
      IPEDS_ROW.replace('900001', '900002'),
    ]);

    expect(await listStoredSchools()).toHaveLength(2);
  });

  it('refuses a repeated id', async () => {
    const {errorOutput} = await importLines([
      IPEDS_HEADER,
      IPEDS_ROW,
      IPEDS_ROW,
    ]);

    expect(errorOutput).toContain('line 3: Repeats the id of line 2.');
  });
});

describe('an EDGE file', () => {
  it('keeps leading zeros, and quotes and pipes in a name', async () => {
    await importLines([
      createEdgeRow('010000500870', '"Bethel | ""Park"" School"'),
    ]);

    expect(await listStoredSchools()).toMatchObject([
      {
        source_id: 'nces:010000500870',
        name: 'Bethel | "Park" School',
        timezone: 'America/Chicago',
      },
    ]);
  });

  it('reads a copy that was saved with tabs', async () => {
    await importLines([
      createEdgeRow('010000500870', 'Bethel').replaceAll('|', '\t'),
    ]);

    expect(await listStoredSchools()).toMatchObject([{name: 'Bethel'}]);
  });

  it('refuses an id that lost its leading zero', async () => {
    const {errorOutput} = await importLines([
      createEdgeRow('10000500870', 'Bethel'),
    ]);

    expect(errorOutput).toContain('line 1, column NCESSCH: Expected 12 digits');
  });

  it('saves nothing if a row after the first batch is bad', async () => {
    const result = await importLines([
      ...createEdgeRows(2500),
      createEdgeRow('990000500870', ''),
    ]);

    expect(result.errorOutput).toBe(
      'line 2501, column NAME: A value is required.\nNothing was imported.\n',
    );
    expect(await listStoredSchools()).toEqual([]);
  });

  it('shows progress on a large file', async () => {
    const {output, errorOutput} = await importLines(createEdgeRows(10_000));

    expect(errorOutput).toBe('Processed 10000 schools\n');
    expect(output).toContain('10000 added');
  });
});

describe('a later import', () => {
  it('changes nothing if the file is the same', async () => {
    await importLines([IPEDS_HEADER, IPEDS_ROW]);

    const {output} = await importLines([IPEDS_HEADER, IPEDS_ROW]);

    expect(output).toContain('0 added, 0 updated, 1 unchanged');
  });

  it('renames an active school, and keeps what activation set', async () => {
    await importLines([IPEDS_HEADER, IPEDS_ROW]);
    const [{id}] = await listStoredSchools();
    await admin.runCommand(
      'schools',
      'activate',
      id,
      '--timezone',
      'America/Denver',
    );

    await importLines([
      IPEDS_HEADER,
      IPEDS_ROW.replace('University', 'College'),
    ]);

    expect(await listStoredSchools()).toMatchObject([
      {
        id,
        name: 'Mesa Verde College',
        active: true,
        timezone: 'America/Denver',
      },
    ]);
  });

  it('leaves a school active when the file lists it as closed', async () => {
    await importLines([IPEDS_HEADER, IPEDS_ROW]);
    const [{id}] = await listStoredSchools();
    await admin.runCommand('schools', 'activate', id);

    await importLines([IPEDS_HEADER, IPEDS_ROW.replace(',1,1,', ',1,3,')]);

    expect(await listStoredSchools()).toMatchObject([{id, active: true}]);
  });
});
