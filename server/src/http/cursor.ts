import type {z} from 'zod';

/** A cursor is JSON in base64url, which clients treat as opaque. */
export function encodeCursor(cursor: object): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

/** Returns null unless `text` encodes a value that matches `schema`. */
export function decodeCursor<Cursor>(
  text: string,
  schema: z.ZodType<Cursor>,
): Cursor | null {
  try {
    return schema.parse(JSON.parse(Buffer.from(text, 'base64url').toString()));
  } catch {
    return null;
  }
}
