import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {parseAmount} from '../../../domain/money';
import type {CheckoutText} from '../../../hooks/boxOffice/useCheckoutForm';
import {AmountPanel} from './AmountPanel';

/** The change, or the shortfall, once the clerk has entered a cash amount. */
export function ChangePanel({totalCents}: {totalCents: number}) {
  const {t} = useTranslation();
  const values = useWatch<CheckoutText>();
  const tenderedCents =
    values.method === 'cash'
      ? parseAmount(values.tendered ?? '').cents
      : undefined;
  if (totalCents === 0 || tenderedCents === undefined) {
    return null;
  }
  const isShort = tenderedCents < totalCents;
  return (
    <AmountPanel
      tone={isShort ? 'warning' : 'success'}
      label={t(isShort ? 'boxOffice.stillDue' : 'boxOffice.changeDue')}
      cents={Math.abs(tenderedCents - totalCents)}
    />
  );
}
