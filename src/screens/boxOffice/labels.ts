import type {ReceiptRow} from '../../components/Receipt';
import {getLineTotalCents, type Cart, type CartLine} from '../../domain/cart';
import type {SchoolEvent} from '../../domain/models';
import {formatCents} from '../../domain/money';
import {i18n} from '../../i18n';
import {formatMatchup, joinDetails} from '../../i18n/labels';

export function formatPrice(cents: number): string {
  return cents === 0 ? i18n.t('boxOffice.free') : formatCents(cents);
}

export function formatCartSummary(cart: Cart, event: SchoolEvent): string {
  return joinDetails(
    i18n.t('common.ticketCount', {count: cart.ticketCount}),
    formatMatchup(event),
  );
}

export function createLineRows(lines: CartLine[]): ReceiptRow[] {
  return lines.map(line => ({
    label: i18n.t('boxOffice.receiptLine', {
      quantity: line.quantity,
      name: line.name,
    }),
    value: formatPrice(getLineTotalCents(line)),
  }));
}
