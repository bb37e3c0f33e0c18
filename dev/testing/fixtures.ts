import {HOUR_MS} from '../../src/domain/dates';
import type {School, SchoolEvent, Ticket, User} from '../../src/domain/models';
import {getInstantFromNow} from './clock';

export function createSchoolFixture(overrides: Partial<School> = {}): School {
  return {
    id: 'school-1',
    name: 'Riverton State',
    city: 'Riverton',
    state: 'KS',
    logoUrl: null,
    lat: 37.07,
    lng: -94.7,
    active: true,
    timezone: 'America/Chicago',
    mascot: 'Hawks',
    color: '#1F55B5',
    ...overrides,
  };
}

export function createUserFixture(overrides: Partial<User> = {}): User {
  return {
    id: 'user-1',
    email: 'fan@example.com',
    schoolId: 'school-1',
    roles: ['fan'],
    pushEnabled: true,
    createdAt: '2027-08-01T12:00:00.000Z',
    ...overrides,
  };
}

/** By default, a home game that starts 1 day and 3 hours after NOW. */
export function createEventFixture(
  overrides: Partial<SchoolEvent> = {},
): SchoolEvent {
  return {
    id: 'event-1',
    schoolId: 'school-1',
    sport: 'Football',
    opponent: 'Lakeview Tech',
    home: true,
    venue: 'Hawk Stadium',
    startsAt: getInstantFromNow(27 * HOUR_MS),
    status: 'scheduled',
    scoreUs: null,
    scoreThem: null,
    gates: ['North', 'South'],
    ...overrides,
  };
}

export function createTicketFixture(overrides: Partial<Ticket> = {}): Ticket {
  const {id = 'ticket-1', eventId = 'event-1'} = overrides;
  return {
    id,
    number: '4821307756',
    eventId,
    typeId: 'type-1',
    orderId: 'order-1',
    kind: 'single',
    typeName: 'Adult',
    gate: null,
    seat: null,
    lot: null,
    status: 'valid',
    qrPayload: `${id}.${eventId}.1823000000.signature`,
    walletAdded: false,
    usedAt: null,
    usedGate: null,
    voidReason: null,
    seasonTicketId: null,
    transferredAt: null,
    paymentDue: false,
    ...overrides,
  };
}
