import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {generateSchools} from '../../bench/support/syntheticSchools.js';
import {createSchoolFixture} from '../testing/fixtures.js';
import {createTestContext} from '../testing/testContext.js';
import {upsertSchools} from './queries.js';
import {searchSchools} from './search.js';

// Names, aliases and cities as spelled in IPEDS HD2023 (US Department of
// Education, NCES; public domain).
const COLLEGES = [
  ['University of California-Los Angeles', 'Los Angeles', 'CA', 'UCLA'],
  ["Mount Saint Mary's University", 'Los Angeles', 'CA'],
  [
    "Bon Secours St Mary's Hospital School of Medical Imaging",
    'Richmond',
    'VA',
  ],
  ["Saint Mary's College", 'Notre Dame', 'IN', "St. Mary's College"],
  ['Texas A & M International University', 'Laredo', 'TX'],
  [
    'Texas A & M University-College Station',
    'College Station',
    'TX',
    'Texas A&M University',
  ],
  ['Texas A&M University-Central Texas', 'Killeen', 'TX', 'A&M-Central Texas'],
  ['Dewey University-Juana Díaz', 'Juana Diaz', 'PR'],
  ['Central Wyoming College', 'Riverton', 'WY', 'CWC'],
  ['Ohio State Beauty Academy', 'Lima', 'OH'],
  ['Ohio State University-Main Campus', 'Columbus', 'OH'],
  ['Kent State University at Ashtabula', 'Ashtabula', 'OH'],
  ['Kent State University at Kent', 'Kent', 'OH'],
  ['University of Kansas', 'Lawrence', 'KS'],
  ['Kansas City Art Institute', 'Kansas City', 'MO'],
];

const context = await createTestContext();
const client = context.createClient();
const defaults = {lat: 0, lng: 0, timezone: 'America/Chicago'};
const syntheticSchools = generateSchools(1500);

await upsertSchools(context.pool, [
  ...COLLEGES.map(([name, city, state, ...aliases]) => ({
    ...defaults,
    sourceId: name,
    name,
    city,
    state,
    aliases,
  })),
  // More than a page of schools with one name and one position.
  ...Array.from({length: 70}, (_, index) => ({
    ...defaults,
    sourceId: `twin:${index}`,
    name: 'Twin School',
    city: 'Twin',
    state: 'GU',
    lat: 13,
    lng: 144,
  })),
  {
    ...defaults,
    sourceId: 'riverton',
    name: 'Riverton High',
    city: 'Riverton',
    state: 'KS',
  },
  {
    ...defaults,
    sourceId: 'east',
    name: 'Dateline East',
    city: 'Adak',
    state: 'AK',
    lat: 52,
    lng: 179.9,
  },
  {
    ...defaults,
    sourceId: 'west',
    name: 'Dateline West',
    city: 'Adak',
    state: 'AK',
    lat: 52,
    lng: -177,
  },
  ...syntheticSchools,
]);
await createSchoolFixture(context, {name: 'Zenith Quay Academy'});
await upsertSchools(context.pool, [
  {
    ...defaults,
    sourceId: 'quay',
    name: 'Quay Point High',
    city: 'Tilden',
    state: 'ME',
  },
]);

async function searchNames(query, location = {}) {
  const {body} = await client
    .get('/schools')
    .query({query, ...location})
    .expect(200);
  return body.schools.map(school => school.name);
}

async function listAllPages(parameters) {
  const schools = [];
  let cursor;
  do {
    const {body} = await client
      .get('/schools')
      .query({...parameters, cursor})
      .expect(200);
    schools.push(...body.schools);
    cursor = body.nextCursor;
  } while (cursor);
  return schools;
}

function getAngularDistance(first, second) {
  const [lat1, lng1, lat2, lng2] = [
    first.lat,
    first.lng,
    second.lat,
    second.lng,
  ].map(degrees => (degrees * Math.PI) / 180);
  return Math.acos(
    Math.sin(lat1) * Math.sin(lat2) +
      Math.cos(lat1) * Math.cos(lat2) * Math.cos(lng1 - lng2),
  );
}

describe('ranking', () => {
  it.each([
    ['st marys', "Saint Mary's College"],
    ['Saint Mary’s', "Saint Mary's College"],
    ['texas a&m', 'Texas A & M University-College Station'],
    ['Texas A and M', 'Texas A & M University-College Station'],
    ['ucla', 'University of California-Los Angeles'],
    ['U.C.L.A.', 'University of California-Los Angeles'],
    ['diaz', 'Dewey University-Juana Díaz'],
    ['DÍAZ', 'Dewey University-Juana Díaz'],
    ['riverton wy', 'Central Wyoming College'],
    ['wyoming riverton', 'Central Wyoming College'],
    ['riverton high ks', 'Riverton High'],
    ['riverton high, kansas', 'Riverton High'],
    ['the ohio state', 'Ohio State University-Main Campus'],
    ['kent state', 'Kent State University at Kent'],
    ['kansas', 'University of Kansas'],
    ['kansas university', 'University of Kansas'],
  ])('lists the right school first for %j', async (query, expectedName) => {
    expect((await searchNames(query))[0]).toBe(expectedName);
  });

  it('limits "riverton ks" to Riverton in Kansas', async () => {
    expect(await searchNames('riverton ks')).toEqual([
      'Zenith Quay Academy',
      'Riverton High',
    ]);
  });

  it('lists an active school before other partial matches', async () => {
    expect(await searchNames('quay')).toEqual([
      'Zenith Quay Academy',
      'Quay Point High',
    ]);
  });

  it('finds the school after every keystroke', async () => {
    const query = 'Texas A&M University-College Station';

    for (let length = 'Texas A'.length; length <= query.length; length++) {
      const schools = await listAllPages({query: query.slice(0, length)});
      expect(schools.map(({city}) => city)).toContain('College Station');
    }
  });

  it.each(['zzzz', '%', "'", '\\', '!:*'])(
    'finds nothing for %j',
    async query => {
      expect(await searchNames(query)).toEqual([]);
    },
  );

  it('accepts any text', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.oneof(fc.string({unit: 'binary', maxLength: 200}), fc.string()),
        async query => {
          const {schools} = await searchSchools(context.pool, {
            query,
            origin: null,
          });
          expect(schools.length).toBeLessThanOrEqual(30);
        },
      ),
      {seed: 1, numRuns: 150},
    );
  });
});

describe('order', () => {
  it('is alphabetical without a query or location', async () => {
    const names = (await searchNames('')).map(name => name.toLowerCase());

    expect(names).toHaveLength(30);
    expect(names).toEqual(names.toSorted());
  });

  it('is by great-circle distance with a location', async () => {
    const origin = {lat: 39, lng: -95};

    const schools = await listAllPages(origin);

    const distances = schools.map(school => getAngularDistance(origin, school));
    expect(distances).toEqual(
      distances.toSorted((first, second) => first - second),
    );
  });

  it('accepts a coordinate that is almost zero', async () => {
    const response = await client.get('/schools?lat=89&lng=1e-321');

    expect(response.status).toBe(200);
  });

  it('measures distance across the antimeridian', async () => {
    expect(await searchNames('dateline', {lat: 52, lng: -179.9})).toEqual([
      'Dateline East',
      'Dateline West',
    ]);
  });
});

describe('paging', () => {
  describe.each([{}, {lat: 13, lng: 144}, {lat: 44, lng: -70}])(
    'from location %j',
    location => {
      it.each([
        ['', 'true'],
        ['school', `name ILIKE '%school%'`],
        ['elem', `name ILIKE '%elementary%'`],
        ['lincoln', `name ILIKE '%lincoln%'`],
        ['twin', `city = 'Twin'`],
        ['texas', `state = 'TX'`],
      ])('returns each match of %j exactly once', async (query, condition) => {
        const {rows} = await context.pool.query(
          `SELECT id FROM schools WHERE ${condition}`,
        );

        const schools = await listAllPages({query, ...location});

        expect(schools.map(({id}) => id).sort()).toEqual(
          rows.map(({id}) => id).sort(),
        );
      });
    },
  );

  it('refuses the cursor of a search without location in one with it', async () => {
    const {body} = await client.get('/schools');

    const response = await client
      .get('/schools')
      .query({cursor: body.nextCursor, lat: 1, lng: 1});

    expect(response.status).toBe(400);
  });

  it.each([
    'cursor=abc',
    'lat=1',
    'lat=91&lng=0',
    'lat=x&lng=0',
    'lat=&lng=1',
    'query=a&query=b',
  ])('refuses ?%s', async queryString => {
    expect((await client.get(`/schools?${queryString}`)).body.code).toBe(
      'invalid_request',
    );
  });
});
