export const CENTS_PER_DOLLAR = 100;
export const MAX_AMOUNT_CENTS = 99_999_999;

type AmountError =
  'empty' | 'negative' | 'tooManyDecimals' | 'tooLarge' | 'malformed';

type ParsedAmount =
  {cents: number; error?: undefined} | {cents?: undefined; error: AmountError};

const DECIMAL_POINT_AMOUNT = /^([1-9]\d{0,2}(?:,\d{3})+|\d*)(?:\.(\d*))?$/;
/** In many regions the phone's decimal keypad has a comma and no point. */
const DECIMAL_COMMA_AMOUNT = /^(\d*),(\d{0,2})$/;
const NEGATIVE_SIGN = /^[-−–]/;

/** 120000 gives "$1,200.00". */
export function formatCents(cents: number): string {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  const dollars = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${cents < 0 ? '-' : ''}$${dollars}.${digits.slice(-2)}`;
}

/** Like formatCents, but a whole dollar amount has no decimals: "$40". */
export function formatCentsCompact(cents: number): string {
  return formatCents(cents).replace(/\.00$/, '');
}

/** Parses a typed dollar amount into integer cents, without rounding. */
export function parseAmount(text: string): ParsedAmount {
  const amountText = text.trim().replace(/^\$\s*/, '');
  if (amountText === '') {
    return {error: 'empty'};
  }
  if (NEGATIVE_SIGN.test(amountText)) {
    return {error: 'negative'};
  }
  const match =
    DECIMAL_POINT_AMOUNT.exec(amountText) ??
    DECIMAL_COMMA_AMOUNT.exec(amountText);
  const [, dollars = '', decimals = ''] = match ?? [];
  if (dollars === '' && decimals === '') {
    return {error: 'malformed'};
  }
  if (decimals.length > 2) {
    return {error: 'tooManyDecimals'};
  }
  const cents = Number(dollars.replace(/,/g, '') + decimals.padEnd(2, '0'));
  return cents > MAX_AMOUNT_CENTS ? {error: 'tooLarge'} : {cents};
}
