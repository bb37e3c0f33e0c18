import {describe, expect, it} from 'vitest';
import {createTestContext} from '../src/testing/testContext.js';
import {testDataRoutes} from './routes.js';

const context = await createTestContext({additionalRoutes: testDataRoutes});
const client = context.createClient();

async function createScenario(options) {
  return (await client.post('/dev/scenarios').send(options).expect(200)).body;
}

async function getWallet(login) {
  return (await context.createClient(login).get('/me/tickets')).body;
}

describe('the scenario', () => {
  it('gives the fan a valid ticket of each kind for the next game', async () => {
    const {logins, eventIds} = await createScenario();

    const {tickets} = await getWallet(logins.fan);

    const descriptions = tickets
      .filter(({eventId}) => eventId === eventIds.nextGame)
      .map(({kind, status}) => `${status} ${kind}`);
    expect(descriptions.sort()).toEqual([
      'valid season',
      'valid single',
      'valid tailgate',
    ]);
  });

  it('starts the next game at 7 PM tomorrow, school time', async () => {
    const {logins, eventIds} = await createScenario();

    const {events} = await getWallet(logins.fan);

    expect(events.find(({id}) => id === eventIds.nextGame).startsAt).toBe(
      '2027-10-17T00:00:00.000Z',
    );
  });

  it.each([
    '2027-03-14T12:00:00Z',
    '2027-05-15T04:59:00Z',
    '2028-01-01T06:00:00Z',
  ])('has an active and a past-due plan when seeded at %s', async instant => {
    context.clock.set(instant);
    const {logins, tickets} = await createScenario();

    const wallet = await getWallet(logins.fan);

    expect(
      wallet.tickets.find(({id}) => id === tickets.seasonPass.id).paymentDue,
    ).toBe(false);
    expect(
      wallet.tickets.find(({id}) => id === tickets.paymentDue.id).paymentDue,
    ).toBe(true);
  });

  it('has sold counts that match its tickets', async () => {
    await createScenario();

    const {rows} = await context.pool.query(
      `SELECT name FROM ticket_types WHERE sold <> (
         SELECT count(DISTINCT coalesce(season_ticket_id, id)) FROM tickets
         WHERE type_id = ticket_types.id AND status IN ('valid', 'used'))`,
    );

    expect(rows).toEqual([]);
  });

  it('shares no tickets with a concurrent copy of the same name', async () => {
    const [first, second] = await Promise.all(
      [1, 2].map(() => createScenario({schoolName: 'Same Name'})),
    );

    const {schools} = await getWallet(first.logins.fan);

    expect(schools.map(({id}) => id)).not.toContain(second.school.id);
  });
});

describe('the test data routes', () => {
  it("sign an email in at the user's own school", async () => {
    const {logins, school} = await createScenario();

    const {body} = await client
      .post('/dev/sessions')
      .send({email: logins.gate.user.email});

    expect(body).toMatchObject({school, user: logins.gate.user});
  });

  it('issue and void tickets', async () => {
    const {logins, ticketTypeIds} = await createScenario();
    const {body} = await client.post('/dev/tickets').send({
      email: logins.gate.user.email,
      ticketTypeId: ticketTypeIds.adult,
      count: 2,
    });

    await client.post(`/dev/tickets/${body.tickets[0].id}/void`).expect(204);

    const {tickets} = await getWallet(logins.gate);
    expect(tickets.map(({status}) => status).sort()).toEqual([
      'valid',
      'voided',
    ]);
  });

  it('create events and update one', async () => {
    const {school} = await createScenario();
    const {body} = await client
      .post('/dev/events')
      .send({schoolId: school.id, count: 600});

    const response = await client
      .patch(`/dev/events/${body.events[599].id}`)
      .send({status: 'live'});

    expect(response.body).toMatchObject({
      opponent: 'Opponent 600',
      status: 'live',
    });
  });
});
