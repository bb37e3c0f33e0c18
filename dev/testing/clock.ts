/** Every test starts on Friday, October 15, 2027, at 4:00 PM in Chicago. */
export const NOW = Date.parse('2027-10-15T21:00:00Z');

export function getInstantFromNow(offsetMs: number): string {
  return new Date(NOW + offsetMs).toISOString();
}
