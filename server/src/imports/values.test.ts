import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {countSchema, dollarsSchema, formatDollars} from './values.js';

describe('dollarsSchema', () => {
  it.each([
    ['19.99', 1999],
    ['$1,200', 120_000],
    ['$ 1,200.5', 120_050],
    ['20.', 2000],
    ['.50', 50],
    ['0', 0],
  ])('reads %s as %i cents', (text, cents) => {
    expect(dollarsSchema.parse(text)).toBe(cents);
  });

  it.each([
    '12.345',
    '-5',
    '($5.00)',
    '12,50',
    '0,500',
    '1.200,00',
    '$',
    '.',
    '€5',
  ])('refuses %s', text => {
    expect(dollarsSchema.safeParse(text).success).toBe(false);
  });

  it('reads any amount exactly, plain or formatted as currency', () => {
    const currency = new Intl.NumberFormat('en-US', {
      style: 'currency',
      currency: 'USD',
    });
    fc.assert(
      fc.property(fc.integer({min: 0, max: 100_000_000}), cents => {
        expect(dollarsSchema.parse(formatDollars(cents))).toBe(cents);
        expect(dollarsSchema.parse(currency.format(cents / 100))).toBe(cents);
      }),
      {seed: 1},
    );
  });
});

describe('countSchema', () => {
  it.each([
    ['1,500', 1500],
    ['2.0', 2],
  ])('reads %s as %i', (text, count) => {
    expect(countSchema.parse(text)).toBe(count);
  });

  it.each(['1.000', '1,5', '2.5', '-1'])('refuses %s', text => {
    expect(countSchema.safeParse(text).success).toBe(false);
  });
});
