import {DAY_MS} from '../clock.js';
import {runInTransaction, type Transaction} from '../database/transaction.js';
import type {Dependencies} from '../dependencies.js';
import {requireRoleAtSchools} from '../roles/service.js';
import {resolveAdmissions} from './admissions.js';
import {
  findEventSchoolIds,
  findScans,
  flagScans,
  insertNewScans,
  lockTickets,
  markTicketsUsed,
  type LockedTicket,
  type NewScan,
  type StoredScan,
} from './queries.js';
import type {Scan, ScanBatch, ScanReceipt} from './schemas.js';

/** A phone keeps a scan for 30 days. The rest is margin for an app that stays open. */
const MAXIMUM_SCAN_AGE_MS = 60 * DAY_MS;

/**
 * Only the scan's age is taken from the phone's clock. An impossible age means
 * that the clock was changed after the scan, which then counts as made now.
 */
function correctScanTime(scan: Scan, sentAt: string, now: Date): Date {
  const ageMs = Date.parse(sentAt) - Date.parse(scan.scannedAt);
  const isPossible = ageMs >= 0 && ageMs <= MAXIMUM_SCAN_AGE_MS;
  return isPossible ? new Date(now.getTime() - ageMs) : now;
}

/** Returns what is now stored under each id of `scans`. */
async function recordScans(
  transaction: Transaction,
  staffUserId: string,
  scans: NewScan[],
  ticketById: Map<string, LockedTicket>,
): Promise<Map<string, StoredScan>> {
  const newScans = await insertNewScans(transaction, staffUserId, scans);
  const {keptScans, flaggedScanIds} = resolveAdmissions(newScans, ticketById);
  if (keptScans.length > 0) {
    await markTicketsUsed(transaction, keptScans);
  }
  if (flaggedScanIds.length > 0) {
    await flagScans(transaction, flaggedScanIds);
  }

  // The usual batch has no repeat and no conflict, and needs no reading back.
  if (newScans.length === scans.length && flaggedScanIds.length === 0) {
    return new Map(scans.map(scan => [scan.id, {...scan, flagged: false}]));
  }
  return findScans(
    transaction,
    scans.map(scan => scan.id),
  );
}

function createRefusal(id: string | null): ScanReceipt {
  return {id, status: 'refused', flagged: false};
}

function createReceipt(scan: NewScan, stored?: StoredScan): ScanReceipt {
  const isSameScan =
    stored?.eventId === scan.eventId &&
    stored.ticketId === scan.ticketId &&
    stored.gate === scan.gate &&
    stored.result === scan.result;
  return isSameScan
    ? {id: scan.id, status: 'recorded', flagged: stored.flagged}
    : createRefusal(scan.id);
}

/**
 * Records what staff were shown, and returns a receipt per scan in the order of
 * `batch.scans`. A 403 records nothing, so the phone keeps the whole batch.
 */
export async function recordScanBatch(
  {pool, clock}: Pick<Dependencies, 'pool' | 'clock'>,
  staffUserId: string,
  batch: ScanBatch,
): Promise<ScanReceipt[]> {
  const now = clock.now();
  const wellFormedScans = batch.scans.filter(
    (scan): scan is Scan => !('isMalformed' in scan),
  );
  const schoolIdByEventId = await findEventSchoolIds(pool, [
    ...new Set(wellFormedScans.map(scan => scan.eventId)),
  ]);
  await requireRoleAtSchools(
    pool,
    staffUserId,
    [...schoolIdByEventId.values()],
    'gate',
  );
  const scans = wellFormedScans.filter(scan =>
    schoolIdByEventId.has(scan.eventId),
  );

  return runInTransaction(pool, async transaction => {
    const ticketById = await lockTickets(
      transaction,
      scans.flatMap(scan => scan.ticketId ?? []),
    );
    const rowByScan = new Map<ScanBatch['scans'][number], NewScan>();
    for (const scan of scans) {
      const ticket = scan.ticketId ? ticketById.get(scan.ticketId) : undefined;
      const isOfSchool =
        ticket?.schoolId === schoolIdByEventId.get(scan.eventId);
      rowByScan.set(scan, {
        ...scan,
        ticketId: isOfSchool ? scan.ticketId : null,
        scannedAt: correctScanTime(scan, batch.sentAt, now),
      });
    }
    const storedScanById = await recordScans(
      transaction,
      staffUserId,
      [...rowByScan.values()],
      ticketById,
    );
    return batch.scans.map(scan => {
      const row = rowByScan.get(scan);
      return row
        ? createReceipt(row, storedScanById.get(row.id))
        : createRefusal(scan.id);
    });
  });
}
