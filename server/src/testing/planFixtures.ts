import type supertest from 'supertest';
import {TEST_CARD_NUMBERS} from '../../dev/fakeCardProcessor.js';
import {createId} from '../ids.js';
import type {Card} from '../payments/schemas.js';
import type {Plan} from '../plans/schemas.js';
import type {PlanTerms} from '../purchases/plans.js';
import {createTicketFixture, type FixtureContext} from './fixtures.js';

interface PlanFixtureContext extends FixtureContext {
  createClient(user: {token: string}): supertest.Agent;
}

/** $300.00 with $100.00 paid. At the test start time, $100.00 is due on November 1. */
export const PLAN_TERMS: PlanTerms = {
  name: 'Football season',
  totalCents: 30_000,
  paidCents: 10_000,
  installmentCents: 10_000,
  firstDueDate: '2027-10-01',
};

export function createCard(number = TEST_CARD_NUMBERS.succeeds): Card {
  return {number, expiryMonth: 8, expiryYear: 2039, securityCode: '737'};
}

/** A signed-in fan with one plan, and that fan's requests. */
export async function createPlanFixture(
  context: PlanFixtureContext,
  terms: Partial<PlanTerms> = {},
) {
  const fixture = await createTicketFixture(context, {
    plan: {...PLAN_TERMS, ...terms},
  });
  const client = context.createClient(fixture.fan);
  return {
    ...fixture,
    client,
    payInstallment(
      amountCents: number,
      {id = createId(), cardNumber = TEST_CARD_NUMBERS.succeeds} = {},
    ) {
      return client
        .post(`/plans/${fixture.planId}/installments`)
        .send({id, amountCents, card: createCard(cardNumber)});
    },
    async getPlan(): Promise<Plan> {
      const {body} = await client.get('/me/plans').expect(200);
      return body.plans[0];
    },
  };
}
