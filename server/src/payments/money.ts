const dollarFormat = new Intl.NumberFormat('en-US', {
  style: 'currency',
  currency: 'USD',
});

/** 120000 gives "$1,200.00". */
export function formatCents(cents: number): string {
  return dollarFormat.format(cents / 100);
}
