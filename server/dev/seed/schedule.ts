import {getFirstItem} from '../../src/collections.js';
import type {EventRecord} from '../../src/events/queries.js';
import {createEvents, type NewEvent} from '../../src/events/service.js';
import {findOrCreateSeason} from '../../src/events/seasons.js';
import type {School} from '../../src/schools/schemas.js';
import {
  createTicketType,
  type NewTicketType,
} from '../../src/ticketTypes/service.js';
import {getSchoolDay, mapRecordValues, type SeedContext} from './context.js';

export type Game = Omit<NewEvent, 'startsAt'> & {
  dayOffset: number;
  /** At the school, as `HH:mm`. */
  time: string;
};

export async function createGame(
  context: SeedContext,
  school: School,
  {dayOffset, time, ...event}: Game,
): Promise<EventRecord> {
  const [hour, minute] = time.split(':').map(Number);
  const startsAt = getSchoolDay(context, school, dayOffset)
    .set({hour, minute})
    .toISOString();
  return getFirstItem(
    await createEvents(context.transaction, context.dependencies, school.id, [
      {...event, startsAt},
    ]),
  );
}

/** The two past home games start as `scheduled`, so that season tickets cover them. */
function listGames(footballSeasonId: string, basketballSeasonId: string) {
  const football = {
    sport: 'Football',
    home: true,
    venue: 'Hawk Stadium',
    gates: ['North', 'South'],
    time: '19:00',
    seasonId: footballSeasonId,
  };
  const awayFootball = {sport: 'Football', home: false};
  const indoor = {
    home: true,
    venue: 'Field House',
    gates: ['Main'],
    time: '18:30',
  };
  const basketball = {
    ...indoor,
    sport: 'Basketball',
    seasonId: basketballSeasonId,
  };
  return {
    seasonOpener: {...football, opponent: 'Pine Ridge State', dayOffset: -20},
    lastHomeGame: {...football, opponent: 'Alder State', dayOffset: -13},
    awayGame: {
      ...awayFootball,
      opponent: 'Canyon View',
      venue: 'Mesa Field',
      dayOffset: -6,
      time: '18:00',
      status: 'final',
      scoreUs: 20,
      scoreThem: 24,
    },
    nextGame: {...football, opponent: 'Lakeview Tech', dayOffset: 1},
    postponedGame: {
      ...indoor,
      sport: 'Volleyball',
      opponent: 'Marlow College',
      dayOffset: 7,
      status: 'postponed',
    },
    cancelledGame: {
      ...awayFootball,
      opponent: 'Birch Creek',
      venue: 'Creek Bowl',
      dayOffset: 15,
      time: '18:00',
      status: 'cancelled',
    },
    secondGame: {...football, opponent: 'South Plains', dayOffset: 22},
    thirdGame: {...football, opponent: 'West Harbor', dayOffset: 29},
    awaySoccerGame: {
      sport: 'Soccer',
      home: false,
      opponent: 'Larkspur State',
      venue: 'Larkspur Park',
      dayOffset: 32,
      time: '19:30',
    },
    seasonFinale: {...football, opponent: 'Granite Falls', dayOffset: 36},
    basketballOpener: {...basketball, opponent: 'Eastgate', dayOffset: 41},
    secondBasketballGame: {
      ...basketball,
      opponent: 'Willow Bend',
      dayOffset: 48,
    },
  } satisfies Record<string, Game>;
}

type GameName = keyof ReturnType<typeof listGames>;

function listTicketTypes(
  events: Record<GameName, EventRecord>,
  footballSeasonId: string,
  basketballSeasonId: string,
) {
  const adult = {
    kind: 'single',
    name: 'Adult',
    priceCents: 1000,
    capacity: 500,
  } as const;
  const student = {
    kind: 'single',
    name: 'Student',
    priceCents: 500,
    capacity: 120,
  } as const;
  const eventId = events.nextGame.id;
  return {
    adult: {...adult, eventId},
    student: {...student, eventId},
    tailgate: {
      eventId,
      kind: 'tailgate',
      name: 'Tailgate, Lot C',
      priceCents: 2000,
      capacity: 12,
    },
    soldOut: {
      eventId,
      kind: 'single',
      name: 'Reserved',
      priceCents: 1800,
      capacity: 8,
      gate: 'North',
    },
    oneLeft: {
      eventId,
      kind: 'single',
      name: 'Sideline',
      priceCents: 3500,
      capacity: 10,
      gate: 'South',
    },
    footballSeason: {
      seasonId: footballSeasonId,
      kind: 'season',
      name: 'Football season',
      priceCents: 30_000,
      capacity: 200,
      gate: 'North',
    },
    basketballSeason: {
      seasonId: basketballSeasonId,
      kind: 'season',
      name: 'Basketball season',
      priceCents: 18_000,
      capacity: 100,
    },
    postponedAdult: {...adult, eventId: events.postponedGame.id},
    secondGameAdult: {...adult, eventId: events.secondGame.id},
    secondGameStudent: {...student, eventId: events.secondGame.id},
    thirdGameAdult: {...adult, eventId: events.thirdGame.id},
    seasonFinaleAdult: {...adult, eventId: events.seasonFinale.id},
    basketballAdult: {...adult, eventId: events.basketballOpener.id},
  } satisfies Record<string, NewTicketType>;
}

/** Creates the main school's seasons, events and ticket types. */
export async function createSchedule(context: SeedContext, school: School) {
  const {transaction} = context;
  const year = getSchoolDay(context, school, 0).year();
  const football = await findOrCreateSeason(
    transaction,
    school.id,
    `Football ${year}`,
  );
  const basketball = await findOrCreateSeason(
    transaction,
    school.id,
    `Basketball ${year}`,
  );
  const events = await mapRecordValues<GameName, Game, EventRecord>(
    listGames(football.id, basketball.id),
    game => createGame(context, school, game),
  );
  const ticketTypes = await mapRecordValues(
    listTicketTypes(events, football.id, basketball.id),
    (type: NewTicketType) => createTicketType(transaction, type),
  );
  return {school, events, ticketTypes};
}

export type Schedule = Awaited<ReturnType<typeof createSchedule>>;
