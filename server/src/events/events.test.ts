import {describe, expect, it} from 'vitest';
import {
  createEventFixture,
  createSchoolFixture,
  createSeasonFixture,
  createUserFixture,
} from '../testing/fixtures.js';
import {createTestContext} from '../testing/testContext.js';
import {getEvent} from './queries.js';
import {updateEvent} from './service.js';

const context = await createTestContext();
const school = await createSchoolFixture(context);
const client = context.createClient(await createUserFixture(context, school));

function changeEvent(event, changes) {
  return context.runInTransaction(transaction =>
    updateEvent(transaction, context, event.id, changes),
  );
}

describe('GET /events', () => {
  it("lists one school's events, earliest first", async () => {
    const otherSchool = await createSchoolFixture(context);
    await createEventFixture(context, school);
    const later = await createEventFixture(context, otherSchool, {
      startsAt: '2027-11-02T00:00:00Z',
    });
    const earlier = await createEventFixture(context, otherSchool, {
      startsAt: '2027-11-01T00:00:00Z',
    });

    const {body} = await client
      .get('/events')
      .query({schoolId: otherSchool.id});

    expect(body.events.map(({id}) => id)).toEqual([earlier.id, later.id]);
  });

  it('returns a 9 PM game in Chicago as a UTC instant', async () => {
    const {id} = await createEventFixture(context, school, {
      startsAt: '2027-11-06T21:00:00-05:00',
    });

    const {body} = await client.get('/events').query({schoolId: school.id});

    expect(body.events).toContainEqual(
      expect.objectContaining({id, startsAt: '2027-11-07T02:00:00.000Z'}),
    );
  });

  it('answers 304 for an unchanged schedule', async () => {
    const {headers} = await client.get('/events').query({schoolId: school.id});

    const response = await client
      .get('/events')
      .query({schoolId: school.id})
      .set('If-None-Match', headers.etag);

    expect(response.status).toBe(304);
  });

  it('answers 404 for an unknown school', async () => {
    expect(
      (await client.get('/events').query({schoolId: 'A'.repeat(16)})).status,
    ).toBe(404);
  });
});

describe('createEvents', () => {
  it('stores markup and quotes as text', async () => {
    const opponent = `=<b>"St. Mary's"</b> \\`;

    const {id} = await createEventFixture(context, school, {
      opponent,
      gates: ['A,"B"'],
    });

    expect(await getEvent(context.pool, id)).toMatchObject({
      opponent,
      gates: ['A,"B"'],
    });
  });

  it("refuses another school's season", async () => {
    const {season} = await createSeasonFixture(
      context,
      await createSchoolFixture(context),
    );

    await expect(
      createEventFixture(context, school, {seasonId: season.id}),
    ).rejects.toMatchObject({status: 404});
  });
});

describe('updateEvent', () => {
  it('changes only the given fields', async () => {
    const event = await createEventFixture(context, school);

    await changeEvent(event, {
      status: 'final',
      scoreUs: 31,
      scoreThem: 0,
      venue: undefined,
    });

    expect(await getEvent(context.pool, event.id)).toEqual({
      ...event,
      status: 'final',
      scoreUs: 31,
      scoreThem: 0,
    });
  });

  it('keeps both of two concurrent changes', async () => {
    const event = await createEventFixture(context, school);

    await Promise.all([
      changeEvent(event, {scoreUs: 7}),
      changeEvent(event, {scoreThem: 3}),
    ]);

    expect(await getEvent(context.pool, event.id)).toMatchObject({
      scoreUs: 7,
      scoreThem: 3,
    });
  });

  it('refuses to take an event out of its season', async () => {
    const {events} = await createSeasonFixture(context, school);

    await expect(
      changeEvent(events[0], {seasonId: null}),
    ).rejects.toMatchObject({code: 'season_conflict'});
  });
});
