import {z} from 'zod';
import {clientIdSchema, instantSchema} from '../http/schemas.js';
import {cardSchema, chargeDetailsShape} from '../payments/schemas.js';
import {schoolSchema} from '../schools/schemas.js';

export const MAXIMUM_SCHEDULE_LENGTH = 36;

const installmentSchema = z
  .object({
    id: z.string(),
    planId: z.string(),
    amountCents: z.int(),
    status: z.enum(['pending', 'succeeded', 'failed']),
    createdAt: instantSchema,
    paidAt: instantSchema.nullable(),
    providerRef: z.string().nullable(),
    ...chargeDetailsShape,
  })
  .meta({id: 'Installment'});

export const planSchema = z
  .object({
    id: z.string(),
    orderId: z.string(),
    name: z.string(),
    school: schoolSchema,
    status: z.enum(['active', 'paid_off', 'past_due', 'cancelled']),
    totalCents: z.int(),
    paidCents: z.int(),
    pendingCents: z.int().meta({
      description:
        'The sum of pending installments, which cannot be paid again.',
    }),
    nextDueDate: z.iso.date().nullable(),
    nextDueCents: z.int().nullable(),
    schedule: z
      .array(z.object({dueDate: z.iso.date(), amountCents: z.int()}))
      .meta({
        description: `The next ${MAXIMUM_SCHEDULE_LENGTH} unpaid due dates at most, oldest first.`,
      }),
    installments: z
      .array(installmentSchema)
      .meta({description: 'Newest first.'}),
  })
  .meta({id: 'Plan'});

export const installmentRequestSchema = z.object({
  id: clientIdSchema,
  amountCents: z.int(),
  card: cardSchema,
});

export const installmentResultSchema = z
  .object({installment: installmentSchema, plan: planSchema})
  .meta({id: 'InstallmentResult'});

export type Plan = z.output<typeof planSchema>;
export type InstallmentRequest = z.output<typeof installmentRequestSchema>;
export type InstallmentResult = z.output<typeof installmentResultSchema>;
