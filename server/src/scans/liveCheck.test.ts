import {describe, expect, it} from 'vitest';
import {createId} from '../ids.js';
import {
  createEventFixture,
  createPurchaseFixture,
  createSeasonFixture,
} from '../testing/fixtures.js';
import {createGateFixture, createScanFixture} from '../testing/gateFixtures.js';
import {createTestContext} from '../testing/testContext.js';
import {voidTicket} from '../tickets/revocation.js';

const context = await createTestContext();

function requestLiveCheck(staff, ticket, overrides = {}) {
  const {id, ticketId, eventId, gate} = createScanFixture(
    context,
    ticket,
    overrides,
  );
  return context
    .createClient(staff)
    .post('/scans')
    .send({id, ticketId, eventId, gate});
}

async function getResult(staff, ticket, overrides = {}) {
  const response = await requestLiveCheck(staff, ticket, overrides).expect(200);
  return response.body.result;
}

async function getFanTicket(fan) {
  return (await context.createClient(fan).get('/me/tickets')).body.tickets[0];
}

async function countScans(event) {
  const {rows} = await context.pool.query(
    'SELECT count(*) FROM scans WHERE event_id = $1',
    [event.id],
  );
  return rows[0].count;
}

describe('POST /scans', () => {
  it("turns the fan's ticket to used, with the time and gate", async () => {
    const {staff, fan, tickets} = await createGateFixture(context);

    expect(await getResult(staff, tickets[0])).toBe('accept');

    expect(await getFanTicket(fan)).toMatchObject({
      status: 'used',
      usedAt: context.clock.now().toISOString(),
      usedGate: 'North',
    });
  });

  it('rejects a second scan with the first admission', async () => {
    const {staff, tickets} = await createGateFixture(context);
    const usedAt = context.clock.now().toISOString();
    await getResult(staff, tickets[0]);
    context.clock.advance(5000);

    const {body} = await requestLiveCheck(staff, tickets[0], {gate: 'South'});

    expect(body).toMatchObject({
      result: 'reject_used',
      ticket: {usedAt, usedGate: 'North'},
    });
  });

  it('records no rejection', async () => {
    const {staff, event, tickets} = await createGateFixture(context);
    await getResult(staff, tickets[0]);

    await getResult(staff, tickets[0]);

    expect(await countScans(event)).toBe(1);
  });

  it('accepts exactly one of several simultaneous scans', async () => {
    const {staff, tickets} = await createGateFixture(context);

    const results = await Promise.all(
      Array.from({length: 8}, () => getResult(staff, tickets[0])),
    );

    expect(results.sort()).toEqual(['accept', ...Array(7).fill('reject_used')]);
  });

  it('repeats the first result for a repeated id', async () => {
    const {staff, event, tickets} = await createGateFixture(context);
    const id = createId();
    await getResult(staff, tickets[0], {id});

    expect(await getResult(staff, tickets[0], {id})).toBe('accept');
    expect(await countScans(event)).toBe(1);
  });

  it('refuses an id that another ticket used', async () => {
    const {staff, tickets} = await createGateFixture(context, 2);
    const id = createId();
    await getResult(staff, tickets[0], {id});

    const {body} = await requestLiveCheck(staff, tickets[1], {id}).expect(409);

    expect(body.code).toBe('idempotency_conflict');
  });

  it.each(['voided', 'refunded'])('rejects a %s ticket', async status => {
    const {staff, tickets} = await createGateFixture(context);
    await context.runInTransaction(transaction =>
      voidTicket(transaction, tickets[0].id, {status}),
    );

    const {body} = await requestLiveCheck(staff, tickets[0]);

    expect(body).toMatchObject({result: 'reject_void', ticket: {status}});
  });

  it("leaves another event's ticket valid", async () => {
    const {staff, fan, school, tickets} = await createGateFixture(context);
    const {id: eventId} = await createEventFixture(context, school);

    const result = await getResult(staff, tickets[0], {eventId});

    expect(result).toBe('reject_wrong_event');
    expect((await getFanTicket(fan)).status).toBe('valid');
  });

  it("reveals nothing of another school's ticket", async () => {
    const {staff, event} = await createGateFixture(context);
    const {tickets} = await createGateFixture(context);

    const {body} = await requestLiveCheck(staff, tickets[0], {
      eventId: event.id,
    });

    expect(body).toEqual({result: 'reject_invalid'});
  });

  it('uses each pass of a season ticket separately', async () => {
    const {staff, school} = await createGateFixture(context);
    const {ticketType} = await createSeasonFixture(context, school);
    const {tickets} = await createPurchaseFixture(context, ticketType);

    const results = [
      await getResult(staff, tickets[0]),
      await getResult(staff, tickets[0]),
      await getResult(staff, tickets[1]),
    ];

    expect(results).toEqual(['accept', 'reject_used', 'accept']);
  });

  it("refuses another school's gate staff", async () => {
    const {tickets} = await createGateFixture(context);
    const {staff} = await createGateFixture(context);

    await requestLiveCheck(staff, tickets[0]).expect(403);
  });
});
