import type supertest from 'supertest';
import {createId} from '../ids.js';
import type {OrderRequest} from '../orders/schemas.js';
import {
  createEventFixture,
  createSchoolFixture,
  createTicketTypeFixture,
  createUniqueEmail,
  createUserFixture,
  getSoldCount,
  type FixtureContext,
} from './fixtures.js';
import {createCard} from './planFixtures.js';

/** A signed-in seller, and a home game with one $10.00 type named Adult. */
export async function createBoxOfficeFixture(
  context: FixtureContext,
  {capacity = 100, priceCents = 1000} = {},
) {
  const school = await createSchoolFixture(context);
  const event = await createEventFixture(context, school);
  const type = await createTicketTypeFixture(context, event, {
    capacity,
    priceCents,
  });
  const seller = await createUserFixture(context, school, {
    roles: ['boxoffice'],
  });

  /** One ticket for a new buyer, who tenders $1,000.00. */
  function createCashOrder(overrides: Partial<OrderRequest> = {}) {
    return {
      id: createId(),
      eventId: event.id,
      buyerEmail: createUniqueEmail(),
      items: [{ticketTypeId: type.id, quantity: 1}],
      method: 'cash',
      tenderedCents: 100_000,
      ...overrides,
    };
  }

  function createCardOrder(
    number: string,
    overrides: Partial<OrderRequest> = {},
  ) {
    return createCashOrder({
      method: 'card',
      tenderedCents: undefined,
      card: createCard(number),
      ...overrides,
    });
  }

  async function countRows(table: 'orders' | 'tickets'): Promise<number> {
    const {rowCount} = await context.pool.query(
      `SELECT 1 FROM ${table} WHERE school_id = $1`,
      [school.id],
    );
    return rowCount ?? 0;
  }

  return {
    school,
    event,
    type,
    seller,
    createCashOrder,
    createCardOrder,
    getSoldCount: (id = type.id) => getSoldCount(context, {id}),
    countRows,
  };
}

interface ClientContext extends FixtureContext {
  createClient(user: {token: string}): supertest.Agent;
}

/** Box-office fixtures that come with a signed-in HTTP client. */
export function createSellerClients(context: ClientContext) {
  return {
    async openBoxOffice(options?: {capacity?: number; priceCents?: number}) {
      const office = await createBoxOfficeFixture(context, options);
      const client = context.createClient(office.seller);
      const postOrder = (overrides?: Partial<OrderRequest>) =>
        client.post('/orders').send(office.createCashOrder(overrides));
      return {...office, client, postOrder};
    },

    async createOtherSchoolSeller() {
      const {seller} = await createBoxOfficeFixture(context);
      return context.createClient(seller);
    },
  };
}
