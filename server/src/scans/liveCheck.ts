import {ApiError} from '../apiError.js';
import {runInTransaction, type Transaction} from '../database/transaction.js';
import type {Dependencies} from '../dependencies.js';
import {requireEventRole} from '../roles/service.js';
import type {TicketStatus} from '../tickets/schemas.js';
import {getManifestTicket} from './manifestQueries.js';
import {
  findScans,
  insertNewScans,
  lockTickets,
  markTicketsUsed,
  type NewScan,
} from './queries.js';
import type {
  LiveCheckRequest,
  LiveCheckResponse,
  ScanResult,
} from './schemas.js';

const RESULT_BY_STATUS: Record<TicketStatus, ScanResult> = {
  valid: 'accept',
  used: 'reject_used',
  voided: 'reject_void',
  refunded: 'reject_void',
};

function createConflictError(scanId: string): ApiError {
  return new ApiError(
    409,
    'idempotency_conflict',
    `id ${scanId} belongs to a different scan`,
  );
}

/** Returns the result that an earlier request or a batch stored under this id. */
async function findStoredResult(
  transaction: Transaction,
  {id, ticketId, eventId, gate}: LiveCheckRequest,
): Promise<ScanResult | undefined> {
  const scan = (await findScans(transaction, [id])).get(id);
  if (
    scan &&
    (scan.ticketId !== ticketId ||
      scan.eventId !== eventId ||
      scan.gate !== gate)
  ) {
    throw createConflictError(id);
  }
  return scan?.result;
}

async function admitTicket(
  transaction: Transaction,
  staffUserId: string,
  scan: NewScan,
): Promise<void> {
  const newScans = await insertNewScans(transaction, staffUserId, [scan]);
  if (newScans.length === 0) {
    throw createConflictError(scan.id);
  }
  await markTicketsUsed(transaction, newScans);
}

/** Admits a valid ticket under its row lock. A rejection records nothing. */
export async function runLiveCheck(
  {pool, clock}: Pick<Dependencies, 'pool' | 'clock'>,
  staffUserId: string,
  request: LiveCheckRequest,
): Promise<LiveCheckResponse> {
  const {ticketId, eventId} = request;
  const event = await requireEventRole(pool, staffUserId, eventId, 'gate');

  return runInTransaction(pool, async transaction => {
    const ticket = (await lockTickets(transaction, [ticketId])).get(ticketId);
    if (ticket?.schoolId !== event.schoolId) {
      return {result: 'reject_invalid'};
    }
    const storedResult = await findStoredResult(transaction, request);
    if (ticket.eventId !== eventId) {
      return {result: 'reject_wrong_event'};
    }
    if (!storedResult && ticket.status === 'valid') {
      await admitTicket(transaction, staffUserId, {
        ...request,
        scannedAt: clock.now(),
        result: 'accept',
      });
    }
    return {
      result: storedResult ?? RESULT_BY_STATUS[ticket.status],
      ticket: await getManifestTicket(transaction, ticketId),
    };
  });
}
