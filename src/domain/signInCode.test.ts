import fc from 'fast-check';
import {countSecondsUntil, editSignInCode, formatSeconds} from './signInCode';

describe('editSignInCode', () => {
  it.each([
    ['a pasted space', '', '482 915', '482915'],
    ['a pasted hyphen', '', '482-915', '482915'],
    ['a pasted no-break space and line end', '', '482\u00a0915\n', '482915'],
    ['a leading zero', '', '004829', '004829'],
    ['a pasted sentence', '', 'Your 6-digit code is 482 915.', '482915'],
    ['a typed digit', '48', '482', '482'],
    ['a typed letter', '48', '48a', '48'],
    ['a deleted digit', '482915', '48291', '48291'],
    ['a digit after a complete code', '482915', '4829157', '7'],
    ['a paste after earlier digits', '111', '111482 915', '482915'],
    ['a paste of the second half', '482', '482 915', '482915'],
  ])('handles %s', (_title, previousCode, text, expectedCode) => {
    expect(editSignInCode(previousCode, text)).toBe(expectedCode);
  });

  it('returns at most six digits for any text', () => {
    fc.assert(
      fc.property(
        fc.stringMatching(/^\d{0,6}$/),
        fc.string(),
        (previousCode, text) => {
          expect(editSignInCode(previousCode, previousCode + text)).toMatch(
            /^\d{0,6}$/,
          );
        },
      ),
      {seed: 1},
    );
  });

  it('returns a pasted code whatever the field held', () => {
    fc.assert(
      fc.property(
        fc.stringMatching(/^\d{0,6}$/),
        fc.stringMatching(/^\d{3}[ -]?\d{3}$/),
        (previousCode, pastedText) => {
          expect(editSignInCode(previousCode, previousCode + pastedText)).toBe(
            pastedText.replace(/[ -]/, ''),
          );
        },
      ),
      {seed: 1},
    );
  });
});

describe('countSecondsUntil', () => {
  it('rounds up', () => {
    expect(countSecondsUntil(1001, 0)).toBe(2);
  });

  it('is zero after the deadline', () => {
    expect(countSecondsUntil(0, 5000)).toBe(0);
  });
});

it.each([
  [5, '0:05'],
  [30, '0:30'],
  [1450, '24:10'],
])('formats %d seconds as %s', (totalSeconds, expectedText) => {
  expect(formatSeconds(totalSeconds)).toBe(expectedText);
});
