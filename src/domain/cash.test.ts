import fc from 'fast-check';
import {getQuickAmounts} from './cash';

it.each([
  [2500, [3000, 4000, 5000]],
  [1000, [2000, 5000, 10_000]],
  [750, [800, 1000, 2000]],
  [13_500, [14_000, 15_000, 20_000]],
  [10_000, []],
])('offers for %i cents the amounts %j', (totalCents, expectedAmounts) => {
  expect(getQuickAmounts(totalCents)).toEqual(expectedAmounts);
});

it('offers only distinct whole-dollar amounts that need change', () => {
  fc.assert(
    fc.property(fc.integer({min: 1, max: 5_000_000}), totalCents => {
      const amounts = getQuickAmounts(totalCents);

      expect(
        [...new Set(amounts)].filter(
          cents => cents > totalCents && cents % 100 === 0,
        ),
      ).toEqual(amounts);
    }),
    {seed: 6},
  );
});
