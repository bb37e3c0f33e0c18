import {z} from 'zod';
import {centsSchema} from '../validation.js';

const DOLLARS_PATTERN =
  /^\$? *(?=\.?\d)([1-9]\d{0,2}(?:,\d{3})+|\d*)(?:\.(\d{0,2}))?$/;

/** Equal for texts that differ only in case, accents, spacing or punctuation. */
export function createMatchKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Parses US dollars, such as "$1,200.5", to cents. */
export const dollarsSchema = z
  .string()
  .transform((text, context) => {
    const match = DOLLARS_PATTERN.exec(text);
    if (!match) {
      context.addIssue('Expected an amount such as 1200 or $1,200.50');
      return z.NEVER;
    }
    const [, dollars = '', cents = ''] = match;
    return (
      Number(dollars.replaceAll(',', '')) * 100 + Number(cents.padEnd(2, '0'))
    );
  })
  .pipe(centsSchema);

export function formatDollars(cents: number): string {
  return (cents / 100).toFixed(2);
}

/** Parses a count, such as "1,500", or "2.0" as spreadsheets write it. */
export const countSchema = z
  .string()
  .regex(/^(\d+|[1-9]\d{0,2}(,\d{3})+)(\.00?)?$/, 'Expected a whole number')
  .transform(text => Number(text.replaceAll(',', '')));

/** Parses a list such as "North, South". */
export const listSchema = z.string().transform(text => [
  ...new Set(
    text
      .split(/[,;|]/)
      .map(item => item.trim())
      .filter(item => item !== ''),
  ),
]);
