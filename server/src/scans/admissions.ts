import type {LockedTicket, NewScan} from './queries.js';

export interface AdmissionChanges {
  /** At most one per ticket: its new earliest admission. */
  keptScans: NewScan[];
  /** New scans, and stored ones that an earlier admission replaces. */
  flaggedScanIds: string[];
}

type Admission = Pick<NewScan, 'id' | 'scannedAt'>;

/** The id breaks a tie, so the upload order never decides. */
function compareAdmissions(a: Admission, b: Admission): number {
  const idOrder = a.id < b.id ? -1 : 1;
  return a.scannedAt.getTime() - b.scannedAt.getTime() || idOrder;
}

function isEarliestAdmission(scan: NewScan, ticket: LockedTicket): boolean {
  if (ticket.eventId !== scan.eventId) {
    return false;
  }
  if (ticket.status === 'used' && ticket.usedAt) {
    const storedAdmission = {
      id: ticket.usedScanId ?? '',
      scannedAt: ticket.usedAt,
    };
    return compareAdmissions(scan, storedAdmission) < 0;
  }
  return ticket.status === 'valid';
}

/** Keeps each ticket's earliest admission and flags every other one. */
export function resolveAdmissions(
  newScans: NewScan[],
  ticketById: ReadonlyMap<string, LockedTicket>,
): AdmissionChanges {
  const admissions = newScans
    .filter(scan => scan.result === 'accept')
    .sort(compareAdmissions);
  const keptScanByTicketId = new Map<string, NewScan>();
  const flaggedScanIds: string[] = [];

  for (const scan of admissions) {
    const ticket = scan.ticketId ? ticketById.get(scan.ticketId) : undefined;
    if (
      !ticket ||
      keptScanByTicketId.has(ticket.id) ||
      !isEarliestAdmission(scan, ticket)
    ) {
      flaggedScanIds.push(scan.id);
      continue;
    }
    keptScanByTicketId.set(ticket.id, scan);
    if (ticket.usedScanId) {
      flaggedScanIds.push(ticket.usedScanId);
    }
  }
  return {keptScans: [...keptScanByTicketId.values()], flaggedScanIds};
}
