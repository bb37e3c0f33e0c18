import type {Admission, ManifestPage, ManifestTicket} from '../domain/scans';
import type {DocumentStorage} from './DocumentStorage';
import {getLogLengthName, prepareLogAppend, readLog} from './pagedLog';
import {isExpired} from './snapshots';

const MANIFESTS_PREFIX = 'manifests/';

export interface ManifestHeader extends Pick<
  ManifestPage,
  'publicKey' | 'ticketTypes' | 'cursor'
> {
  /** The total that the download's progress is measured against. */
  ticketCount: number;
  /** False while the first download lacks pages. */
  isComplete: boolean;
  /** The last stored response, in Unix milliseconds. */
  syncedAt: number;
}

function getNames(eventId: string) {
  const prefix = MANIFESTS_PREFIX + eventId;
  return {
    header: `${prefix}/header`,
    tickets: `${prefix}/tickets`,
    admissions: `${prefix}/admissions`,
  };
}

function getEventId(documentName: string): string {
  return documentName.split('/')[1] ?? '';
}

/** Resolves to undefined when the manifest is missing or has expired. */
export async function readManifestHeader(
  storage: DocumentStorage,
  eventId: string,
): Promise<ManifestHeader | undefined> {
  const header = await storage.read<ManifestHeader>(getNames(eventId).header);
  return header && !isExpired(header.syncedAt, Date.now()) ? header : undefined;
}

/** A later entry replaces an earlier one with the same id. */
export function readManifestTickets(
  storage: DocumentStorage,
  eventId: string,
  onPage: (tickets: ManifestTicket[]) => void,
): Promise<void> {
  return readLog(storage, getNames(eventId).tickets, onPage);
}

/** Writes the tickets and the cursor that follows them in one transaction. */
export async function saveManifestPage(
  storage: DocumentStorage,
  eventId: string,
  header: ManifestHeader,
  tickets: ManifestTicket[],
): Promise<void> {
  const names = getNames(eventId);
  await storage.write({
    ...(await prepareLogAppend(storage, names.tickets, tickets)),
    [names.header]: header,
  });
}

/** Empties the ticket log for a new download, and keeps the admissions. */
export function resetManifest(
  storage: DocumentStorage,
  eventId: string,
): Promise<void> {
  const names = getNames(eventId);
  return storage.remove([names.header, getLogLengthName(names.tickets)]);
}

export function readUploadedAdmissions(
  storage: DocumentStorage,
  eventId: string,
  onPage: (admissions: Admission[]) => void,
): Promise<void> {
  return readLog(storage, getNames(eventId).admissions, onPage);
}

/** Keeps admissions that are leaving the queue, since no delta may follow. */
export async function saveUploadedAdmissions(
  storage: DocumentStorage,
  eventId: string,
  admissions: Admission[],
): Promise<void> {
  if (admissions.length > 0) {
    const logName = getNames(eventId).admissions;
    await storage.write(await prepareLogAppend(storage, logName, admissions));
  }
}

export async function listDownloadedEventIds(
  storage: DocumentStorage,
  eventIds: string[],
): Promise<string[]> {
  const headers = await Promise.all(
    eventIds.map(eventId => readManifestHeader(storage, eventId)),
  );
  return eventIds.filter((_, index) => headers[index]?.isComplete);
}

export async function removeExpiredManifests(
  storage: DocumentStorage,
): Promise<void> {
  const names = await storage.listNames(MANIFESTS_PREFIX);
  for (const eventId of new Set(names.map(getEventId))) {
    if (!(await readManifestHeader(storage, eventId))) {
      await storage.remove(names.filter(name => getEventId(name) === eventId));
    }
  }
}
