import {afterEach, describe, expect, it, vi} from 'vitest';
import {TEST_CARD_NUMBERS} from '../../dev/fakeCardProcessor.js';
import {findScans, insertNewScans, lockTickets} from '../scans/queries.js';
import {createBoxOfficeFixture} from '../testing/boxOffice.js';
import {createDeferred} from '../testing/deferred.js';
import {createUserFixture} from '../testing/fixtures.js';
import {createGateFixture, createScanFixture} from '../testing/gateFixtures.js';
import {waitUntilBlocked} from '../testing/locks.js';
import {createTestContext} from '../testing/testContext.js';
import {deleteUser} from '../users/queries.js';

const context = await createTestContext();
const {cardProcessor, pool} = context;

afterEach(() => vi.restoreAllMocks());

/** Commits the deletion of `user` once `startRequest` is waiting for it. */
async function deleteDuringRequest(user, startRequest) {
  const {response} = await context.runInTransaction(async transaction => {
    await deleteUser(transaction, user.id);
    const response = Promise.resolve(startRequest());
    await waitUntilBlocked(pool);
    return {response};
  });
  return response;
}

describe('a sale', () => {
  it('completes when the buyer is deleted during settlement', async () => {
    const office = await createBoxOfficeFixture(context);
    const buyer = await createUserFixture(context, office.school);
    const order = office.createCardOrder(TEST_CARD_NUMBERS.succeeds, {
      buyerEmail: buyer.email,
    });
    const chargeStart = createDeferred();
    const deletionStart = createDeferred();
    const chargeCard = cardProcessor.chargeCard.bind(cardProcessor);
    vi.spyOn(cardProcessor, 'chargeCard').mockImplementation(async request => {
      chargeStart.resolve();
      await deletionStart.promise;
      return chargeCard(request);
    });
    const sale = Promise.resolve(
      context.createClient(office.seller).post('/orders').send(order),
    );
    await chargeStart.promise;

    const {status} = await deleteDuringRequest(buyer, () => {
      deletionStart.resolve();
      return sale;
    });

    expect(status).toBe(200);
    expect(await office.countRows('tickets')).toBe(1);
  });

  it('answers 401 and charges nothing when the seller is deleted first', async () => {
    const office = await createBoxOfficeFixture(context);
    const chargeCard = vi.spyOn(cardProcessor, 'chargeCard');

    const {status} = await deleteDuringRequest(office.seller, () =>
      context
        .createClient(office.seller)
        .post('/orders')
        .send(office.createCardOrder(TEST_CARD_NUMBERS.succeeds)),
    );

    expect(status).toBe(401);
    expect(chargeCard).not.toHaveBeenCalled();
  });
});

describe('a scan upload', () => {
  it('is recorded when its staff user is deleted meanwhile', async () => {
    const {staff, tickets} = await createGateFixture(context);
    const scan = createScanFixture(context, tickets[0]);

    const {body} = await deleteDuringRequest(staff, () =>
      context
        .createClient(staff)
        .post('/scans/batch')
        .send({sentAt: scan.scannedAt, scans: [scan]}),
    );

    expect(body.scans).toMatchObject([{id: scan.id, status: 'recorded'}]);
  });

  it("of the deleted user's own ticket does not deadlock", async () => {
    const {fan, tickets} = await createGateFixture(context);
    const scan = createScanFixture(context, tickets[0]);

    const {deletion} = await context.runInTransaction(async transaction => {
      await lockTickets(transaction, [scan.ticketId]);
      const deletion = Promise.resolve(context.createClient(fan).delete('/me'));
      await waitUntilBlocked(pool);
      await insertNewScans(transaction, fan.id, [scan]);
      return {deletion};
    });

    expect((await deletion).status).toBe(204);
    expect((await findScans(pool, [scan.id])).size).toBe(1);
  });
});
