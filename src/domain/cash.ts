import {CENTS_PER_DOLLAR} from './money';

const BILL_DOLLARS = [1, 5, 10, 20, 50, 100];
const QUICK_AMOUNT_COUNT = 3;

/** The smallest amounts above totalCents that bills of one value add up to. */
export function getQuickAmounts(totalCents: number): number[] {
  const amounts = BILL_DOLLARS.map(dollars => {
    const billCents = dollars * CENTS_PER_DOLLAR;
    return Math.ceil(totalCents / billCents) * billCents;
  });
  return [...new Set(amounts)]
    .filter(cents => cents > totalCents)
    .sort((a, b) => a - b)
    .slice(0, QUICK_AMOUNT_COUNT);
}
