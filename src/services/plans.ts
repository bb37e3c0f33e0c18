import {z} from 'zod';
import type {Installment, InstallmentResult, Plan} from '../domain/plans';
import type {ApiClient} from './apiClient';
import {
  fetchIfChanged,
  type ConditionalOptions,
  type ConditionalResult,
} from './conditionalRequest';
import type {PaymentEndpoint} from './paymentRequests';
import {instantSchema, schoolSchema} from './responseSchemas';

const installmentSchema: z.ZodType<Installment> = z.object({
  id: z.string(),
  planId: z.string(),
  amountCents: z.int(),
  status: z.enum(['pending', 'succeeded', 'failed']),
  createdAt: instantSchema,
  paidAt: instantSchema.nullable(),
  providerRef: z.string().nullable(),
  reference: z.string().nullable(),
  cardBrand: z.string().nullable(),
  cardLastFour: z.string().nullable(),
  declineMessage: z.string().nullable(),
});

const planSchema: z.ZodType<Plan> = z.object({
  id: z.string(),
  orderId: z.string(),
  name: z.string(),
  school: schoolSchema,
  status: z.enum(['active', 'paid_off', 'past_due', 'cancelled']),
  totalCents: z.int(),
  paidCents: z.int(),
  pendingCents: z.int(),
  nextDueDate: z.iso.date().nullable(),
  nextDueCents: z.int().nullable(),
  schedule: z.array(z.object({dueDate: z.iso.date(), amountCents: z.int()})),
  installments: z.array(installmentSchema),
});

const planListSchema = z
  .object({plans: z.array(planSchema)})
  .transform(body => body.plans);

export function fetchPlans(
  api: ApiClient,
  options: ConditionalOptions,
): Promise<ConditionalResult<Plan[]>> {
  return fetchIfChanged(api, '/me/plans', planListSchema, options);
}

export interface InstallmentDetails {
  planId: string;
  amountCents: number;
}

export const installmentEndpoint: PaymentEndpoint<
  InstallmentDetails,
  InstallmentResult
> = {
  resultSchema: z.object({installment: installmentSchema, plan: planSchema}),
  getSubmitPath: ({planId}) => `/plans/${planId}/installments`,
  getResolvePath: id => `/installments/${id}/resolve`,
};
