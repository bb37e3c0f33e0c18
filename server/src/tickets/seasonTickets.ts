import {groupItemsBy} from '../collections.js';
import {splitIntoBatches} from '../database/bulk.js';
import type {Transaction} from '../database/transaction.js';
import type {TicketingDependencies} from '../dependencies.js';
import {isEventOnSale} from '../events/eventRules.js';
import {listSeasonEvents, type EventRecord} from '../events/queries.js';
import {lockSeasons} from '../events/seasons.js';
import {createId} from '../ids.js';
import {
  HOLDING_COLUMNS,
  insertTickets,
  type Holding,
  type IssuedTicket,
  type NewTicket,
} from './insertion.js';

export interface NewSeasonTicket extends Holding {
  seasonId: string;
  /** For a transferred season ticket, the id of the one that was bought. */
  originalId?: string;
}

export interface SeasonTicket extends NewSeasonTicket {
  id: string;
  originalId: string;
}

export const SEASON_TICKET_COLUMNS = `
  id, season_id AS "seasonId", original_id AS "originalId", ${HOLDING_COLUMNS}`;

function createPass(seasonTicket: SeasonTicket, event: EventRecord): NewTicket {
  const {id, seasonId, originalId, ...holding} = seasonTicket;
  return {
    ...holding,
    seasonTicketId: id,
    schoolId: event.schoolId,
    eventId: event.id,
  };
}

/** Stores season tickets without issuing their passes. */
export async function insertSeasonTickets(
  transaction: Transaction,
  newSeasonTickets: NewSeasonTicket[],
): Promise<SeasonTicket[]> {
  const seasonTickets = newSeasonTickets.map(seasonTicket => {
    const id = createId();
    return {...seasonTicket, id, originalId: seasonTicket.originalId ?? id};
  });
  for (const batch of splitIntoBatches(seasonTickets)) {
    await transaction.query(
      `INSERT INTO season_tickets (id, original_id, season_id, type_id, order_id,
                                   owner_user_id, seat, lot, transferred_at)
       SELECT * FROM json_to_recordset($1) AS records (
         id text, "originalId" text, "seasonId" text, "typeId" text,
         "orderId" text, "ownerUserId" text, seat text, lot text,
         "transferredAt" timestamptz)`,
      [JSON.stringify(batch)],
    );
  }
  return seasonTickets;
}

/** Stores season tickets, and returns a pass per remaining home event of each. */
export async function issueSeasonTickets(
  transaction: Transaction,
  dependencies: TicketingDependencies,
  newSeasonTickets: NewSeasonTicket[],
): Promise<IssuedTicket[]> {
  if (newSeasonTickets.length === 0) {
    return [];
  }
  const seasonIds = [
    ...new Set(newSeasonTickets.map(({seasonId}) => seasonId)),
  ];
  await lockSeasons(transaction, seasonIds, 'shared');
  const events = await listSeasonEvents(transaction, seasonIds);
  const eventsBySeasonId = groupItemsBy(
    events.filter(event => isEventOnSale(event, dependencies.clock.now())),
    event => event.seasonId,
  );
  const seasonTickets = await insertSeasonTickets(
    transaction,
    newSeasonTickets,
  );
  const passes = seasonTickets.flatMap(seasonTicket =>
    (eventsBySeasonId.get(seasonTicket.seasonId) ?? []).map(event =>
      createPass(seasonTicket, event),
    ),
  );
  return insertTickets(transaction, dependencies, passes);
}

/** For each event on sale, issues a pass to the valid season tickets without one. */
export async function issueMissingSeasonPasses(
  transaction: Transaction,
  dependencies: TicketingDependencies,
  events: EventRecord[],
): Promise<void> {
  const seasonEvents = events.filter(
    event => event.seasonId && isEventOnSale(event, dependencies.clock.now()),
  );
  await lockSeasons(
    transaction,
    seasonEvents.flatMap(event => event.seasonId ?? []),
    'exclusive',
  );
  for (const event of seasonEvents) {
    // A transferred season ticket never regains a pass that its previous owner
    // used or lost, hence the check by original_id.
    const {rows} = await transaction.query<SeasonTicket>(
      `SELECT ${SEASON_TICKET_COLUMNS} FROM season_tickets
       WHERE season_id = $1 AND status = 'valid'
         AND NOT EXISTS (
           SELECT 1 FROM tickets
           JOIN season_tickets AS holders ON holders.id = tickets.season_ticket_id
           WHERE tickets.event_id = $2
             AND holders.original_id = season_tickets.original_id)`,
      [event.seasonId, event.id],
    );
    const passes = rows.map(seasonTicket => createPass(seasonTicket, event));
    await insertTickets(transaction, dependencies, passes);
  }
}
