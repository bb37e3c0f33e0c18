import {getInstantFromNow, NOW} from '../../dev/testing/clock';
import {
  createEventFixture,
  createSchoolFixture,
  createTicketFixture,
} from '../../dev/testing/fixtures';
import {HOUR_MS} from './dates';
import {
  groupTicketsByEvent,
  selectPastGroups,
  selectUpcomingGroups,
} from './ticketGroups';
import {sortGameTickets} from './tickets';

function createGroups(eventRows) {
  const events = eventRows.map(([id, status, startHours]) =>
    createEventFixture({
      id,
      status,
      startsAt: getInstantFromNow(startHours * HOUR_MS),
    }),
  );
  const tickets = events.map(({id}) => createTicketFixture({id, eventId: id}));
  return groupTicketsByEvent({
    tickets,
    events,
    schools: [createSchoolFixture()],
  });
}

function getEventIds(groups) {
  return groups.map(group => group.event.id);
}

it('keeps a game that started 30 minutes ago on top', () => {
  const groups = createGroups([
    ['tomorrow', 'scheduled', 24],
    ['started', 'scheduled', -0.5],
    ['postponed', 'postponed', -48],
  ]);

  const upcomingGroups = selectUpcomingGroups(groups, 'school-1', NOW);

  expect(getEventIds(upcomingGroups)).toEqual([
    'started',
    'tomorrow',
    'postponed',
  ]);
});

it('puts the next game above one that ended earlier today', () => {
  const groups = createGroups([
    ['noon', 'final', -4],
    ['evening', 'scheduled', 3],
  ]);

  const upcomingGroups = selectUpcomingGroups(groups, 'school-1', NOW);

  expect(getEventIds(upcomingGroups)).toEqual(['evening', 'noon']);
});

it('lists past games most recent first', () => {
  const groups = createGroups([
    ['older', 'final', -200],
    ['newer', 'final', -20],
    ['next', 'scheduled', 20],
  ]);

  expect(getEventIds(selectPastGroups(groups, NOW))).toEqual([
    'newer',
    'older',
  ]);
});

it('sorts unused tickets first, with tailgate passes last among them', () => {
  const tickets = [
    createTicketFixture({id: 'used', status: 'used'}),
    createTicketFixture({id: 'tailgate', kind: 'tailgate'}),
    createTicketFixture({id: 'single'}),
  ];

  const ticketIds = sortGameTickets(tickets).map(ticket => ticket.id);

  expect(ticketIds).toEqual(['single', 'tailgate', 'used']);
});

it('sorts seats by their numbers', () => {
  const tickets = ['Seat 10', 'Seat 9'].map(seat =>
    createTicketFixture({seat}),
  );

  const seats = sortGameTickets(tickets).map(ticket => ticket.seat);

  expect(seats).toEqual(['Seat 9', 'Seat 10']);
});
