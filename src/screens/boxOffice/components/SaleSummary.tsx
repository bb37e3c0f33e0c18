import {useTranslation} from 'react-i18next';
import {ReceiptCard} from '../../../components/Receipt';
import type {SaleDetails} from '../../../domain/sale';
import {createLineRows, formatCartSummary, formatPrice} from '../labels';

/** Identifies a sale that has no order number, from what the phone saved. */
export function SaleSummary({details}: {details: SaleDetails}) {
  const {t} = useTranslation();
  const {cart, event, buyerEmail} = details;
  return (
    <ReceiptCard
      label={formatCartSummary(cart, event)}
      value={formatPrice(cart.totalCents)}
      rows={[
        ...createLineRows(cart.lines),
        {label: t('boxOffice.checkout.email'), value: buyerEmail},
      ]}
    />
  );
}
