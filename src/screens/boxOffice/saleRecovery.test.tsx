import {fireEvent, screen} from '@testing-library/react-native';
import {createSaleFixture} from '../../../dev/testing/boxOfficeFixtures';
import {
  chargeCard,
  confirmCash,
  fillField,
  launchIntoCheckout,
  openBoxOffice,
} from '../../../dev/testing/boxOfficeSteps';
import {createErrorResponse} from '../../../dev/testing/FakeApi';
import {advanceTime, pressControl} from '../../../dev/testing/TestPhone';

const CHECK_INTERVAL_MS = 2000;
const GATEWAY_ERROR = {status: 502, body: 'Bad Gateway'};
const NOT_RECEIVED = createErrorResponse(404, 'payment_not_received');

/** Makes a sale that gets no answer. Its checks get none until answerChecks is called. */
async function loseSale(pay = confirmCash) {
  const phone = await launchIntoCheckout();
  phone.api.on('POST /orders', ({body}) => {
    phone.api.on(`POST /orders/${body.id}/resolve`, GATEWAY_ERROR);
    return GATEWAY_ERROR;
  });
  await pay();
  const {id} = phone.api.getRequests('POST /orders')[0].body;

  async function answerChecks(response) {
    phone.api.on(`POST /orders/${id}/resolve`, response);
    await advanceTime(CHECK_INTERVAL_MS);
  }
  return {phone, id, answerChecks};
}

describe('a double tap', () => {
  it('sends one order', async () => {
    const {api} = await launchIntoCheckout();
    await fillField('Cash received', '20');
    const button = screen.getByRole('button', {name: /^Confirm/});

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();

    expect(api.getRequests('POST /orders')).toHaveLength(1);
  });

  it('does not dismiss the receipt that replaced the button', async () => {
    await launchIntoCheckout();
    await fillField('Cash received', '20');

    await pressControl(/^Confirm/);
    await pressControl('New sale');

    expect(screen.getByText('Sale complete')).toBeVisible();
  });
});

describe('a cash sale without a response', () => {
  it('tells the clerk to hold the cash', async () => {
    await loseSale();

    expect(screen.getByLabelText('Hold the cash $20.00')).toBeVisible();
  });

  it('completes without a second order when the server has it', async () => {
    const {phone, answerChecks} = await loseSale();

    await answerChecks({body: createSaleFixture()});

    expect(screen.getByLabelText('Change due $10.00')).toBeVisible();
    expect(phone.api.getRequests('POST /orders')).toHaveLength(1);
  });

  it('tells the clerk to hand the cash back when the server never got it', async () => {
    const {answerChecks} = await loseSale();

    await answerChecks(NOT_RECEIVED);

    expect(screen.getByLabelText('Hand back $20.00')).toBeVisible();
  });

  it('is still being checked when the clerk leaves and returns', async () => {
    await loseSale();

    await pressControl('Leave box office');
    await pressControl(/^Box office/);

    expect(screen.getByText('Checking this sale')).toBeVisible();
  });

  it('leaves an empty cart when it is cancelled', async () => {
    const {answerChecks} = await loseSale();
    await answerChecks(NOT_RECEIVED);

    await pressControl('Cancel sale');

    expect(screen.getByText('0 tickets')).toBeVisible();
  });
});

describe('a sale whose check is refused', () => {
  const FORBIDDEN = createErrorResponse(403, 'forbidden');

  it('gives the reason and leaves the outcome open', async () => {
    const {answerChecks} = await loseSale();

    await answerChecks(FORBIDDEN);

    expect(screen.getByText(/no longer has access/)).toBeVisible();
    expect(screen.getByText(/may have gone through/)).toBeVisible();
  });

  it('completes when a later check is answered', async () => {
    const {answerChecks} = await loseSale();
    await answerChecks(FORBIDDEN);

    await answerChecks({body: createSaleFixture()});

    expect(screen.getByText('Sale complete')).toBeVisible();
  });

  it('is kept when the clerk leaves and returns', async () => {
    const {answerChecks} = await loseSale();
    await answerChecks(FORBIDDEN);

    await pressControl('Leave box office');
    await pressControl(/^Box office/);

    expect(screen.getByText('Can’t check this sale')).toBeVisible();
  });

  it('makes way for a new sale when the clerk stops checking', async () => {
    const {answerChecks} = await loseSale();
    await answerChecks(FORBIDDEN);

    await pressControl('Stop checking');

    expect(screen.getByText('0 tickets')).toBeVisible();
  });
});

describe('after a restart', () => {
  it('shows the outcome of an unanswered sale', async () => {
    const {phone, answerChecks} = await loseSale();
    await phone.launch();
    await openBoxOffice();

    await answerChecks({body: createSaleFixture()});

    expect(screen.getByText('Sale complete')).toBeVisible();
  });

  it('repeats a sale that never arrived under a new id', async () => {
    const {phone, id, answerChecks} = await loseSale();
    await phone.launch();
    await openBoxOffice();
    await answerChecks(NOT_RECEIVED);

    await pressControl('Try again');
    await confirmCash();

    const [first, second] = phone.api.getRequests('POST /orders');
    expect(second.body).toEqual({
      ...first.body,
      id: expect.not.stringContaining(id),
    });
  });

  it('does not show a receipt that the clerk dismissed', async () => {
    const phone = await launchIntoCheckout();
    await confirmCash();
    await pressControl('New sale');

    await phone.launch();
    await openBoxOffice();

    expect(screen.getByText('Choose a game')).toBeVisible();
  });
});

describe('a card sale without a response', () => {
  it('tells the clerk not to run the card again', async () => {
    await loseSale(chargeCard);

    expect(screen.getByText(/Don’t run the card again/)).toBeVisible();
  });

  it('shows a decline that comes later', async () => {
    const {answerChecks} = await loseSale(chargeCard);

    await answerChecks(
      createErrorResponse(402, 'card_declined', {
        declineMessage: 'Your card was declined.',
      }),
    );

    expect(screen.getByText('Your card was declined.')).toBeVisible();
  });

  it('is saved without the card number', async () => {
    const {phone, id} = await loseSale(chargeCard);
    const storage = phone.services.keyValueStorage;

    const storedText = JSON.stringify(
      await storage.getMany(await storage.getAllKeys()),
    );

    expect(storedText).toContain(id);
    expect(storedText).not.toContain('4242');
  });
});
