import {createId} from '../../src/ids.js';
import {createBoxOfficeFixture} from '../../src/testing/boxOffice.js';
import {
  createPurchaseFixture,
  createUniqueEmail,
  createUserFixture,
} from '../../src/testing/fixtures.js';
import {createScanFixture} from '../../src/testing/gateFixtures.js';
import {createCard, PLAN_TERMS} from '../../src/testing/planFixtures.js';

/**
 * Creates a user who has both staff roles, a ticket and a plan. `createInput`
 * returns what that user sends to an operation, with new ids at each call.
 */
export async function createValidRequests(context) {
  const {school, event, type, createCashOrder} =
    await createBoxOfficeFixture(context);
  const user = await createUserFixture(context, school, {
    roles: ['gate', 'boxoffice'],
  });
  const client = context.createClient(user);
  const {
    planId,
    tickets: [ticket],
  } = await createPurchaseFixture(context, type, {
    email: user.email,
    plan: PLAN_TERMS,
  });
  const createPayment = () => ({
    id: createId(),
    amountCents: 100,
    card: createCard(),
  });
  const order = createCashOrder();
  const payment = createPayment();
  await client.post('/orders').send(order).expect(200);
  await client.post(`/plans/${planId}/installments`).send(payment).expect(200);

  function createInput(operationId: string) {
    const scan = createScanFixture(context, ticket);
    const inputByOperationId = {
      searchSchools: {query: {query: 'riverton', lat: 37, lng: -94}},
      requestSignInCode: {body: {email: createUniqueEmail()}},
      verifySignInCode: {
        body: {email: createUniqueEmail(), code: '482915', schoolId: school.id},
      },
      updateMe: {body: {schoolId: school.id, pushEnabled: true}},
      savePushToken: {body: {token: createId()}},
      deletePushToken: {body: {token: createId()}},
      listEvents: {query: {schoolId: school.id}},
      createWalletPass: {params: {id: ticket.id}, body: {platform: 'apple'}},
      downloadApplePass: {params: {token: createId()}},
      markWalletAdded: {params: {id: ticket.id}},
      getManifest: {params: {id: event.id}},
      runLiveCheck: {body: scan},
      uploadScans: {body: {sentAt: scan.scannedAt, scans: [scan]}},
      payInstallment: {params: {id: planId}, body: createPayment()},
      getInstallment: {params: {id: payment.id}},
      resolveInstallment: {params: {id: payment.id}},
      listTicketTypes: {params: {id: event.id}},
      createOrder: {
        body: createCashOrder({method: 'card', card: createCard()}),
      },
      getOrder: {params: {id: order.id}},
      resolveOrder: {params: {id: order.id}},
    };
    return inputByOperationId[operationId] ?? {};
  }

  return {school, client, createInput};
}
