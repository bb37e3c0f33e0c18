import {fireEvent, screen} from '@testing-library/react-native';
import {
  createSaleFixture,
  createTicketTypeFixture,
} from '../../../dev/testing/boxOfficeFixtures';
import {
  chargeCard,
  confirmCash,
  fillField,
  launchIntoCart,
  launchIntoCheckout,
  TICKET_TYPES_ROUTE,
} from '../../../dev/testing/boxOfficeSteps';
import {createErrorResponse} from '../../../dev/testing/FakeApi';
import {createTicketFixture} from '../../../dev/testing/fixtures';
import {
  advanceTime,
  pressControl,
  reportLayout,
} from '../../../dev/testing/TestPhone';

const POLL_AND_RETRY_MS = 11_000;

function getButton(name: string | RegExp) {
  return screen.getByRole('button', {name});
}

describe('the cart', () => {
  it('keeps a running total', async () => {
    await launchIntoCart(['Adult', 'Adult', 'Student']);

    expect(screen.getByText('2 Adult · 1 Student')).toBeVisible();
    expect(screen.getByText('$25.00')).toBeVisible();
  });

  it('cannot be checked out while empty', async () => {
    await launchIntoCart();

    expect(getButton('Check out')).toBeDisabled();
  });

  it('has no stepper for a type that is sold out', async () => {
    await launchIntoCart();

    expect(screen.getByText('Sold out')).toBeVisible();
    expect(screen.queryByRole('button', {name: 'Add Reserved'})).toBeNull();
  });

  it('warns of more tickets than remain, and leaves the decision to the server', async () => {
    await launchIntoCart(['Sideline', 'Sideline']);

    expect(screen.getByText('That’s 1 too many')).toBeVisible();
    expect(getButton('Check out')).toBeEnabled();
  });

  it('stops at 50 tickets', async () => {
    await launchIntoCart();
    const addButton = getButton('Add Adult');

    Array.from({length: 51}).forEach(() => fireEvent.press(addButton));

    expect(screen.getByText('50 tickets')).toBeVisible();
  });

  it("shows another window's sales", async () => {
    const {api} = await launchIntoCart();
    api.on(TICKET_TYPES_ROUTE, {
      body: {ticketTypes: [createTicketTypeFixture({sold: 493})]},
    });

    await advanceTime(POLL_AND_RETRY_MS);

    expect(screen.getByText('$10.00 · 7 left')).toBeVisible();
  });

  it('is emptied when the game changes', async () => {
    await launchIntoCart(['Adult']);

    await pressControl(/Change/);
    await pressControl(/vs South Plains/);

    expect(screen.getByText('0 tickets')).toBeVisible();
  });

  it('disables selling offline, with the reason', async () => {
    const phone = await launchIntoCart(['Adult']);

    await phone.setConnected(false);

    expect(getButton('Check out')).toBeDisabled();
    expect(
      screen.getByText('Selling is paused until you reconnect.'),
    ).toBeVisible();
  });

  it('disables selling when the role is revoked, with the reason', async () => {
    const {api} = await launchIntoCart(['Adult']);
    api.on(TICKET_TYPES_ROUTE, createErrorResponse(403, 'forbidden'));

    await advanceTime(POLL_AND_RETRY_MS);

    expect(getButton('Check out')).toBeDisabled();
    expect(screen.getByText(/not allowed/)).toBeVisible();
  });
});

describe('checkout', () => {
  it('sends the cart, the quoted total, the normalised email and the cash', async () => {
    const {api} = await launchIntoCheckout(['Adult', 'Student']);
    await fillField('Buyer’s email', ' Pat@Example.com ');

    await confirmCash();

    expect(api.getRequests('POST /orders')[0].body).toEqual({
      id: expect.stringMatching(/^[\w-]{16,64}$/),
      eventId: 'event-1',
      buyerEmail: 'pat@example.com',
      items: [
        {ticketTypeId: 'adult', quantity: 1},
        {ticketTypeId: 'student', quantity: 1},
      ],
      expectedTotalCents: 1500,
      method: 'cash',
      tenderedCents: 2000,
    });
  });

  it('shows $15 change for $40 on a $25 sale', async () => {
    await launchIntoCheckout(['Adult', 'Adult', 'Student']);

    await pressControl('$40', 'radio');

    expect(screen.getByLabelText('Change due $15.00')).toBeVisible();
  });

  it.each([
    ['9.99', 'That’s less than the $10.00 total.'],
    ['12.345', /two digits/],
    ['-5', /negative/],
    ['', 'Enter an amount.'],
  ])('blocks the cash amount "%s"', async (text, message) => {
    const {api} = await launchIntoCheckout();
    await fillField('Cash received', text);

    await pressControl('Confirm cash received');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(api.getRequests('POST /orders')).toEqual([]);
  });

  it("requires the buyer's email", async () => {
    const {api} = await launchIntoCheckout();
    await fillField('Buyer’s email', ' ');

    await confirmCash();

    expect(screen.getByRole('alert')).toHaveTextContent(/buyer’s email/);
    expect(api.getRequests('POST /orders')).toEqual([]);
  });

  it('asks no payment for a free order', async () => {
    const {api} = await launchIntoCheckout(['Child']);

    await pressControl('Issue free ticket');

    expect(api.getRequests('POST /orders')[0].body).toMatchObject({
      method: 'cash',
      tenderedCents: 0,
    });
  });

  it.each(['Card number', 'Expires', 'Security code'])(
    "keeps the clerk's autofill away from %s",
    async label => {
      await launchIntoCheckout();

      await pressControl('Card', 'radio');

      expect(screen.getByLabelText(label)).toHaveProp('autoComplete', 'off');
    },
  );

  it('sends no card after a switch back to cash', async () => {
    const {api} = await launchIntoCheckout();
    await pressControl('Card', 'radio');
    await fillField('Card number', '4242424242424242');
    await pressControl('Cash', 'radio');

    await confirmCash();

    expect(api.getRequests('POST /orders')[0].body).not.toHaveProperty('card');
  });

  it('cannot be confirmed offline', async () => {
    const phone = await launchIntoCheckout();

    await phone.setConnected(false);

    expect(getButton(/^Confirm/)).toBeDisabled();
  });

  it.each([
    [
      402,
      'card_declined',
      {declineMessage: 'Your card was declined.'},
      /Your card was declined/,
    ],
    [503, 'card_payments_unavailable', {}, /cash still works/],
    [409, 'price_changed', {}, /A price just changed/],
    [422, 'event_not_on_sale', {}, /no longer on sale/],
    [403, 'forbidden', {}, /not allowed/],
  ])('explains %i %s', async (status, code, details, message) => {
    const {api} = await launchIntoCheckout();
    api.on('POST /orders', createErrorResponse(status, code, details));

    await chargeCard();

    expect(screen.getByText(message)).toBeVisible();
  });
});

describe('a sold-out sale', () => {
  async function sellTooMany() {
    const {api} = await launchIntoCheckout(['Sideline', 'Sideline']);
    const shortages = [{name: 'Sideline', remainingCount: 1}];
    api.on('POST /orders', createErrorResponse(409, 'sold_out', {shortages}));
    await confirmCash();
  }

  it('names the type and how many are left', async () => {
    await sellTooMany();

    expect(
      screen.getByText('Sideline: only 1 left. Don’t keep the cash.'),
    ).toBeVisible();
  });

  it('keeps the cart', async () => {
    await sellTooMany();

    await pressControl('Edit cart');

    expect(screen.getByText('2 tickets')).toBeVisible();
  });

  it('reopens checkout with the email and without the error', async () => {
    await sellTooMany();

    await pressControl('Edit cart');
    await pressControl('Check out');

    expect(screen.getByLabelText('Buyer’s email')).toHaveDisplayValue(
      'buyer@example.com',
    );
    expect(screen.queryByText(/only 1 left/)).toBeNull();
  });
});

describe('a completed sale', () => {
  it('shows the order number and the change', async () => {
    await launchIntoCheckout();

    await confirmCash();

    expect(screen.getByText('1042-7731')).toBeVisible();
    expect(screen.getByLabelText('Change due $10.00')).toBeVisible();
  });

  it('leads to an empty cart for the same game', async () => {
    await launchIntoCheckout();
    await confirmCash();

    await pressControl('New sale');

    expect(screen.getByText('vs Lakeview Tech')).toBeVisible();
    expect(screen.getByText('0 tickets')).toBeVisible();
  });

  it("does not pass the buyer's email on to the next sale", async () => {
    await launchIntoCheckout();
    await confirmCash();

    await pressControl('New sale');
    await pressControl('Add Adult');
    await pressControl('Check out');

    expect(screen.getByLabelText('Buyer’s email')).toHaveDisplayValue('');
  });

  it('draws only the QR code in view', async () => {
    const {api} = await launchIntoCheckout();
    const tickets = Array.from({length: 50}, (_, index) =>
      createTicketFixture({id: `ticket-${index}`}),
    );
    api.on('POST /orders', {body: createSaleFixture({tickets})});
    await confirmCash();

    await pressControl('Show tickets');
    reportLayout('soldTickets');

    expect(screen.getAllByRole('img', {name: 'Ticket QR code'})).toHaveLength(
      1,
    );
  });
});
