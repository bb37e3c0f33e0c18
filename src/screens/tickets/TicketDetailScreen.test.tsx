import {act, screen} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import QRCode from 'react-native-qrcode-svg';
import {getInstantFromNow, NOW} from '../../../dev/testing/clock';
import {createErrorResponse} from '../../../dev/testing/FakeApi';
import {
  createEventFixture,
  createTicketFixture,
} from '../../../dev/testing/fixtures';
import {
  advanceTime,
  launchSignedIn,
  pressControl,
  reportLayout,
} from '../../../dev/testing/TestPhone';
import {DAY_MS, SECOND_MS} from '../../domain/dates';

const event = createEventFixture();
const ticket = createTicketFixture({seat: 'Seat 1', gate: 'North'});
const secondTicket = createTicketFixture({id: 'ticket-2', seat: 'Seat 2'});
const usedFields = {
  status: 'used',
  usedAt: '2027-10-15T20:42:00.000Z',
  usedGate: 'North',
};

const seasonEvents = [1, 2, 3, 4, 5, 6].map(game =>
  createEventFixture({
    id: `game-${game}`,
    opponent: `Team ${game}`,
    startsAt: getInstantFromNow(game * 7 * DAY_MS),
  }),
);
const seasonPasses = seasonEvents.map(({id}, index) =>
  createTicketFixture({
    id: `pass-${index + 1}`,
    eventId: id,
    kind: 'season',
    seasonTicketId: 'season-1',
    seat: `Season seat ${index + 1}`,
  }),
);

async function openPass(name: string | RegExp) {
  await pressControl(name);
  reportLayout('pass-carousel');
  await advanceTime();
}

async function launchOnTicket(tickets = [ticket], events = [event]) {
  const phone = await launchSignedIn({events, tickets});
  await openPass(/Seat 1\b/);
  return phone;
}

function getVisiblePayload() {
  const image = screen.queryByRole('img', {name: 'Ticket QR code'});
  return image?.findByType(QRCode).props.value;
}

async function swipeCarousel(translationX: number) {
  act(() =>
    fireGestureHandler(getByGestureTestId('pass-swipe'), [
      {translationX: 0, velocityX: 0},
      {translationX, velocityX: 0},
    ]),
  );
  await advanceTime(SECOND_MS);
}

describe('pass', () => {
  it('shows the QR code from storage after an offline relaunch', async () => {
    const phone = await launchSignedIn({events: [event], tickets: [ticket]});
    await phone.setConnected(false);
    await phone.launch();

    await openPass('1 ticket');

    expect(getVisiblePayload()).toBe(ticket.qrPayload);
  });

  it('shows the gate, the seat and the ticket number', async () => {
    await launchOnTicket();

    expect(screen.getByText('North')).toBeOnTheScreen();
    expect(screen.getByText('Seat 1')).toBeOnTheScreen();
    expect(screen.getByText('48213 07756')).toBeOnTheScreen();
  });

  it('shows the last synced time while offline', async () => {
    const phone = await launchOnTicket();

    await phone.setConnected(false);

    expect(
      screen.getByText(/^Offline · last synced .*4:00 PM/),
    ).toBeOnTheScreen();
  });

  it('keeps the QR code of a postponed game', async () => {
    await launchOnTicket([ticket], [{...event, status: 'postponed'}]);

    expect(screen.getByText('This game is postponed')).toBeOnTheScreen();
    expect(getVisiblePayload()).toBe(ticket.qrPayload);
  });

  it('keeps the QR code when a payment is due', async () => {
    const tickets = [{...ticket, paymentDue: true}];
    await launchSignedIn({events: [event], tickets});

    await openPass('1 ticket');

    expect(screen.getByText('Payment due')).toBeOnTheScreen();
    expect(getVisiblePayload()).toBe(ticket.qrPayload);
  });

  it('turns to Used within 15 seconds of a scan', async () => {
    const phone = await launchOnTicket();
    phone.serve({events: [event], tickets: [{...ticket, ...usedFields}]});

    await advanceTime(16 * SECOND_MS);

    expect(
      screen.getByText('Scanned at 3:42 PM · North gate'),
    ).toBeOnTheScreen();
  });

  it('says so when a sync removes the open ticket', async () => {
    const phone = await launchOnTicket();
    phone.serve();

    await advanceTime(16 * SECOND_MS);

    expect(
      screen.getByText('These tickets aren’t on this phone.'),
    ).toBeOnTheScreen();
  });
});

describe('overlay', () => {
  async function launchOnChangedTicket(changes) {
    await launchSignedIn({events: [event], tickets: [{...ticket, ...changes}]});
    await openPass(/Seat 1/);
  }

  it.each([
    [usedFields, 'Scanned at 3:42 PM · North gate'],
    [{status: 'voided', voidReason: 'Chargeback'}, 'Chargeback'],
    [{status: 'voided'}, 'The school voided this ticket.'],
    [{status: 'refunded'}, 'This ticket was refunded and no longer works.'],
  ])('replaces the QR code of %j with the reason', async (changes, reason) => {
    await launchOnChangedTicket(changes);

    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(getVisiblePayload()).toBeUndefined();
  });

  it('reveals the QR code of a used ticket on request', async () => {
    await launchOnChangedTicket(usedFields);

    await pressControl('Show code anyway');

    expect(getVisiblePayload()).toBe(ticket.qrPayload);
  });

  it('does not offer the QR code of a voided ticket', async () => {
    await launchOnChangedTicket({status: 'voided'});

    expect(screen.queryByRole('button', {name: 'Show code anyway'})).toBeNull();
  });

  it.each([
    [{}, 'Not transferred'],
    [{transferredAt: '2027-10-12T15:00:00Z'}, 'Transferred to you on Oct 12'],
    [
      {
        status: 'voided',
        voidReason: 'transferred',
        transferredAt: '2027-10-12T15:00:00Z',
      },
      'Transferred on Oct 12',
    ],
  ])('shows the transfer status of %j', async (changes, expectedText) => {
    await launchOnChangedTicket(changes);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('carousel', () => {
  it('opens a season ticket on the tapped game', async () => {
    await launchSignedIn({events: seasonEvents, tickets: seasonPasses});

    await openPass(/Season seat 3/);

    expect(screen.getByText('Game 3 of 6')).toBeOnTheScreen();
    expect(getVisiblePayload()).toBe(seasonPasses[2].qrPayload);
  });

  it('moves to the next ticket on a swipe', async () => {
    await launchOnTicket([ticket, secondTicket]);

    await swipeCarousel(-200);

    expect(getVisiblePayload()).toBe(secondTicket.qrPayload);
  });

  it('stays on its ticket after a short drag', async () => {
    await launchOnTicket([ticket, secondTicket]);

    await swipeCarousel(-30);

    expect(getVisiblePayload()).toBe(ticket.qrPayload);
  });

  it('moves to the next ticket with a button', async () => {
    await launchOnTicket([ticket, secondTicket]);

    await pressControl('Next ticket');

    expect(getVisiblePayload()).toBe(secondTicket.qrPayload);
  });

  it('switches from a season pass to all tickets for its game', async () => {
    const tickets = [...seasonPasses, {...ticket, eventId: 'game-1'}];
    await launchSignedIn({events: seasonEvents, tickets});
    await openPass(/Season seat 1/);

    await openPass(/Show all/);

    expect(screen.getByText('Ticket 1 of 2')).toBeOnTheScreen();
  });

  it('keeps its order when a sync marks the first ticket used', async () => {
    const phone = await launchOnTicket([ticket, secondTicket]);
    await pressControl('Next ticket');
    phone.serve({
      events: [event],
      tickets: [{...ticket, ...usedFields}, secondTicket],
    });

    await advanceTime(16 * SECOND_MS);

    expect(screen.getByText('Ticket 2 of 2')).toBeOnTheScreen();
  });

  it('draws three QR codes for a game with 500 tickets', async () => {
    const tickets = Array.from({length: 500}, (_, index) =>
      createTicketFixture({id: `ticket-${index}`, seat: `Seat ${index}`}),
    );

    await launchOnTicket(tickets);

    expect(screen.UNSAFE_getAllByType(QRCode)).toHaveLength(3);
  });
});

describe('a reminder tapped after the stored tickets expired', () => {
  async function launchFromReminder(configurePhone) {
    const phone = await launchSignedIn({
      events: [event],
      tickets: [ticket, secondTicket],
    });
    phone.quit();
    jest.setSystemTime(NOW + 31 * DAY_MS);
    phone.services.reminders.setLaunchTarget({type: 'game', eventId: event.id});
    configurePhone(phone);
    await phone.launch();
    return phone;
  }

  it('shows a loading state during the sync', async () => {
    await launchFromReminder(phone => phone.services.network.setHanging(true));

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('asks for a connection while offline', async () => {
    await launchFromReminder(phone =>
      phone.services.network.setConnected(false),
    );

    expect(
      screen.getByText('Connect to reload your tickets'),
    ).toBeOnTheScreen();
  });

  it('stays on the first ticket when a later sync marks it used', async () => {
    const phone = await launchFromReminder(({services}) =>
      services.network.setConnected(false),
    );
    await phone.setConnected(true);
    await advanceTime(SECOND_MS);
    reportLayout('pass-carousel');
    phone.serve({
      events: [event],
      tickets: [{...ticket, ...usedFields}, secondTicket],
    });

    await advanceTime(16 * SECOND_MS);

    expect(screen.getByText('Seat 1')).toBeOnTheScreen();
  });
});

describe('brightness', () => {
  it('is at its maximum while a ticket is open', async () => {
    const phone = await launchOnTicket();

    expect(phone.services.brightness.state.isMaximized).toBe(true);
  });

  it('is restored when the fan closes the ticket', async () => {
    const phone = await launchOnTicket();

    await pressControl('Close');

    expect(phone.services.brightness.state.isMaximized).toBe(false);
  });

  it('is restored when the fan leaves the app', async () => {
    const phone = await launchOnTicket();

    await phone.setAppState('background');

    expect(phone.services.brightness.state.isMaximized).toBe(false);
  });

  it('does not hide the QR code when it cannot be set', async () => {
    const phone = await launchSignedIn({events: [event], tickets: [ticket]});
    phone.services.brightness.setFailing(true);

    await openPass('1 ticket');

    expect(getVisiblePayload()).toBe(ticket.qrPayload);
  });
});

describe('Add to Wallet', () => {
  const PASS_ROUTE = 'POST /tickets/ticket-1/wallet-pass';
  const ADDED_ROUTE = 'PUT /tickets/ticket-1/wallet-added';
  const walletPass = {url: 'https://api.example.com/wallet-passes/1'};

  async function launchWithPassRoutes() {
    const phone = await launchOnTicket();
    phone.api.on(PASS_ROUTE, {body: walletPass});
    phone.api.on(ADDED_ROUTE, {});
    return phone;
  }

  it('hands the pass from the server to the wallet', async () => {
    const phone = await launchWithPassRoutes();

    await pressControl('Add to Wallet');

    expect(phone.services.wallet.state.addedPasses).toEqual([walletPass]);
  });

  it('tells the server once the wallet confirms', async () => {
    const phone = await launchWithPassRoutes();

    await pressControl('Add to Wallet');

    expect(phone.api.getRequests(ADDED_ROUTE)).toHaveLength(1);
  });

  it('records nothing when the fan cancels', async () => {
    const phone = await launchWithPassRoutes();
    phone.services.wallet.setOutcome('cancelled');

    await pressControl('Add to Wallet');

    expect(phone.api.getRequests(ADDED_ROUTE)).toHaveLength(0);
  });

  it('asks for the pass of the season game in view', async () => {
    const phone = await launchSignedIn({
      events: seasonEvents,
      tickets: seasonPasses,
    });
    await openPass(/Season seat 4/);
    await pressControl('Next game');

    await pressControl('Add to Wallet');

    expect(
      phone.api.getRequests('POST /tickets/pass-5/wallet-pass'),
    ).toHaveLength(1);
  });

  it.each([
    [
      'Wallet isn’t available on this phone.',
      phone => phone.services.wallet.setAvailable(false),
    ],
    [
      'Connect to add this ticket to Wallet.',
      phone => phone.setConnected(false),
    ],
    [
      'Your school doesn’t offer Wallet passes yet.',
      phone =>
        phone.api.on(
          PASS_ROUTE,
          createErrorResponse(503, 'wallet_unavailable'),
        ),
    ],
    [
      'Couldn’t add this ticket to Wallet.',
      phone => phone.services.wallet.setOutcome('failed'),
    ],
  ])('shows the toast "%s" and keeps the QR code', async (toast, arrange) => {
    await arrange(await launchWithPassRoutes());

    await pressControl('Add to Wallet');

    expect(await screen.findByText(toast)).toBeOnTheScreen();
    expect(getVisiblePayload()).toBe(ticket.qrPayload);
  });
});
