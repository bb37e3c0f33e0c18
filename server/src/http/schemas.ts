import {z} from 'zod';

/** An id that the server generated. */
export const idSchema = z.string().regex(/^[A-Za-z0-9]{16}$/);

/** An id that the phone generated, which makes a request idempotent. */
export const clientIdSchema = z.string().regex(/^[A-Za-z0-9_-]{16,64}$/);

export const idParamsSchema = z.object({id: idSchema});

export const instantSchema = z.iso.datetime({offset: true});

/** Trims and lower-cases. Services expect emails that passed through here. */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email({pattern: z.regexes.html5Email}))
  .regex(/@.+\.[a-z][a-z0-9-]+$/, 'Expected a domain such as example.org');

export const apiErrorSchema = z
  .looseObject({
    code: z.string(),
    message: z.string().meta({description: 'Technical; not for display.'}),
    attemptsRemaining: z
      .int()
      .optional()
      .meta({description: 'Sent with `invalid_code`.'}),
    retryAfterSeconds: z
      .int()
      .optional()
      .meta({description: 'Sent with `rate_limited`.'}),
  })
  .meta({id: 'ApiError'});
