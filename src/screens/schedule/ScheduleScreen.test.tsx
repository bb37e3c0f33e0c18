import {screen} from '@testing-library/react-native';
import {getInstantFromNow} from '../../../dev/testing/clock';
import {
  createEventFixture,
  createTicketFixture,
} from '../../../dev/testing/fixtures';
import {
  launchSignedIn,
  pressControl,
  TestPhone,
} from '../../../dev/testing/TestPhone';
import {DAY_MS} from '../../domain/dates';

const event = createEventFixture();
const longSeason = Array.from({length: 600}, (_, index) =>
  createEventFixture({
    id: `event-${index}`,
    opponent: `Team ${index}`,
    startsAt: getInstantFromNow((index - 299.5) * DAY_MS),
  }),
);

async function launchOnSchedule(serverData) {
  const phone = await launchSignedIn(serverData);
  await pressControl('Schedule', 'tab');
  return phone;
}

it('shows the opponent, the time and the venue of an away game', async () => {
  await launchOnSchedule({
    events: [{...event, home: false, opponent: 'Alder', venue: 'Mesa Field'}],
  });

  expect(screen.getByText('at Alder')).toBeOnTheScreen();
  expect(screen.getByText('Football · 7:00 PM')).toBeOnTheScreen();
  expect(screen.getByText('Away · Mesa Field')).toBeOnTheScreen();
});

it.each([
  [{status: 'final', scoreUs: 31, scoreThem: 17}, 'W 31–17'],
  [{status: 'final', scoreUs: 0, scoreThem: 3}, 'L 0–3'],
  [{status: 'final', scoreUs: 1, scoreThem: 1}, 'T 1–1'],
  [{status: 'final'}, 'Final'],
  [{status: 'live'}, 'Live'],
  [{status: 'postponed'}, 'Postponed'],
  [{status: 'cancelled'}, 'Cancelled'],
])('labels a game with %j as %s', async (changes, expectedLabel) => {
  await launchOnSchedule({events: [{...event, ...changes}]});

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

it('files a late game under the month of the school', async () => {
  await launchOnSchedule({
    events: [{...event, startsAt: '2027-11-01T02:00:00Z'}],
  });

  expect(screen.getByRole('heading', {name: 'October'})).toBeOnTheScreen();
});

it('filters by sport', async () => {
  await launchOnSchedule({
    events: [event, {...event, id: 'b', sport: 'Soccer', opponent: 'Marlow'}],
  });

  await pressControl('Soccer', 'radio');

  expect(screen.getByText('vs Marlow')).toBeOnTheScreen();
  expect(screen.queryByText('vs Lakeview Tech')).toBeNull();
});

it('opens the tickets of a home game', async () => {
  await launchOnSchedule({events: [event], tickets: [createTicketFixture()]});

  await pressControl(/vs Lakeview Tech/);

  expect(screen.getByText('Tickets for this game')).toBeOnTheScreen();
});

it('opens two games before the next one', async () => {
  await launchOnSchedule({events: longSeason});

  expect(screen.getAllByText(/^vs Team/)[0]).toHaveTextContent('vs Team 298');
});

it('shows earlier games on request', async () => {
  await launchOnSchedule({events: longSeason});

  await pressControl('Show earlier games');

  expect(screen.getAllByText(/^vs Team/)[0]).toHaveTextContent('vs Team 278');
});

it('draws only the first rows of 600 events', async () => {
  await launchOnSchedule({events: longSeason});

  expect(screen.getAllByText(/^vs Team/).length).toBeLessThan(30);
});

it('shows the stored schedule after an offline relaunch', async () => {
  const phone = await launchSignedIn({events: [event]});
  await phone.setConnected(false);
  await phone.launch();

  await pressControl('Schedule', 'tab');

  expect(screen.getByText('vs Lakeview Tech')).toBeOnTheScreen();
});

it('shows the empty state for a school without games', async () => {
  await launchOnSchedule({events: []});

  expect(screen.getByText('No games scheduled yet.')).toBeOnTheScreen();
});

it('offers a retry when the schedule never loaded', async () => {
  const phone = new TestPhone();
  await phone.storeSession();
  phone.services.network.setConnected(false);
  await phone.launch();

  await pressControl('Schedule', 'tab');

  expect(screen.getByText('Couldn’t load the schedule')).toBeOnTheScreen();
});
