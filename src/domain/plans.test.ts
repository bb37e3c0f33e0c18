import {NOW} from '../../dev/testing/clock';
import {createPlanFixture} from '../../dev/testing/planFixtures';
import {formatDueDate, getPlanStatus, getSuggestedCents} from './plans';

describe('getPlanStatus', () => {
  it.each([
    ['2027-11-01T23:00:00-05:00', 'active'],
    ['2027-11-02T00:00:00-05:00', 'past_due'],
  ])('for a plan due November 1 in Chicago, at %s is %s', (now, expected) => {
    expect(getPlanStatus(createPlanFixture(), Date.parse(now))).toBe(expected);
  });
});

describe('getSuggestedCents', () => {
  it.each([
    ['is the next due amount', {}, 10_000],
    ['is at least $1.00', {paidCents: 19_960, nextDueCents: 40}, 100],
    ['is a balance under $1.00', {paidCents: 29_950, nextDueCents: 50}, 50],
    ['leaves out what is pending', {pendingCents: 15_000}, 5000],
  ])('%s', (_, overrides, expected) => {
    expect(getSuggestedCents(createPlanFixture(overrides))).toBe(expected);
  });
});

describe('formatDueDate', () => {
  it.each([
    ['2027-11-01', 'Nov 1'],
    ['2028-01-01', 'Jan 1, 2028'],
  ])('in 2027 formats %s as %s', (dueDate, expected) => {
    expect(formatDueDate(createPlanFixture(), dueDate, NOW)).toBe(expected);
  });
});
