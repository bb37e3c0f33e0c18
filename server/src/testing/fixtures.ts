import {signInUser} from '../auth/service.js';
import {DAY_MS} from '../clock.js';
import {getFirstItem, getRequiredValue} from '../collections.js';
import {runInTransaction} from '../database/transaction.js';
import type {Dependencies} from '../dependencies.js';
import type {EventRecord} from '../events/queries.js';
import {findOrCreateSeason} from '../events/seasons.js';
import {createEvents, type NewEvent} from '../events/service.js';
import {createId} from '../ids.js';
import type {PlanTerms} from '../purchases/plans.js';
import {recordPurchases, type RecordedPurchase} from '../purchases/service.js';
import type {StaffRole} from '../roles/schemas.js';
import {grantRole} from '../roles/service.js';
import {upsertSchools, type DirectoryEntry} from '../schools/queries.js';
import type {School} from '../schools/schemas.js';
import {activateSchool, type SchoolProfile} from '../schools/service.js';
import {getTicketTypes, type TicketType} from '../ticketTypes/queries.js';
import {createTicketType, type NewTicketType} from '../ticketTypes/service.js';

export type FixtureContext = Pick<
  Dependencies,
  'pool' | 'clock' | 'signingKeys'
>;

export interface UserFixture {
  id: string;
  email: string;
  token: string;
}

export function createUniqueEmail(): string {
  return `${createId().toLowerCase()}@example.org`;
}

/** Returns the id of a school that is in the directory only. */
export async function createInactiveSchoolFixture(
  {pool}: FixtureContext,
  overrides: Partial<DirectoryEntry> = {},
): Promise<string> {
  const entry = {
    sourceId: `test:${createId()}`,
    name: 'Riverton State',
    city: 'Riverton',
    state: 'KS',
    lat: 37.07,
    lng: -94.7,
    timezone: 'America/Chicago',
    ...overrides,
  };
  return getFirstItem(await upsertSchools(pool, [entry])).id;
}

/** An active school in America/Chicago. */
export async function createSchoolFixture(
  context: FixtureContext,
  overrides: Partial<DirectoryEntry> & SchoolProfile = {},
): Promise<School> {
  const schoolId = await createInactiveSchoolFixture(context, overrides);
  return runInTransaction(context.pool, transaction =>
    activateSchool(transaction, context, schoolId, overrides),
  );
}

/** A signed-in user whose chosen school is `school`, with `roles` there. */
export async function createUserFixture(
  {pool, clock}: FixtureContext,
  school: {id: string},
  {email = createUniqueEmail(), roles = [] as StaffRole[]} = {},
): Promise<UserFixture> {
  return runInTransaction(pool, async transaction => {
    const account = {email, schoolId: school.id};
    for (const role of roles) {
      await grantRole(transaction, {...account, role});
    }
    const {token, user} = await signInUser(transaction, account, clock.now());
    return {id: user.id, email, token};
  });
}

/** A home game that starts in 24 hours. */
export async function createEventFixture(
  context: FixtureContext,
  school: {id: string},
  overrides: Partial<NewEvent> = {},
): Promise<EventRecord> {
  const event = {
    sport: 'Football',
    opponent: 'Lakeview Tech',
    home: true,
    venue: 'Hawk Stadium',
    gates: ['North', 'South'],
    startsAt: new Date(context.clock.now().getTime() + DAY_MS).toISOString(),
    ...overrides,
  };
  return getFirstItem(
    await runInTransaction(context.pool, transaction =>
      createEvents(transaction, context, school.id, [event]),
    ),
  );
}

/** A $10.00 single ticket with a capacity of 100. */
export function createTicketTypeFixture(
  {pool}: FixtureContext,
  event: {id: string},
  overrides: Partial<Extract<NewTicketType, {eventId: string}>> = {},
): Promise<TicketType> {
  return createTicketType(pool, {
    eventId: event.id,
    kind: 'single',
    name: 'Adult',
    priceCents: 1000,
    capacity: 100,
    ...overrides,
  });
}

export async function getSoldCount(
  {pool}: FixtureContext,
  {id}: {id: string},
): Promise<number> {
  return getRequiredValue(await getTicketTypes(pool, [id]), id).sold;
}

/** A season of weekly home games, the first in 24 hours, with a $300.00 type. */
export async function createSeasonFixture(
  context: FixtureContext,
  school: {id: string},
  {eventCount = 3, capacity = 100} = {},
) {
  const {pool, clock} = context;
  const season = await findOrCreateSeason(pool, school.id, createId());
  const events: EventRecord[] = [];
  for (let index = 0; index < eventCount; index++) {
    const startMs = clock.now().getTime() + (1 + 7 * index) * DAY_MS;
    events.push(
      await createEventFixture(context, school, {
        seasonId: season.id,
        opponent: `Opponent ${index + 1}`,
        startsAt: new Date(startMs).toISOString(),
      }),
    );
  }
  const ticketType = await createTicketType(pool, {
    seasonId: season.id,
    kind: 'season',
    name: 'Football season',
    priceCents: 30_000,
    capacity,
  });
  return {season, events, ticketType};
}

interface PurchaseOptions {
  email?: string;
  count?: number;
  seat?: string;
  lot?: string;
  plan?: PlanTerms;
}

/** A completed order of `count` tickets, with a payment plan if `plan` is given. */
export async function createPurchaseFixture(
  context: FixtureContext,
  ticketType: TicketType,
  {
    email = createUniqueEmail(),
    count = 1,
    seat,
    lot,
    plan,
  }: PurchaseOptions = {},
): Promise<RecordedPurchase> {
  const tickets = Array.from({length: count}, () => ({
    ticketTypeId: ticketType.id,
    seat,
    lot,
  }));
  return getFirstItem(
    await runInTransaction(context.pool, transaction =>
      recordPurchases(transaction, context, ticketType.schoolId, [
        {email, tickets, plan},
      ]),
    ),
  );
}

/** A signed-in fan with one valid ticket, and everything that it belongs to. */
export async function createTicketFixture(
  context: FixtureContext,
  options: Omit<PurchaseOptions, 'count'> = {},
) {
  const school = await createSchoolFixture(context);
  const event = await createEventFixture(context, school);
  const ticketType = await createTicketTypeFixture(context, event);
  const fan = await createUserFixture(context, school, {email: options.email});
  const {orderId, planId, tickets} = await createPurchaseFixture(
    context,
    ticketType,
    {...options, email: fan.email},
  );
  return {
    school,
    event,
    ticketType,
    fan,
    orderId,
    planId,
    ticket: getFirstItem(tickets),
  };
}
