import {screen} from '@testing-library/react-native';
import {createErrorResponse} from '../../../dev/testing/FakeApi';
import {createSchoolFixture} from '../../../dev/testing/fixtures';
import {
  createInstallmentFixture,
  createPlanFixture,
} from '../../../dev/testing/planFixtures';
import {
  advanceTime,
  pressControl,
  TestPhone,
} from '../../../dev/testing/TestPhone';
import type {Plan} from '../../domain/plans';

async function openPayments(response: object) {
  const phone = new TestPhone();
  await phone.storeSession();
  phone.api.on('GET /me/plans', response);
  await phone.launch();
  await pressControl('Payments', 'tab');
  await advanceTime(1000);
  return phone;
}

function openPlan(overrides?: Partial<Plan>) {
  return openPayments({body: {plans: [createPlanFixture(overrides)]}});
}

function queryPayButton() {
  return screen.queryByRole('button', {name: 'Pay installment'});
}

it("shows a plan's status, amounts and next due date", async () => {
  await openPlan();

  expect(screen.getByLabelText('Football season')).toHaveTextContent(
    /Active.*Balance\$200\.00.*Paid\$100\.00.*Total\$300\.00.*Next due Nov 1\$100\.00/,
  );
});

it('says when there are no plans', async () => {
  await openPayments({body: {plans: []}});

  expect(screen.getByText('No payment plans.')).toBeOnTheScreen();
});

it('loads the plans on Retry after a failure', async () => {
  const phone = await openPayments(createErrorResponse(500, 'internal_error'));
  phone.api.on('GET /me/plans', {body: {plans: [createPlanFixture()]}});

  await pressControl('Retry');

  expect(await screen.findByText('Football season')).toBeOnTheScreen();
});

it("names the school of another school's plan", async () => {
  const school = createSchoolFixture({id: 'school-2', name: 'Birch Creek'});

  await openPlan({school});

  expect(screen.getByText('Birch Creek')).toBeOnTheScreen();
});

it('shows saved plans after an offline launch, with paying disabled', async () => {
  const phone = await openPlan();
  await phone.setConnected(false);

  await phone.launch();
  await pressControl('Payments', 'tab');

  expect(queryPayButton()).toBeDisabled();
  expect(screen.getByText('Connect to the internet to pay.')).toBeOnTheScreen();
});

it('disables paying while the whole balance is pending', async () => {
  await openPlan({pendingCents: 20_000});

  expect(queryPayButton()).toBeDisabled();
});

it.each(['paid_off', 'cancelled'] as const)(
  'offers no payment on a %s plan',
  async status => {
    await openPlan({status, nextDueDate: null, nextDueCents: null});

    expect(screen.getByText('Football season')).toBeOnTheScreen();
    expect(queryPayButton()).toBeNull();
  },
);

it("opens a past payment's receipt from the history", async () => {
  await openPlan({installments: [createInstallmentFixture()]});

  await pressControl(/^Payment history/);
  await pressControl(/\$100\.00 paid/);

  expect(screen.getByText('7QK2-M9XD')).toBeOnTheScreen();
});
