import {expect, it} from 'vitest';
import {TEST_CARD_NUMBERS} from '../../dev/fakeCardProcessor.js';
import {createId} from '../ids.js';
import {createCard, createPlanFixture} from '../testing/planFixtures.js';
import {createTestContext} from '../testing/testContext.js';
import {PROCESSOR_TIMEOUT_MS} from './cardProcessor.js';

const context = await createTestContext();
const contextWithoutProcessor = await createTestContext({cardProcessor: null});
context.cardProcessor.timeoutMs = 0;

/** Every row of every table, including the job queues. */
async function dumpDatabase(): Promise<string> {
  const {rows} = await context.pool.query(
    `SELECT query_to_xml(format('SELECT * FROM %I.%I', schemaname, tablename),
                         false, false, '') AS xml
     FROM pg_tables WHERE schemaname IN ('public', 'pgboss')`,
  );
  return rows.map(row => row.xml).join('');
}

it.each([...Object.values(TEST_CARD_NUMBERS), '4242424242424241'])(
  'keeps card %s out of the database, jobs, logs, emails and response',
  async cardNumber => {
    const {payInstallment, planId} = await createPlanFixture(context);

    const response = await payInstallment(1000, {cardNumber});
    context.clock.advance(PROCESSOR_TIMEOUT_MS);
    await context.runJobs();

    const {logLines, mailer} = context;
    const output = JSON.stringify([
      await dumpDatabase(),
      logLines,
      mailer.messages,
      response.text,
    ]);
    expect(output).toContain(planId);
    expect(output).not.toContain(cardNumber);
    expect(output).not.toMatch(/securityCode\W+737/);
  },
);

it('does not quote a card from malformed JSON', async () => {
  const {client, planId} = await createPlanFixture(context);
  const body = JSON.stringify({id: createId(), card: createCard()});

  const {text} = await client
    .post(`/plans/${planId}/installments`)
    .type('json')
    .send(body.replace('4242",', '4242"!'))
    .expect(400);

  expect(text + context.logLines.join('')).not.toContain('42424242');
});

it('answers 503 and records nothing without a card processor', async () => {
  const {payInstallment, getPlan} = await createPlanFixture(
    contextWithoutProcessor,
  );

  const {body} = await payInstallment(1000).expect(503);

  expect(body.code).toBe('card_payments_unavailable');
  expect((await getPlan()).installments).toHaveLength(1);
});
