import {ApiError, createNotFoundError} from '../apiError.js';
import {getFirstItem} from '../collections.js';
import type {Transaction} from '../database/transaction.js';
import type {TicketingDependencies} from '../dependencies.js';
import {lockSeasons} from '../events/seasons.js';
import {releaseCapacity} from '../ticketTypes/capacity.js';
import {getTicketTypes} from '../ticketTypes/queries.js';
import {findOrCreateUser} from '../users/queries.js';
import {createDisplayTextSchema, parseInput} from '../validation.js';
import {
  HOLDING_COLUMNS,
  insertTickets,
  type Holding,
  type IssuedTicket,
  type NewTicket,
} from './insertion.js';
import {
  insertSeasonTickets,
  SEASON_TICKET_COLUMNS,
  type SeasonTicket,
} from './seasonTickets.js';

const TRANSFER_REASON = 'transferred';

const voidReasonSchema = createDisplayTextSchema(200)
  .refine(reason => reason !== TRANSFER_REASON, 'Is reserved for transfers')
  .nullish();

export interface VoidOptions {
  /** Shown to the fan on the ticket. */
  reason?: string | null;
  status?: 'voided' | 'refunded';
}

interface Revocation {
  status: 'voided' | 'refunded';
  reason: string | null;
  transferredAt: Date | null;
}

function createVoidRevocation(options: VoidOptions): Revocation {
  return {
    status: options.status ?? 'voided',
    reason: parseInput('reason', voidReasonSchema, options.reason) ?? null,
    transferredAt: null,
  };
}

function createTransferRevocation(transferredAt: Date): Revocation {
  return {status: 'voided', reason: TRANSFER_REASON, transferredAt};
}

function assertValid<Row extends {status: string}>(
  resource: string,
  id: string,
  row: Row | undefined,
): asserts row is Row {
  if (!row) {
    throw createNotFoundError(resource, id);
  }
  if (row.status !== 'valid') {
    throw new ApiError(
      409,
      'ticket_not_valid',
      `${resource} ${id} has status ${row.status}`,
    );
  }
}

/** Conditions on `tickets`, where `$1` is an id. */
const TICKET_CONDITIONS = {
  ticket: 'id = $1',
  seasonPasses: 'season_ticket_id = $1',
  transferredPasses: `source_season_ticket_id = ANY(ARRAY(
    SELECT id FROM season_tickets WHERE original_id = $1))`,
};

/** Revokes the valid tickets that match the condition, and returns them. */
async function revokeTickets(
  transaction: Transaction,
  conditionName: keyof typeof TICKET_CONDITIONS,
  id: string,
  {status, reason, transferredAt}: Revocation,
): Promise<NewTicket[]> {
  const {rows} = await transaction.query<NewTicket>(
    `UPDATE tickets
     SET status = $2, void_reason = $3, transferred_at = coalesce($4, transferred_at)
     WHERE ${TICKET_CONDITIONS[conditionName]} AND status = 'valid'
     RETURNING ${HOLDING_COLUMNS}, school_id AS "schoolId", event_id AS "eventId",
               season_ticket_id AS "seasonTicketId",
       source_season_ticket_id AS "sourceSeasonTicketId"`,
    [id, status, reason, transferredAt],
  );
  return rows;
}

async function revokeTicket(
  transaction: Transaction,
  ticketId: string,
  revocation: Revocation,
): Promise<NewTicket> {
  const {rows} = await transaction.query<{status: string}>(
    'SELECT status FROM tickets WHERE id = $1 FOR NO KEY UPDATE',
    [ticketId],
  );
  assertValid('Ticket', ticketId, rows[0]);
  return getFirstItem(
    await revokeTickets(transaction, 'ticket', ticketId, revocation),
  );
}

async function revokeSeasonTicket(
  transaction: Transaction,
  seasonTicketId: string,
  revocation: Revocation,
): Promise<{seasonTicket: SeasonTicket; passes: NewTicket[]}> {
  const {rows} = await transaction.query<SeasonTicket & {status: string}>(
    `SELECT ${SEASON_TICKET_COLUMNS}, status FROM season_tickets
     WHERE id = $1 FOR NO KEY UPDATE`,
    [seasonTicketId],
  );
  const [seasonTicket] = rows;
  assertValid('Season ticket', seasonTicketId, seasonTicket);
  await lockSeasons(transaction, [seasonTicket.seasonId], 'shared');
  await transaction.query(
    'UPDATE season_tickets SET status = $2 WHERE id = $1',
    [seasonTicketId, revocation.status],
  );
  const passes = await revokeTickets(
    transaction,
    'seasonPasses',
    seasonTicketId,
    revocation,
  );
  return {seasonTicket, passes};
}

async function getRecipientId(
  transaction: Transaction,
  holding: Holding,
  recipientEmail: string,
): Promise<string> {
  const recipientId = await findOrCreateUser(transaction, recipientEmail);
  if (recipientId === holding.ownerUserId) {
    throw new ApiError(
      409,
      'already_owner',
      'The recipient already owns the ticket',
    );
  }
  return recipientId;
}

/** Voids a valid ticket. Its capacity is released, unless it is a season pass. */
export async function voidTicket(
  transaction: Transaction,
  ticketId: string,
  options: VoidOptions = {},
): Promise<void> {
  const {typeId} = await revokeTicket(
    transaction,
    ticketId,
    createVoidRevocation(options),
  );
  const typeById = await getTicketTypes(transaction, [typeId]);
  if (typeById.get(typeId)?.kind !== 'season') {
    await releaseCapacity(transaction, [{ticketTypeId: typeId, quantity: 1}]);
  }
}

/**
 * Voids a season ticket and releases its capacity. The seat can then be sold
 * again, so its unused passes are voided too, including transferred ones.
 */
export async function voidSeasonTicket(
  transaction: Transaction,
  seasonTicketId: string,
  options: VoidOptions = {},
): Promise<void> {
  const revocation = createVoidRevocation(options);
  const {seasonTicket} = await revokeSeasonTicket(
    transaction,
    seasonTicketId,
    revocation,
  );
  await revokeTickets(
    transaction,
    'transferredPasses',
    seasonTicket.originalId,
    revocation,
  );
  await releaseCapacity(transaction, [
    {ticketTypeId: seasonTicket.typeId, quantity: 1},
  ]);
}

/** Voids a valid ticket or pass, and issues one with a new QR to the recipient. */
export async function transferTicket(
  transaction: Transaction,
  dependencies: TicketingDependencies,
  ticketId: string,
  recipientEmail: string,
): Promise<IssuedTicket> {
  const ticket = await revokeTicket(
    transaction,
    ticketId,
    createTransferRevocation(dependencies.clock.now()),
  );
  const ownerUserId = await getRecipientId(transaction, ticket, recipientEmail);
  return getFirstItem(
    await insertTickets(transaction, dependencies, [
      {
        ...ticket,
        ownerUserId,
        seasonTicketId: null,
        sourceSeasonTicketId:
          ticket.seasonTicketId ?? ticket.sourceSeasonTicketId,
      },
    ]),
  );
}

/** Transfers a season ticket with its unused passes, and returns the new passes. */
export async function transferSeasonTicket(
  transaction: Transaction,
  dependencies: TicketingDependencies,
  seasonTicketId: string,
  recipientEmail: string,
): Promise<IssuedTicket[]> {
  const transferredAt = dependencies.clock.now();
  const {seasonTicket, passes} = await revokeSeasonTicket(
    transaction,
    seasonTicketId,
    createTransferRevocation(transferredAt),
  );
  const ownerUserId = await getRecipientId(
    transaction,
    seasonTicket,
    recipientEmail,
  );
  const {id} = getFirstItem(
    await insertSeasonTickets(transaction, [
      {...seasonTicket, ownerUserId, transferredAt},
    ]),
  );
  return insertTickets(
    transaction,
    dependencies,
    passes.map(pass => ({...pass, ownerUserId, seasonTicketId: id})),
  );
}
