import type {Queryable} from '../database/pool.js';
import type {Event} from '../events/schemas.js';
import {encodeCursor} from '../http/cursor.js';
import {getPublicKey} from '../schools/signingKeys.js';
import {decodeManifestCursor} from './manifestCursor.js';
import {
  countEventTickets,
  getChangedTickets,
  getSnapshotAfter,
  listManifestTicketTypes,
} from './manifestQueries.js';

export interface ManifestQuery {
  cursor?: string;
  limit?: number;
}

/** Returns a `ManifestPage` as JSON text, whose tickets PostgreSQL serialised. */
export async function getManifestPageJson(
  database: Queryable,
  event: Event,
  {cursor: cursorText, limit}: ManifestQuery,
): Promise<string> {
  const cursor = cursorText
    ? decodeManifestCursor(cursorText)
    : {syncedSnapshot: null};
  // The snapshot is taken before the tickets are read, so a change between
  // the two is sent twice instead of never.
  const currentSnapshot = await getSnapshotAfter(database, cursor);
  const snapshot = cursor.pass?.snapshot ?? currentSnapshot;
  const {ticketsJson, rowCount, lastKey} = await getChangedTickets(
    database,
    event.id,
    cursor,
    limit,
  );

  const hasMore = lastKey !== null && rowCount === limit;
  const fieldsJson = JSON.stringify({
    publicKey: await getPublicKey(database, event.schoolId),
    cursor: encodeCursor(
      hasMore
        ? {...cursor, pass: {snapshot, ...lastKey}}
        : {syncedSnapshot: snapshot},
    ),
    hasMore,
    ticketCount: cursorText
      ? undefined
      : await countEventTickets(database, event.id),
    ticketTypes: await listManifestTicketTypes(database, event.id),
  });
  return `${fieldsJson.slice(0, -1)},"tickets":${ticketsJson}}`;
}
