import {fireEvent, screen} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';
import {getInstantFromNow} from '../../../dev/testing/clock';
import {
  createEventFixture,
  createSchoolFixture,
  createTicketFixture,
} from '../../../dev/testing/fixtures';
import {
  advanceTime,
  launchSignedIn,
  pressControl,
  TestPhone,
} from '../../../dev/testing/TestPhone';
import {DAY_MS, MINUTE_MS} from '../../domain/dates';

const event = createEventFixture();
const ticket = createTicketFixture();

describe('ticket list', () => {
  it('shows season, single and tailgate tickets under their game', async () => {
    await launchSignedIn({
      events: [event],
      tickets: [
        createTicketFixture({id: 'a', kind: 'tailgate', lot: 'Lot C'}),
        createTicketFixture({id: 'b', kind: 'single'}),
        createTicketFixture({id: 'c', kind: 'season', seat: 'Seat 12'}),
      ],
    });

    const rows = screen.getAllByRole('button', {
      name: /Season|Single|Tailgate/,
    });

    expect(rows).toHaveLength(3);
    expect(rows[0]).toHaveTextContent('SeasonSeat 12');
    expect(rows[1]).toHaveTextContent('SingleGeneral admissionAdult');
    expect(rows[2]).toHaveTextContent('TailgateLot C');
  });

  it('shows the empty state to a fan without tickets', async () => {
    await launchSignedIn();

    expect(
      screen.getByText('No tickets yet for this school.'),
    ).toBeOnTheScreen();
  });

  it('shows a skeleton until the first sync answers', async () => {
    const phone = new TestPhone();
    await phone.storeSession();
    phone.services.network.setHanging(true);

    await phone.launch();

    expect(
      screen.getByRole('progressbar', {name: 'Loading'}),
    ).toBeOnTheScreen();
  });

  it.each([
    ['postponed', 'Your tickets will work on the new date.'],
    ['cancelled', 'Ask the ticket office about a refund.'],
  ])('shows a notice for a %s game', async (status, notice) => {
    await launchSignedIn({events: [{...event, status}], tickets: [ticket]});

    expect(screen.getByText(notice)).toBeOnTheScreen();
  });

  it('warns about a ticket whose plan is past due', async () => {
    await launchSignedIn({
      events: [event],
      tickets: [{...ticket, paymentDue: true}],
    });

    expect(screen.getByText('Payment due')).toBeOnTheScreen();
  });

  it('lists the tickets of a finished game under Past games', async () => {
    await launchSignedIn({
      events: [{...event, startsAt: getInstantFromNow(-2 * DAY_MS)}],
      tickets: [{...ticket, seat: 'Seat 7'}],
    });
    expect(screen.queryByText('Seat 7')).toBeNull();

    await pressControl(/Past games/);

    expect(screen.getByText('Seat 7')).toBeOnTheScreen();
  });

  it('opens the tickets at another school while offline', async () => {
    const phone = await launchSignedIn({
      otherSchools: [createSchoolFixture({id: 'birch', name: 'Birch Creek'})],
      events: [{...event, schoolId: 'birch'}],
      tickets: [{...ticket, seat: 'Seat 7'}],
    });
    await phone.setConnected(false);

    await pressControl(/Birch Creek/);

    expect(screen.getByText('Seat 7')).toBeOnTheScreen();
  });

  it('does not count a refunded ticket at another school', async () => {
    await launchSignedIn({
      otherSchools: [createSchoolFixture({id: 'birch', name: 'Birch Creek'})],
      events: [{...event, schoolId: 'birch'}],
      tickets: [ticket, createTicketFixture({id: 'other', status: 'refunded'})],
    });

    expect(screen.getByText('1 upcoming ticket')).toBeOnTheScreen();
  });

  it('syncs on pull to refresh', async () => {
    const phone = await launchSignedIn();
    phone.serve({events: [event], tickets: [ticket]});

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await advanceTime();

    expect(await screen.findByText('General admission')).toBeOnTheScreen();
  });

  it('draws only the first rows of 500 tickets', async () => {
    const tickets = Array.from({length: 500}, (_, index) =>
      createTicketFixture({id: `ticket-${index}`}),
    );

    await launchSignedIn({events: [event], tickets});

    expect(screen.getAllByText('General admission').length).toBeLessThan(30);
  });
});

describe('countdown', () => {
  it('shows days, hours and minutes to the next game', async () => {
    await launchSignedIn({events: [event]});

    expect(screen.getByText('1d 3h 0m')).toBeOnTheScreen();
  });

  it('is spoken in words', async () => {
    await launchSignedIn({events: [event]});

    expect(
      screen.getByLabelText('Starts in 1 day, 3 hours, 0 minutes'),
    ).toBeOnTheScreen();
  });

  it('advances with the clock', async () => {
    await launchSignedIn({events: [event]});

    await advanceTime(MINUTE_MS);

    expect(screen.getByText('1d 2h 59m')).toBeOnTheScreen();
  });

  it('reads the clock on return to the foreground', async () => {
    const phone = await launchSignedIn({events: [event]});
    await phone.setAppState('background');
    jest.setSystemTime(Date.now() + DAY_MS);

    await phone.setAppState('active');

    expect(screen.getByText('0d 3h 0m')).toBeOnTheScreen();
  });

  it('shows Live for a game that started 30 minutes ago', async () => {
    await launchSignedIn({
      events: [{...event, startsAt: getInstantFromNow(-30 * MINUTE_MS)}],
    });

    expect(screen.getByText('Live')).toBeOnTheScreen();
  });

  it('is hidden when no game is coming up', async () => {
    await launchSignedIn({events: [{...event, status: 'cancelled'}]});

    expect(screen.queryByText(/Next game/)).toBeNull();
  });

  it('counts from the wallet when the schedule fails to load', async () => {
    const phone = new TestPhone();
    await phone.storeSession({events: [event], tickets: [ticket]});
    phone.api.on('GET /events', {status: 503, body: 'Service Unavailable'});

    await phone.launch();

    expect(screen.getByText('1d 3h 0m')).toBeOnTheScreen();
  });

  it('shows the start in the timezone of the school', async () => {
    await launchSignedIn({
      events: [{...event, startsAt: '2027-10-17T02:00:00Z'}],
    });

    expect(
      screen.getByText('Sat, Oct 16 · 9:00 PM CDT · Hawk Stadium'),
    ).toBeOnTheScreen();
  });
});
