import {z} from 'zod';
import {ApiError} from '../apiError.js';
import {decodeCursor} from '../http/cursor.js';
import {idSchema} from '../http/schemas.js';

/** The text form of `pg_snapshot`. PostgreSQL checks the order of its values. */
const snapshotSchema = z.string().regex(/^\d{1,19}:\d{1,19}:[\d,]*$/);

const cursorSchema = z.object({
  /** The phone has every change that this snapshot sees. Null before the first pass ends. */
  syncedSnapshot: snapshotSchema.nullable(),
  /** Present between the pages of one pass. */
  pass: z
    .object({
      /** Taken before the pass's first page; becomes `syncedSnapshot` after its last. */
      snapshot: snapshotSchema,
      lastChangeXid: z.string().regex(/^\d{1,19}$/),
      lastTicketId: idSchema,
    })
    .optional(),
});

/**
 * A snapshot names the transactions that were still open, so a change that
 * commits late is found, and no change is sent again while they stay open.
 */
export type ManifestCursor = z.output<typeof cursorSchema>;

export function createInvalidCursorError(): ApiError {
  return new ApiError(
    400,
    'invalid_cursor',
    'cursor is not from a manifest response of this database',
  );
}

export function decodeManifestCursor(text: string): ManifestCursor {
  const cursor = decodeCursor(text, cursorSchema);
  if (!cursor) {
    throw createInvalidCursorError();
  }
  return cursor;
}
