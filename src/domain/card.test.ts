import fc from 'fast-check';
import {
  formatCardExpiry,
  formatCardNumber,
  isCardNumberComplete,
  parseCardExpiry,
} from './card';
import {extractDigits} from './digits';

describe('formatCardNumber', () => {
  it.each([
    ['42424', '4242 4'],
    ['4242 ', '4242'],
    ['4242-4242-4242-4242', '4242 4242 4242 4242'],
    ['378282246310005', '3782 822463 10005'],
  ])('formats "%s" as "%s"', (text, expected) => {
    expect(formatCardNumber(text)).toBe(expected);
  });

  it('keeps every digit of a number in order', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^\d{0,19}$/), digits => {
        expect(extractDigits(formatCardNumber(digits))).toBe(digits);
      }),
      {seed: 2027},
    );
  });
});

describe('isCardNumberComplete', () => {
  it.each([
    ['4242 4242 4242 4242', true],
    ['3782 822463 10005', true],
    ['4242 4242 4242 4241', false],
    ['6200 0000 0000 00', false],
  ])('for "%s" is %s', (text, expected) => {
    expect(isCardNumberComplete(text)).toBe(expected);
  });
});

describe('formatCardExpiry', () => {
  it.each([
    ['1', '1'],
    ['8', '08'],
    ['082', '08 / 2'],
    ['08 / ', '08'],
    ['1/29', '01 / 29'],
    ['12/2029', '12 / 2029'],
  ])('formats "%s" as "%s"', (text, expected) => {
    expect(formatCardExpiry(text)).toBe(expected);
  });
});

describe('parseCardExpiry in October 2027', () => {
  it.each([
    ['10 / 27', 10, 2027],
    ['01 / 2030', 1, 2030],
  ])('parses "%s"', (text, expiryMonth, expiryYear) => {
    expect(parseCardExpiry(text)).toEqual({expiryMonth, expiryYear});
  });

  it.each(['09 / 27', '13 / 29', '00 / 29', '08 / 2', '08 / 202', '08', ''])(
    'rejects "%s"',
    text => {
      expect(parseCardExpiry(text)).toBeUndefined();
    },
  );
});
