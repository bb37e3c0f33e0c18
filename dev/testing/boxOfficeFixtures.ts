import type {TicketType} from '../../src/domain/cart';
import type {Sale} from '../../src/domain/sale';
import {getInstantFromNow} from './clock';
import {createEventFixture, createTicketFixture} from './fixtures';

export function createTicketTypeFixture(
  overrides: Partial<TicketType> = {},
): TicketType {
  return {
    id: 'adult',
    eventId: 'event-1',
    seasonId: null,
    kind: 'single',
    name: 'Adult',
    priceCents: 1000,
    capacity: 500,
    sold: 88,
    ...overrides,
  };
}

/** One $10.00 ticket, paid with $20.00 in cash. */
export function createSaleFixture(overrides: Partial<Sale> = {}): Sale {
  return {
    order: {
      id: 'order-1',
      number: '1042-7731',
      eventId: 'event-1',
      buyerEmail: 'buyer@example.com',
      method: 'cash',
      status: 'completed',
      totalCents: 1000,
      tenderedCents: 2000,
      items: [
        {
          ticketTypeId: 'adult',
          name: 'Adult',
          quantity: 1,
          unitPriceCents: 1000,
        },
      ],
      createdAt: getInstantFromNow(0),
      reference: null,
      cardBrand: null,
      cardLastFour: null,
      declineMessage: null,
    },
    tickets: [createTicketFixture()],
    events: [createEventFixture()],
    changeCents: 1000,
    ...overrides,
  };
}
