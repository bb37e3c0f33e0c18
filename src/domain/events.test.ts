import {getInstantFromNow, NOW} from '../../dev/testing/clock';
import {createEventFixture} from '../../dev/testing/fixtures';
import {HOUR_MS} from './dates';
import {findNextEvent, isEventLive, isEventPast} from './events';

function createEvent(status, startHours) {
  return createEventFixture({
    status,
    startsAt: getInstantFromNow(startHours * HOUR_MS),
  });
}

it.each([
  ['scheduled', 0.1, false],
  ['scheduled', 0, true],
  ['scheduled', -3.9, true],
  ['scheduled', -4, false],
  ['live', -30, true],
  ['final', -1, false],
  ['postponed', -1, false],
])('a %s event at %d hours has isEventLive %s', (status, hours, expected) => {
  expect(isEventLive(createEvent(status, hours), NOW)).toBe(expected);
});

it.each([
  ['final', -11.9, false],
  ['final', -12, true],
  ['cancelled', -12, true],
  ['live', -30, false],
  ['postponed', -300, false],
])('a %s event at %d hours has isEventPast %s', (status, hours, expected) => {
  expect(isEventPast(createEvent(status, hours), NOW)).toBe(expected);
});

it('skips postponed and cancelled events when finding the next one', () => {
  const events = [
    createEvent('scheduled', 9),
    createEvent('scheduled', 3),
    createEvent('postponed', 1),
    createEvent('cancelled', 2),
  ];

  expect(findNextEvent(events, NOW)).toBe(events[1]);
});

it('prefers a live event to a future one', () => {
  const events = [createEvent('scheduled', 1), createEvent('live', 2)];

  expect(findNextEvent(events, NOW)).toBe(events[1]);
});
