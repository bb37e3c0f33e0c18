import {getInstantFromNow, NOW} from '../../dev/testing/clock';
import {
  createEventFixture,
  createSchoolFixture,
  createTicketFixture,
} from '../../dev/testing/fixtures';
import {HOUR_MS} from './dates';
import {getGameReminders, selectUpcomingReminders} from './reminders';

function getReminders({
  events = [createEventFixture()],
  tickets = [createTicketFixture()],
  schools = [createSchoolFixture()],
}) {
  return getGameReminders({events, tickets, schools}, NOW, game => ({
    title: game.school.name,
    body: `${game.validTicketCount} tickets`,
  }));
}

describe('getGameReminders', () => {
  it('triggers 2 hours before the game', () => {
    const events = [
      createEventFixture({startsAt: getInstantFromNow(5 * HOUR_MS)}),
    ];

    expect(getReminders({events})).toMatchObject([
      {
        triggerAt: NOW + 3 * HOUR_MS,
        target: {type: 'game', eventId: 'event-1'},
      },
    ]);
  });

  it('gives one reminder for all valid tickets of a game', () => {
    const tickets = [
      createTicketFixture({id: 'a'}),
      createTicketFixture({id: 'b'}),
      createTicketFixture({id: 'c', status: 'voided'}),
    ];

    expect(getReminders({tickets})).toMatchObject([{body: '2 tickets'}]);
  });

  it('includes a game at another school', () => {
    const schools = [
      createSchoolFixture(),
      createSchoolFixture({id: 'school-2', name: 'Birch Creek Academy'}),
    ];
    const events = [createEventFixture({schoolId: 'school-2'})];

    expect(getReminders({events, schools})).toMatchObject([
      {title: 'Birch Creek Academy'},
    ]);
  });

  it.each(['used', 'voided', 'refunded'])('skips a %s ticket', status => {
    expect(getReminders({tickets: [createTicketFixture({status})]})).toEqual(
      [],
    );
  });

  it.each(['postponed', 'cancelled', 'live', 'final'])(
    'skips a %s game',
    status => {
      expect(getReminders({events: [createEventFixture({status})]})).toEqual(
        [],
      );
    },
  );
});

describe('selectUpcomingReminders', () => {
  it('drops a reminder whose time has come', () => {
    const reminders = [{triggerAt: NOW}, {triggerAt: NOW + 1}];

    expect(selectUpcomingReminders(reminders, NOW)).toEqual([
      {triggerAt: NOW + 1},
    ]);
  });

  it('keeps the soonest 60', () => {
    const reminders = Array.from({length: 100}, (_, index) => ({
      triggerAt: NOW + index + 1,
    }));

    expect(selectUpcomingReminders([...reminders].reverse(), NOW)).toEqual(
      reminders.slice(0, 60),
    );
  });
});
