import {getInstantFromNow, NOW} from '../../dev/testing/clock';
import {createEventFixture} from '../../dev/testing/fixtures';
import {DAY_MS, HOUR_MS} from './dates';
import {listEventsOnSale} from './eventsOnSale';

it.each([
  {home: false},
  {status: 'cancelled'},
  {status: 'final'},
  {startsAt: getInstantFromNow(-12 * HOUR_MS)},
])('omits an event with %j', overrides => {
  expect(listEventsOnSale([createEventFixture(overrides)], NOW)).toEqual([]);
});

it('keeps a game that started an hour ago', () => {
  const event = createEventFixture({startsAt: getInstantFromNow(-HOUR_MS)});

  expect(listEventsOnSale([event], NOW)).toEqual([event]);
});

it('lists the earliest game first and postponed games last', () => {
  const events = [
    createEventFixture({
      id: 'postponed',
      status: 'postponed',
      startsAt: getInstantFromNow(-DAY_MS),
    }),
    createEventFixture({id: 'later', startsAt: getInstantFromNow(2 * DAY_MS)}),
    createEventFixture({id: 'next', startsAt: getInstantFromNow(DAY_MS)}),
  ];

  expect(listEventsOnSale(events, NOW).map(({id}) => id)).toEqual([
    'next',
    'later',
    'postponed',
  ]);
});
