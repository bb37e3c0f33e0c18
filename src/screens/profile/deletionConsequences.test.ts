import {NOW} from '../../../dev/testing/clock';
import {
  createEventFixture,
  createSchoolFixture,
  createTicketFixture,
} from '../../../dev/testing/fixtures';
import {createPlanFixture} from '../../../dev/testing/planFixtures';
import {listDeletionConsequences} from './deletionConsequences';

const HISTORY_TITLE = 'Your email and purchase history';

/** One valid ticket for each event. */
function createWallet(...eventOverrides) {
  const events = eventOverrides.map((overrides, index) =>
    createEventFixture({id: `event-${index}`, ...overrides}),
  );
  const tickets = events.map(({id}) =>
    createTicketFixture({id: `ticket-${id}`, eventId: id}),
  );
  return {events, tickets, schools: [createSchoolFixture()]};
}

function listConsequences(overrides) {
  return listDeletionConsequences(
    {wallet: createWallet(), plans: [], unsyncedScanCount: 0, ...overrides},
    NOW,
  );
}

function listTitles(overrides) {
  return listConsequences(overrides).map(({title}) => title);
}

it('names only the history of an empty account', () => {
  expect(listTitles({})).toEqual([HISTORY_TITLE]);
});

it('counts postponed games, but not past or cancelled ones', () => {
  const wallet = createWallet(
    {},
    {status: 'postponed'},
    {status: 'cancelled'},
    {status: 'final', startsAt: '2027-09-01T00:00:00Z'},
  );

  expect(listTitles({wallet})).toContain('2 upcoming tickets');
});

it('names three games and counts the rest', () => {
  const wallet = createWallet(
    ...['A', 'B', 'C', 'D', 'E'].map(opponent => ({opponent})),
  );

  expect(listConsequences({wallet})[0].detail).toBe(
    'vs A, Oct 16\nvs B, Oct 16\nvs C, Oct 16\nand 2 more games',
  );
});

it('sums the balances of open plans', () => {
  const plans = [
    createPlanFixture(),
    createPlanFixture({
      status: 'past_due',
      totalCents: 18_050,
      paidCents: 9000,
    }),
    createPlanFixture({status: 'cancelled'}),
  ];

  expect(listTitles({plans})).toContain(
    'Payment plans with $290.50 left to pay',
  );
});

it('names scans that have not synced', () => {
  expect(listTitles({unsyncedScanCount: 12})).toContain(
    '12 gate scans that haven’t synced',
  );
});

it('does not treat data that has not loaded as empty', () => {
  expect(listTitles({wallet: undefined, plans: undefined})).toEqual([
    'Every ticket bought with this email',
    'Any payment plan',
    HISTORY_TITLE,
  ]);
});
