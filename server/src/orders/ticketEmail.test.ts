import {expect, it} from 'vitest';
import {TEST_CARD_NUMBERS} from '../../dev/fakeCardProcessor.js';
import {createBoxOfficeFixture} from '../testing/boxOffice.js';
import {
  createEventFixture,
  createSeasonFixture,
  createTicketTypeFixture,
  createUserFixture,
} from '../testing/fixtures.js';
import {createTestContext} from '../testing/testContext.js';
import {renderQrCode} from './qrImage.js';

const context = await createTestContext();

async function postOrder(seller, order) {
  const {body} = await context
    .createClient(seller)
    .post('/orders')
    .send(order)
    .expect(200);
  return body;
}

async function deliverEmails(sale) {
  await context.runJobs();
  return context.mailer.listMessagesTo(sale.order.buyerEmail);
}

async function sellOneTicket() {
  const {seller, createCashOrder} = await createBoxOfficeFixture(context);
  return postOrder(seller, createCashOrder({tenderedCents: 2000}));
}

it("shows each ticket's QR code inline", async () => {
  const {seller, type, createCashOrder} = await createBoxOfficeFixture(context);
  const sale = await postOrder(
    seller,
    createCashOrder({items: [{ticketTypeId: type.id, quantity: 2}]}),
  );

  const [{html, attachments}] = await deliverEmails(sale);

  expect(attachments.map(({content}) => content)).toEqual(
    sale.tickets.map(({qrPayload}) => renderQrCode(qrPayload)),
  );
  expect(html.match(/(?<=src="cid:)[^"]+/g)).toEqual(
    attachments.map(({cid}) => cid),
  );
});

it("gives the ticket number and the start in the school's time zone", async () => {
  const sale = await sellOneTicket();

  const [{text}] = await deliverEmails(sale);

  expect(text).toContain(
    `Sat, Oct 16 · 4:00 PM CDT\nHawk Stadium\nAdult · Ticket ${sale.tickets[0].number}`,
  );
});

it('ends with the cash receipt', async () => {
  const sale = await sellOneTicket();

  const [{text}] = await deliverEmails(sale);

  expect(text).toContain(
    `Order number: ${sale.order.number}\n1 × Adult: $10.00\nTotal: $10.00\nCash received: $20.00\nChange: $10.00`,
  );
});

it('names the card of a card sale', async () => {
  const {seller, createCardOrder} = await createBoxOfficeFixture(context);
  const sale = await postOrder(
    seller,
    createCardOrder(TEST_CARD_NUMBERS.succeeds),
  );

  const [{text}] = await deliverEmails(sale);

  expect(text).toContain('Card: Visa ending in 4242');
});

it('is sent once for a repeated request', async () => {
  const {seller, createCashOrder} = await createBoxOfficeFixture(context);
  const order = createCashOrder();
  await postOrder(seller, order);
  const sale = await postOrder(seller, order);

  expect(await deliverEmails(sale)).toHaveLength(1);
});

it('is sent later when SMTP is down during the sale', async () => {
  context.mailer.isAvailable = false;
  const sale = await sellOneTicket();
  await context.runJobs();

  context.mailer.isAvailable = true;

  expect(await deliverEmails(sale)).toHaveLength(1);
});

it('keeps markup in an opponent or type name as text', async () => {
  const {seller, school, createCashOrder} =
    await createBoxOfficeFixture(context);
  const event = await createEventFixture(context, school, {
    opponent: '=<b>"Bold"</b>',
  });
  const type = await createTicketTypeFixture(context, event, {
    name: '<b>VIP</b>',
  });
  const sale = await postOrder(
    seller,
    createCashOrder({
      eventId: event.id,
      items: [{ticketTypeId: type.id, quantity: 1}],
    }),
  );

  const [{html}] = await deliverEmails(sale);

  expect(html).toContain('=&lt;b&gt;&quot;Bold&quot;&lt;/b&gt;');
  expect(html).not.toContain('<b>');
});

it('attaches at most 60 codes, and says where the others are', async () => {
  const {seller, school, createCashOrder} =
    await createBoxOfficeFixture(context);
  const {events, ticketType} = await createSeasonFixture(context, school);
  const sale = await postOrder(
    seller,
    createCashOrder({
      eventId: events[0].id,
      items: [{ticketTypeId: ticketType.id, quantity: 21}],
      tenderedCents: 630_000,
    }),
  );

  const [{attachments, text}] = await deliverEmails(sale);

  expect(attachments).toHaveLength(60);
  expect(text).toContain('The app has 3 more for other games.');
});

it('is not sent once the buyer has deleted the account', async () => {
  const {seller, school, createCashOrder} =
    await createBoxOfficeFixture(context);
  const buyer = await createUserFixture(context, school);
  const sale = await postOrder(
    seller,
    createCashOrder({buyerEmail: buyer.email}),
  );
  await context.createClient(buyer).delete('/me');

  expect(await deliverEmails(sale)).toEqual([]);
});

it('has a job that holds only the order id', async () => {
  const {order} = await sellOneTicket();

  const {rows} = await context.pool.query(
    `SELECT data FROM pgboss.job WHERE data->>'orderId' = $1`,
    [order.id],
  );

  expect(rows).toEqual([{data: {orderId: order.id}}]);
});
