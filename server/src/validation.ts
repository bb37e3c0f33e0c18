import {z} from 'zod';
import {ApiError} from './apiError.js';

const MAXIMUM_REPORTED_ISSUES = 10;

/** Up to $1,000,000.00, so that sums fit PostgreSQL's `integer`. */
export const centsSchema = z.int().min(0).max(100_000_000);

/** One line of text that users see, such as an opponent's name. */
export function createDisplayTextSchema(maximumLength: number) {
  return z
    .string()
    .trim()
    .min(1)
    .max(maximumLength)
    .refine(text => !/\p{Cc}|\p{Cs}/u.test(text), 'Expected one line of text');
}

/** Throws 400 `invalid_request`, naming each bad field under `inputName`. */
export function parseInput<Schema extends z.ZodType>(
  inputName: string,
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const issues = result.error.issues
    .slice(0, MAXIMUM_REPORTED_ISSUES)
    .map(({path, message}) => ({
      path: [inputName, ...path].join('.'),
      message,
    }));
  throw new ApiError(
    400,
    'invalid_request',
    issues.map(({path, message}) => `${path}: ${message}`).join('; '),
    {issues},
  );
}
