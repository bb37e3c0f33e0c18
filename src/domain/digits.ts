/** Drops the spaces, dashes and other marks that a number is written with. */
export function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}
