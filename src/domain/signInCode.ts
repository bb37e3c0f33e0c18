import {SECOND_MS} from './dates';
import {extractDigits} from './digits';

export const CODE_LENGTH = 6;
export const RESEND_DELAY_SECONDS = 30;

const COMPLETE_CODE = /\b(\d{3})[\s-]?(\d{3})\b/;

/**
 * The digits of typed or pasted text, as a string so that a leading 0 stays.
 * A complete code wins over other digits, as in "Your 6-digit code: 482 915".
 */
function parseSignInCode(text: string): string {
  const candidate = COMPLETE_CODE.exec(text)?.[0] ?? text;
  return extractDigits(candidate).slice(0, CODE_LENGTH);
}

/**
 * The code after the field's text changed from previousCode to text. A code
 * that is pasted after earlier digits replaces them, and so does a digit that
 * is typed after a complete code.
 */
export function editSignInCode(previousCode: string, text: string): string {
  const appendedCode = text.startsWith(previousCode)
    ? parseSignInCode(text.slice(previousCode.length))
    : '';
  const overflows = previousCode.length + appendedCode.length > CODE_LENGTH;
  return overflows ? appendedCode : parseSignInCode(text);
}

export function countSecondsUntil(deadline: number, now: number): number {
  return Math.max(0, Math.ceil((deadline - now) / SECOND_MS));
}

/** Formats 24 as "0:24". */
export function formatSeconds(totalSeconds: number): string {
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}
