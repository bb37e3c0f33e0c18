import {expect, it} from 'vitest';
import {TEST_CARD_NUMBERS} from '../../dev/fakeCardProcessor.js';
import {createId} from '../ids.js';
import {createPlanFixture} from '../testing/planFixtures.js';
import {createTestContext} from '../testing/testContext.js';

const context = await createTestContext();
const {mailer} = context;

it('lists the payment in school time', async () => {
  const {payInstallment, fan} = await createPlanFixture(context);
  const {body} = await payInstallment(20_000);

  await context.runJobs();

  const [message] = mailer.listMessagesTo(fan.email);
  expect(message.subject).toBe(
    'Receipt for your $200.00 payment to Riverton State',
  );
  expect(message.text.trim().split('\n')).toEqual([
    'Plan paid off',
    '',
    'Amount paid: $200.00',
    'School: Riverton State',
    'Plan: Football season',
    'Card: Visa ending in 4242',
    'Date: Oct 15, 2027, 4:00 PM CDT',
    `Reference: ${body.installment.reference}`,
    'Current balance: $0.00',
  ]);
});

it('is sent once for a repeated request', async () => {
  const {payInstallment, fan} = await createPlanFixture(context);
  const id = createId();
  await payInstallment(1000, {id});
  await payInstallment(1000, {id});

  await context.runJobs();

  expect(mailer.listMessagesTo(fan.email)).toHaveLength(1);
});

it('is not sent for a decline', async () => {
  const {payInstallment, fan} = await createPlanFixture(context);
  await payInstallment(1000, {cardNumber: TEST_CARD_NUMBERS.declined});

  await context.runJobs();

  expect(mailer.listMessagesTo(fan.email)).toEqual([]);
});

it('is sent later when SMTP is down during the payment', async () => {
  const {payInstallment, fan} = await createPlanFixture(context);
  mailer.isAvailable = false;
  await payInstallment(1000).expect(200);
  await context.runJobs();
  mailer.isAvailable = true;

  await context.runJobs();

  expect(mailer.listMessagesTo(fan.email)).toHaveLength(1);
});

it('is dropped when the account has been deleted', async () => {
  const {payInstallment, client, fan} = await createPlanFixture(context);
  await payInstallment(1000);
  await client.delete('/me').expect(204);

  await context.runJobs();

  expect(mailer.listMessagesTo(fan.email)).toEqual([]);
  expect(context.logLines.join('')).not.toContain('Job failed');
});

it("keeps markup in a plan's name as text", async () => {
  const terms = {name: '=<b>"Gold"</b>'};
  const {payInstallment, fan} = await createPlanFixture(context, terms);
  await payInstallment(1000);

  await context.runJobs();

  expect(mailer.listMessagesTo(fan.email)[0].html).toContain(
    '=&lt;b&gt;&quot;Gold&quot;&lt;/b&gt;',
  );
});
