import fc from 'fast-check';
import {moment} from './moment';

function loadMomentWithFullData() {
  let fullMoment;
  jest.isolateModules(() => {
    fullMoment = require('moment-timezone');
  });
  return fullMoment;
}

const fullMoment = loadMomentWithFullData();

it('has the rules of the installed moment-timezone version', () => {
  expect(moment.tz.dataVersion).toBe(fullMoment.tz.dataVersion);
});

it('agrees with the full data in every zone from 2021 to 2099', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...fullMoment.tz.names()),
      fc.integer({min: Date.UTC(2021, 0), max: Date.UTC(2099, 11)}),
      (timezone, time) => {
        const format = 'YYYY-MM-DD HH:mm z';

        expect(moment.tz(time, timezone).format(format)).toBe(
          fullMoment.tz(time, timezone).format(format),
        );
      },
    ),
    {seed: 1, numRuns: 2000},
  );
});
