import type {Installment, Plan} from '../../src/domain/plans';
import {getInstantFromNow} from './clock';
import {createSchoolFixture} from './fixtures';

/** $300.00 with $100.00 paid, and $100.00 due on November 1. */
export function createPlanFixture(overrides: Partial<Plan> = {}): Plan {
  return {
    id: 'plan-1',
    orderId: 'order-1',
    name: 'Football season',
    school: createSchoolFixture(),
    status: 'active',
    totalCents: 30_000,
    paidCents: 10_000,
    pendingCents: 0,
    nextDueDate: '2027-11-01',
    nextDueCents: 10_000,
    schedule: [
      {dueDate: '2027-11-01', amountCents: 10_000},
      {dueDate: '2027-12-01', amountCents: 10_000},
    ],
    installments: [],
    ...overrides,
  };
}

export function createInstallmentFixture(
  overrides: Partial<Installment> = {},
): Installment {
  return {
    id: 'installment-1',
    planId: 'plan-1',
    amountCents: 10_000,
    status: 'succeeded',
    createdAt: getInstantFromNow(0),
    paidAt: getInstantFromNow(0),
    providerRef: '7QK2-M9XD-0000',
    reference: '7QK2-M9XD',
    cardBrand: 'Visa',
    cardLastFour: '4242',
    declineMessage: null,
    ...overrides,
  };
}
