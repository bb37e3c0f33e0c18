import fc from 'fast-check';
import {
  formatCents,
  formatCentsCompact,
  MAX_AMOUNT_CENTS,
  parseAmount,
} from './money';

const PROPERTY_OPTIONS = {seed: 2027, numRuns: 500};
const centsArbitrary = fc.integer({min: 0, max: MAX_AMOUNT_CENTS});

describe('formatCents', () => {
  it.each([
    [0, '$0.00'],
    [5, '$0.05'],
    [1999, '$19.99'],
    [120000, '$1,200.00'],
    [123456789, '$1,234,567.89'],
    [-250, '-$2.50'],
  ])('formats %d as %s', (cents, expected) => {
    expect(formatCents(cents)).toBe(expected);
  });

  it('agrees with the en-US currency format', () => {
    const {format} = new Intl.NumberFormat('en-US', {
      style: 'currency',
      currency: 'USD',
    });
    fc.assert(
      fc.property(centsArbitrary, cents => {
        expect(formatCents(cents)).toBe(format(cents / 100));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('formatCentsCompact', () => {
  it.each([
    [4000, '$40'],
    [4050, '$40.50'],
  ])('formats %d as %s', (cents, expected) => {
    expect(formatCentsCompact(cents)).toBe(expected);
  });
});

describe('parseAmount', () => {
  it.each([
    ['19.99', 1999],
    ['$1,200', 120000],
    ['20.', 2000],
    ['.5', 50],
    [' $ 7.10 ', 710],
    ['007', 700],
    ['12,50', 1250],
    ['1,200.5', 120050],
  ])('parses "%s" as %d cents', (text, cents) => {
    expect(parseAmount(text)).toEqual({cents});
  });

  it.each([
    ['', 'empty'],
    ['$', 'empty'],
    ['12.345', 'tooManyDecimals'],
    ['-5', 'negative'],
    ['-$5', 'negative'],
    ['$-5', 'negative'],
    ['1000000', 'tooLarge'],
    ['9'.repeat(400), 'tooLarge'],
    ['.', 'malformed'],
    ['1e3', 'malformed'],
    ['1.2.3', 'malformed'],
    ['1,2000', 'malformed'],
    ['0,500', 'malformed'],
    ['20 50', 'malformed'],
  ])('rejects "%s" as %s', (text, error) => {
    expect(parseAmount(text)).toEqual({error});
  });

  it.each([
    ['formatCents', formatCents],
    ['formatCentsCompact', formatCentsCompact],
  ])('inverts %s', (_, format) => {
    fc.assert(
      fc.property(centsArbitrary, cents => {
        expect(parseAmount(format(cents))).toEqual({cents});
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns an error or an integer in range for any keypad input', () => {
    const textArbitrary = fc.string({
      unit: fc.constantFrom(...'0123456789.,$- '),
    });
    fc.assert(
      fc.property(textArbitrary, text => {
        const {cents = 0} = parseAmount(text);
        expect(Number.isInteger(cents)).toBe(true);
        expect(cents).toBeGreaterThanOrEqual(0);
        expect(cents).toBeLessThanOrEqual(MAX_AMOUNT_CENTS);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
