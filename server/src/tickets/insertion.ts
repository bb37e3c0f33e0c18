import {insertWithUniqueNumbers, splitIntoBatches} from '../database/bulk.js';
import type {Transaction} from '../database/transaction.js';
import type {TicketingDependencies} from '../dependencies.js';
import {createDigits, createId} from '../ids.js';
import {createQrPayload} from './qrPayload.js';

const TICKET_NUMBER_LENGTH = 10;

/** What a ticket and a season ticket have in common. */
export interface Holding {
  typeId: string;
  orderId: string;
  ownerUserId: string | null;
  seat: string | null;
  lot: string | null;
  transferredAt: Date | null;
}

/** `Holding`, selected from `tickets` or `season_tickets`. */
export const HOLDING_COLUMNS = `
  type_id AS "typeId", order_id AS "orderId", owner_user_id AS "ownerUserId",
  seat, lot, transferred_at AS "transferredAt"`;

export interface NewTicket extends Holding {
  schoolId: string;
  eventId: string;
  seasonTicketId: string | null;
  /** For a pass that was transferred on its own: the season ticket that it left. */
  sourceSeasonTicketId?: string | null;
}

export interface IssuedTicket extends NewTicket {
  id: string;
  number: string;
  qrPayload: string;
}

async function insertRows(
  transaction: Transaction,
  tickets: IssuedTicket[],
): Promise<{id: string}[]> {
  const {rows} = await transaction.query<{id: string}>({
    name: 'insert-tickets',
    text: `INSERT INTO tickets (id, school_id, number, event_id, type_id, order_id,
                                season_ticket_id, owner_user_id, seat, lot,
                                qr_payload, transferred_at, source_season_ticket_id)
           SELECT * FROM json_to_recordset($1) AS records (
             id text, "schoolId" text, number text, "eventId" text,
             "typeId" text, "orderId" text, "seasonTicketId" text,
             "ownerUserId" text, seat text, lot text, "qrPayload" text,
             "transferredAt" timestamptz, "sourceSeasonTicketId" text)
           ON CONFLICT (school_id, number) DO NOTHING
           RETURNING id`,
    values: [JSON.stringify(tickets)],
  });
  return rows;
}

/** Gives each ticket an id, a unique number and a signed QR payload, and stores it. */
export async function insertTickets(
  transaction: Transaction,
  {clock, signingKeys}: TicketingDependencies,
  newTickets: NewTicket[],
): Promise<IssuedTicket[]> {
  const issuedAt = clock.now();
  const issuedTickets: IssuedTicket[] = [];
  for (const batch of splitIntoBatches(newTickets)) {
    const signedTickets = [];
    for (const newTicket of batch) {
      const ticket = {...newTicket, id: createId()};
      const key = await signingKeys.getPrivateKey(transaction, ticket.schoolId);
      const qrPayload = createQrPayload(ticket, issuedAt, key);
      signedTickets.push({...ticket, qrPayload});
    }
    const insertedTickets = await insertWithUniqueNumbers(
      signedTickets,
      () => createDigits(TICKET_NUMBER_LENGTH),
      tickets => insertRows(transaction, tickets),
    );
    issuedTickets.push(...insertedTickets);
  }
  return issuedTickets;
}
