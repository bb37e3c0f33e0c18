import {createId} from '../ids.js';
import type {Scan} from '../scans/schemas.js';
import {
  createEventFixture,
  createPurchaseFixture,
  createSchoolFixture,
  createTicketTypeFixture,
  createUserFixture,
  type FixtureContext,
} from './fixtures.js';

/** An event with one fan's valid tickets, and a user with the gate role. */
export async function createGateFixture(
  context: FixtureContext,
  ticketCount = 1,
) {
  const school = await createSchoolFixture(context);
  const event = await createEventFixture(context, school);
  const ticketType = await createTicketTypeFixture(context, event, {
    capacity: ticketCount + 100,
  });
  const fan = await createUserFixture(context, school);
  const staff = await createUserFixture(context, school, {roles: ['gate']});
  const {tickets} = await createPurchaseFixture(context, ticketType, {
    email: fan.email,
    count: ticketCount,
  });
  return {school, event, ticketType, fan, staff, tickets};
}

/** An admission of `ticket` at the North gate, made now. */
export function createScanFixture(
  {clock}: FixtureContext,
  ticket: {id: string; eventId: string},
  overrides: Partial<Scan> = {},
): Scan {
  return {
    id: createId(),
    ticketId: ticket.id,
    eventId: ticket.eventId,
    gate: 'North',
    scannedAt: clock.now().toISOString(),
    result: 'accept',
    ...overrides,
  };
}
