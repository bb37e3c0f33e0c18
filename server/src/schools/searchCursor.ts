import {z} from 'zod';
import {ApiError} from '../apiError.js';
import {decodeCursor} from '../http/cursor.js';

/** The position of a page's last school. */
export interface SearchCursor {
  tierIndex: number;
  /** A distance when the search has an origin; otherwise a sort name. */
  sortKey: number | string;
  id: string;
}

export function decodeSearchCursor(
  text: string,
  hasOrigin: boolean,
): SearchCursor {
  const schema = z.object({
    tierIndex: z.int().min(0),
    sortKey: hasOrigin ? z.number() : z.string(),
    id: z.string(),
  });
  const cursor = decodeCursor(text, schema);
  if (!cursor) {
    throw new ApiError(
      400,
      'invalid_request',
      'cursor is not a nextCursor of the same search',
    );
  }
  return cursor;
}
