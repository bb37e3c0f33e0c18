import {signInUser} from '../../src/auth/service.js';
import {MINUTE_MS} from '../../src/clock.js';
import type {Transaction} from '../../src/database/transaction.js';
import type {TicketingDependencies} from '../../src/dependencies.js';
import {createEvents} from '../../src/events/service.js';
import type {StaffRole} from '../../src/roles/schemas.js';
import {grantRole} from '../../src/roles/service.js';
import type {School} from '../../src/schools/schemas.js';
import {createTicketType} from '../../src/ticketTypes/service.js';
import {createActiveSchool, createEmail, type SeedContext} from './context.js';
import type {Scenario} from './scenarioTypes.js';
import {createGame, createSchedule} from './schedule.js';
import {
  buyTickets,
  createCrowdPurchases,
  createFanPurchases,
} from './tickets.js';

export interface ScenarioOptions {
  /** Added to school names and emails, which makes the scenario a separate copy. */
  tag?: string;
  /** The main school's exact name, without the tag. */
  schoolName?: string;
}

function addTag({tag}: SeedContext, name: string): string {
  return tag ? `${name} ${tag}` : name;
}

async function createLogin(
  context: SeedContext,
  name: string,
  school: School,
  roles: StaffRole[],
) {
  const {transaction, dependencies} = context;
  const account = {email: createEmail(context, name), schoolId: school.id};
  for (const role of roles) {
    await grantRole(transaction, {...account, role});
  }
  return signInUser(transaction, account, dependencies.clock.now());
}

/** The live game is here, so that the main school shows its countdown. */
async function createOtherSchool(context: SeedContext) {
  const {transaction, dependencies} = context;
  const school = await createActiveSchool(
    context,
    {
      name: addTag(context, 'Birch Creek Academy'),
      city: 'Dunmore',
      state: 'VT',
      lat: 43.9,
      lng: -73.08,
      timezone: 'America/New_York',
    },
    {mascot: 'Otters', color: '#0F6B4F'},
  );
  const homeGame = {home: true, venue: 'Creek Bowl', gates: ['Main']};
  await createEvents(transaction, dependencies, school.id, [
    {
      ...homeGame,
      sport: 'Soccer',
      opponent: 'Quarry Hill',
      status: 'live',
      startsAt: new Date(
        dependencies.clock.now().getTime() - 30 * MINUTE_MS,
      ).toISOString(),
    },
  ]);
  const event = await createGame(context, school, {
    ...homeGame,
    sport: 'Football',
    opponent: 'Granite Falls',
    dayOffset: 9,
    time: '18:00',
  });
  const type = await createTicketType(transaction, {
    eventId: event.id,
    kind: 'single',
    name: 'Adult',
    priceCents: 800,
    capacity: 300,
  });
  return {
    school,
    event,
    type,
    ticket: await buyTickets(context, school, 'fan', type),
  };
}

function mapToIds<Key extends string>(
  record: Record<Key, {id: string}>,
): Record<Key, string> {
  const entries = Object.entries<{id: string}>(record).map(([key, {id}]) => [
    key,
    id,
  ]);
  return Object.fromEntries(entries);
}

/** Creates the two active schools with their events, tickets, plans and logins. */
export async function createScenario(
  transaction: Transaction,
  dependencies: TicketingDependencies,
  {tag, schoolName}: ScenarioOptions = {},
): Promise<Scenario> {
  const context: SeedContext = {transaction, dependencies, tag};
  const school = await createActiveSchool(
    context,
    {
      name: schoolName ?? addTag(context, 'Riverton State'),
      aliases: ['RSU'],
      city: 'Riverton',
      state: 'KS',
      lat: 37.07,
      lng: -94.7,
      timezone: 'America/Chicago',
    },
    {mascot: 'Hawks', color: '#1F55B5'},
  );
  const schedule = await createSchedule(context, school);
  const fanPurchases = await createFanPurchases(context, schedule);
  const crowdTickets = await createCrowdPurchases(context, schedule);
  const other = await createOtherSchool(context);

  return {
    school,
    otherSchool: other.school,
    logins: {
      fan: await createLogin(context, 'fan', school, []),
      gate: await createLogin(context, 'gate', school, ['gate']),
      boxOffice: await createLogin(context, 'boxoffice', school, ['boxoffice']),
      staff: await createLogin(context, 'staff', school, ['gate', 'boxoffice']),
      otherStaff: await createLogin(context, 'other-staff', other.school, [
        'gate',
        'boxoffice',
      ]),
    },
    eventIds: mapToIds({...schedule.events, otherSchoolGame: other.event}),
    ticketTypeIds: mapToIds({
      ...schedule.ticketTypes,
      otherSchoolAdult: other.type,
    }),
    planIds: fanPurchases.planIds,
    tickets: {
      ...fanPurchases.tickets,
      ...crowdTickets,
      otherSchool: other.ticket,
    },
  };
}
