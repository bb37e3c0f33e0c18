import {fireEvent, screen} from '@testing-library/react-native';
import {
  createErrorResponse,
  type FakeResponse,
} from '../../../dev/testing/FakeApi';
import {
  createInstallmentFixture,
  createPlanFixture,
} from '../../../dev/testing/planFixtures';
import {
  advanceTime,
  pressControl,
  TestPhone,
} from '../../../dev/testing/TestPhone';

const PAY_ROUTE = 'POST /plans/plan-1/installments';
const CHECK_INTERVAL_MS = 2000;
const RESULT = {
  installment: createInstallmentFixture(),
  plan: createPlanFixture({paidCents: 20_000}),
};
const SUCCEEDED = {body: RESULT};
const PENDING = {status: 202, body: RESULT};
const DECLINED = createErrorResponse(402, 'card_declined', {
  declineMessage: 'Your card has insufficient funds.',
});

function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Opens the sheet with a valid card typed in. A payment gets payResponse. */
async function openSheet(
  payResponse: FakeResponse,
  plan = createPlanFixture(),
) {
  const phone = new TestPhone();
  await phone.storeSession();
  phone.api.on('GET /me/plans', {body: {plans: [plan]}});
  phone.api.on(PAY_ROUTE, ({body}) => {
    phone.api.on(`POST /installments/${body.id}/resolve`, PENDING);
    return payResponse;
  });
  await phone.launch();
  await pressControl('Payments', 'tab');
  await pressControl('Pay installment');
  typeText('Card number', '4242424242424242');
  typeText('Expires', '0829');
  typeText('Security code', '737');
  await advanceTime();
  return phone;
}

async function submitPayment() {
  await pressControl(/^Pay( \$.*)?$/);
  await advanceTime();
}

async function enterCustomAmount(text: string) {
  await pressControl(/Custom/, 'radio');
  typeText('Amount', text);
}

function listPayments(phone: TestPhone) {
  return phone.api.getRequests(PAY_ROUTE).map(request => request.body);
}

/** Answers the app's questions about the last payment that it sent. */
function serveOutcome(phone: TestPhone, response: FakeResponse) {
  const {data} = phone.services.network.requests.findLast(({url}) =>
    url.endsWith('/installments'),
  );
  phone.api.on(`POST /installments/${JSON.parse(data).id}/resolve`, response);
}

function queryReceipt() {
  return screen.queryByRole('heading', {name: 'Payment received'});
}

describe('the amount', () => {
  it('is the next due amount by default', async () => {
    const phone = await openSheet(SUCCEEDED);

    await submitPayment();

    expect(listPayments(phone)).toEqual([
      {
        id: expect.stringMatching(/^[\w-]{16,64}$/),
        amountCents: 10_000,
        card: {
          number: '4242424242424242',
          expiryMonth: 8,
          expiryYear: 2029,
          securityCode: '737',
        },
      },
    ]);
  });

  it('can be typed', async () => {
    const phone = await openSheet(SUCCEEDED);
    await enterCustomAmount('19.99');

    await submitPayment();

    expect(listPayments(phone)).toMatchObject([{amountCents: 1999}]);
  });

  it('can be a full balance of $0.50', async () => {
    const plan = createPlanFixture({paidCents: 29_950, nextDueCents: 50});
    const phone = await openSheet(SUCCEEDED, plan);
    await enterCustomAmount('');
    await pressControl('Full balance');

    await submitPayment();

    expect(listPayments(phone)).toMatchObject([{amountCents: 50}]);
  });

  it.each([
    ['250', 'That’s more than your balance of $200.00.'],
    ['0.99', 'The smallest payment is $1.00.'],
    ['12.345', 'Use at most two digits for cents, like 12.35.'],
    ['-5', 'The amount can’t be negative.'],
  ])('%s is blocked with "%s"', async (text, message) => {
    const phone = await openSheet(SUCCEEDED);
    await enterCustomAmount(text);

    await submitPayment();

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(listPayments(phone)).toEqual([]);
  });
});

describe('a successful payment', () => {
  it('is sent once for a double tap', async () => {
    const phone = await openSheet(SUCCEEDED);
    const button = screen.getByRole('button', {name: 'Pay $100.00'});

    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByText('Visa •••• 4242');
    expect(listPayments(phone)).toHaveLength(1);
  });

  it('shows the new balance even if the next sync fails', async () => {
    const phone = await openSheet(SUCCEEDED);
    phone.api.on('GET /me/plans', createErrorResponse(500, 'internal_error'));
    await submitPayment();

    await pressControl('Done');

    expect(screen.getByLabelText('Football season')).toHaveTextContent(
      /Balance\$100\.00/,
    );
  });

  it('is not shown again after Done and a relaunch', async () => {
    const phone = await openSheet(SUCCEEDED);
    await submitPayment();
    serveOutcome(phone, SUCCEEDED);
    await pressControl('Done');

    await phone.launch();
    await pressControl('Payments', 'tab');
    await advanceTime(CHECK_INTERVAL_MS);

    expect(queryReceipt()).toBeNull();
  });
});

describe('a failed payment', () => {
  it.each([
    [DECLINED, 'Your card has insufficient funds.'],
    [createErrorResponse(422, 'invalid_amount'), /Your balance changed/],
    [createErrorResponse(503, 'card_payments_unavailable'), /aren’t available/],
  ])('explains response %#', async (response, message) => {
    await openSheet(response);

    await submitPayment();

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('is retried under a new id', async () => {
    const phone = await openSheet(DECLINED);
    await submitPayment();

    await submitPayment();

    expect(new Set(listPayments(phone).map(({id}) => id)).size).toBe(2);
  });

  it('is never sent if its id cannot be saved', async () => {
    const phone = await openSheet(SUCCEEDED);
    phone.services.keyValueStorage.setFailingWrites(true);

    await submitPayment();

    expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
    expect(listPayments(phone)).toEqual([]);
  });
});

describe('an unknown outcome', () => {
  it.each([
    ['a pending charge', PENDING],
    ['a server error', createErrorResponse(500, 'internal_error')],
    ['a Wi-Fi login page', {status: 200, body: '<html>'}],
    ['an invalid body', {body: {plan: null}}],
  ])('is being checked after %s', async (_, response) => {
    await openSheet(response);

    await submitPayment();
    await advanceTime(3 * CHECK_INTERVAL_MS);

    expect(screen.getByText('Checking your payment')).toBeOnTheScreen();
  });

  it('ends in the receipt after a lost response, with one request', async () => {
    const phone = await openSheet(SUCCEEDED);
    phone.services.network.setDroppingResponses(true);
    await submitPayment();
    phone.services.network.setDroppingResponses(false);
    serveOutcome(phone, SUCCEEDED);

    await advanceTime(2 * CHECK_INTERVAL_MS);

    expect(queryReceipt()).toBeOnTheScreen();
    expect(listPayments(phone)).toHaveLength(1);
  });

  it('returns to the filled form if the request never arrived', async () => {
    const phone = await openSheet(createErrorResponse(500, 'internal_error'));
    await submitPayment();
    serveOutcome(phone, createErrorResponse(404, 'payment_not_received'));

    await advanceTime(2 * CHECK_INTERVAL_MS);

    expect(screen.getByText(/nothing was charged/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('4242 4242 4242 4242')).toBeOnTheScreen();
  });

  it('blocks another payment after a relaunch', async () => {
    const phone = await openSheet(PENDING);
    await submitPayment();
    serveOutcome(phone, PENDING);

    await phone.launch();
    await pressControl('Payments', 'tab');

    expect(screen.getByText('Checking your payment')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'Pay installment'}),
    ).toBeDisabled();
  });

  it('is reported by a toast on another tab, which opens the receipt', async () => {
    const phone = await openSheet(PENDING);
    await submitPayment();
    serveOutcome(phone, SUCCEEDED);
    await phone.launch();

    await pressControl(/Your payment went through/);

    expect(queryReceipt()).toBeOnTheScreen();
  });

  it('keeps the card out of storage', async () => {
    const phone = await openSheet(PENDING);

    await submitPayment();

    const {keyValueStorage} = phone.services;
    const storedText = JSON.stringify(await keyValueStorage.getAllEntries());
    expect(storedText).toContain(listPayments(phone)[0].id);
    expect(storedText).not.toMatch(/42424242|securityCode/);
  });
});

it('disables paying when the connection drops', async () => {
  const phone = await openSheet(SUCCEEDED);

  await phone.setConnected(false);

  expect(screen.getByRole('button', {name: 'Pay $100.00'})).toBeDisabled();
});

it('keeps the typed card when the user decides not to leave', async () => {
  await openSheet(SUCCEEDED);

  await pressControl('Close');
  await pressControl('Keep editing');

  expect(screen.getByDisplayValue('4242 4242 4242 4242')).toBeOnTheScreen();
});

it('closes when the user confirms leaving', async () => {
  await openSheet(SUCCEEDED);

  await pressControl('Close');
  await pressControl('Leave');

  expect(screen.queryByText('Leave without paying?')).toBeNull();
});

it("offers the fan's saved cards", async () => {
  await openSheet(SUCCEEDED);

  expect(screen.getByLabelText('Card number')).toHaveProp(
    'autoComplete',
    'cc-number',
  );
});

describe('a payment whose check is refused', () => {
  async function refuseCheck() {
    const phone = await openSheet(PENDING);
    await submitPayment();
    serveOutcome(phone, createErrorResponse(404, 'not_found'));
    await advanceTime(2 * CHECK_INTERVAL_MS);
  }

  it('says that the card may have been charged', async () => {
    await refuseCheck();

    expect(screen.getByText(/may have been charged/)).toBeVisible();
  });

  it('allows another payment after the fan stops checking', async () => {
    await refuseCheck();
    await pressControl('Check back later');

    await pressControl('Stop checking');

    expect(screen.getByRole('button', {name: 'Pay installment'})).toBeEnabled();
  });
});
