import {z} from 'zod';

const MAX_EMAIL_LENGTH = 254;

/** Trims and lower-cases typed text, then validates it as an email address. */
export function createEmailSchema(errorMessage: string) {
  return z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.email(errorMessage).max(MAX_EMAIL_LENGTH, errorMessage));
}
