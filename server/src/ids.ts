import {customAlphabet} from 'nanoid';

const DIGITS = '0123456789';
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';

const createAlphanumericText = customAlphabet(DIGITS + LETTERS);

export const createDigits: (length: number) => string = customAlphabet(DIGITS);

/** 16 random alphanumeric characters: short enough to keep a QR code small. */
export function createId(): string {
  return createAlphanumericText(16);
}
