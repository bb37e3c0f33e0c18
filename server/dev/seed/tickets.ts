import {MINUTE_MS} from '../../src/clock.js';
import {getFirstItem} from '../../src/collections.js';
import type {EventRecord} from '../../src/events/queries.js';
import {updateEvent} from '../../src/events/service.js';
import {
  recordPurchases,
  type Purchase,
  type RecordedPurchase,
} from '../../src/purchases/service.js';
import type {School} from '../../src/schools/schemas.js';
import type {IssuedTicket} from '../../src/tickets/insertion.js';
import {transferTicket, voidTicket} from '../../src/tickets/revocation.js';
import type {TicketType} from '../../src/ticketTypes/queries.js';
import {markTicketUsed} from '../ticketUse.js';
import {
  backdateDependencies,
  createEmail,
  getSchoolDay,
  type SeedContext,
} from './context.js';
import type {Schedule} from './schedule.js';

const PURCHASE_DAY_OFFSET = -45;
const DATE_FORMAT = 'YYYY-MM-DD';

async function recordPastPurchase(
  context: SeedContext,
  school: School,
  purchase: Purchase,
): Promise<RecordedPurchase> {
  const purchasedAt = getSchoolDay(context, school, PURCHASE_DAY_OFFSET).hour(
    14,
  );
  return getFirstItem(
    await recordPurchases(
      context.transaction,
      backdateDependencies(context, purchasedAt),
      school.id,
      [purchase],
    ),
  );
}

/** Returns the first of `count` tickets bought by the login `buyerName`. */
export async function buyTickets(
  context: SeedContext,
  school: School,
  buyerName: string,
  type: TicketType,
  {count = 1, lot}: {count?: number; lot?: string} = {},
): Promise<IssuedTicket> {
  const {tickets} = await recordPastPurchase(context, school, {
    email: createEmail(context, buyerName),
    tickets: Array.from({length: count}, () => ({ticketTypeId: type.id, lot})),
  });
  return getFirstItem(tickets);
}

function getPass(
  {tickets}: RecordedPurchase,
  event: EventRecord,
): IssuedTicket {
  return getFirstItem(tickets.filter(ticket => ticket.eventId === event.id));
}

async function buySeasonTickets(
  context: SeedContext,
  {school, ticketTypes}: Schedule,
) {
  const email = createEmail(context, 'fan');
  const football = await recordPastPurchase(context, school, {
    email,
    tickets: [
      {
        ticketTypeId: ticketTypes.footballSeason.id,
        seat: 'Sec 104 · Row F · Seat 12',
      },
    ],
    plan: {
      name: `Football season ${getSchoolDay(context, school, 0).year()}`,
      totalCents: 30_000,
      paidCents: 10_000,
      installmentCents: 10_000,
      firstDueDate: getSchoolDay(context, school, 17)
        .subtract(1, 'month')
        .format(DATE_FORMAT),
    },
  });
  const basketball = await recordPastPurchase(context, school, {
    email,
    tickets: [
      {
        ticketTypeId: ticketTypes.basketballSeason.id,
        seat: 'Sec 3 · Row B · Seat 7',
      },
    ],
    plan: {
      name: 'Basketball season',
      totalCents: 18_000,
      paidCents: 9000,
      installmentCents: 4500,
      firstDueDate: getSchoolDay(context, school, -14)
        .subtract(2, 'months')
        .format(DATE_FORMAT),
    },
  });
  return {football, basketball};
}

async function finishPastGames(
  context: SeedContext,
  {events}: Schedule,
  football: RecordedPurchase,
): Promise<void> {
  const {transaction, dependencies} = context;
  const results = [
    {event: events.seasonOpener, scoreUs: 24, scoreThem: 10},
    {event: events.lastHomeGame, scoreUs: 31, scoreThem: 17},
  ];
  for (const {event, ...score} of results) {
    await updateEvent(transaction, dependencies, event.id, {
      status: 'final',
      ...score,
    });
    const usedAt = new Date(Date.parse(event.startsAt) - 18 * MINUTE_MS);
    await markTicketUsed(
      transaction,
      getPass(football, event).id,
      usedAt,
      'North',
    );
  }
}

async function transferPastTicket(
  context: SeedContext,
  school: School,
  ticket: IssuedTicket,
  recipientName: string,
): Promise<IssuedTicket> {
  return transferTicket(
    context.transaction,
    backdateDependencies(context, getSchoolDay(context, school, -3).hour(12)),
    ticket.id,
    createEmail(context, recipientName),
  );
}

export async function createFanPurchases(
  context: SeedContext,
  schedule: Schedule,
) {
  const {school, events, ticketTypes} = schedule;
  const {football, basketball} = await buySeasonTickets(context, schedule);
  await finishPastGames(context, schedule, football);

  const gift = await buyTickets(context, school, 'friend', ticketTypes.adult);
  const voided = await buyTickets(
    context,
    school,
    'fan',
    ticketTypes.thirdGameAdult,
  );
  await voidTicket(context.transaction, voided.id, {reason: 'Duplicate order'});
  const transferredOut = await buyTickets(
    context,
    school,
    'fan',
    ticketTypes.seasonFinaleAdult,
  );
  await transferPastTicket(context, school, transferredOut, 'friend');

  return {
    planIds: {active: football.planId, pastDue: basketball.planId},
    tickets: {
      seasonPass: getPass(football, events.nextGame),
      single: await transferPastTicket(context, school, gift, 'fan'),
      tailgate: await buyTickets(context, school, 'fan', ticketTypes.tailgate, {
        lot: 'Lot C · Space 41',
      }),
      secondGamePass: getPass(football, events.secondGame),
      used: getPass(football, events.lastHomeGame),
      voided,
      transferredOut,
      postponed: await buyTickets(
        context,
        school,
        'fan',
        ticketTypes.postponedAdult,
        {count: 2},
      ),
      paymentDue: getPass(basketball, events.basketballOpener),
    },
  };
}

/** Sells the next game to other fans, which sets the box office's remaining counts. */
export async function createCrowdPurchases(
  context: SeedContext,
  {school, ticketTypes}: Schedule,
) {
  const {transaction, dependencies} = context;
  const buyCrowdTickets = (type: TicketType, count: number, lot?: string) =>
    buyTickets(context, school, 'crowd', type, {count, lot});

  await buyCrowdTickets(ticketTypes.tailgate, 8, 'Lot C');
  await buyCrowdTickets(ticketTypes.soldOut, 8);
  await buyCrowdTickets(ticketTypes.oneLeft, 9);
  const crowdValid = await buyCrowdTickets(ticketTypes.adult, 87);
  const crowdUsed = await buyCrowdTickets(ticketTypes.student, 24);
  await markTicketUsed(
    transaction,
    crowdUsed.id,
    dependencies.clock.now(),
    'South',
  );
  const crowdVoided = await buyCrowdTickets(ticketTypes.adult, 1);
  await voidTicket(transaction, crowdVoided.id, {reason: 'Reported lost'});
  return {crowdValid, crowdUsed, crowdVoided};
}
