import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button, type ButtonProps} from '../../../components/Button';
import type {Cart} from '../../../domain/cart';
import {formatCents, parseAmount} from '../../../domain/money';
import type {CheckoutText} from '../../../hooks/boxOffice/useCheckoutForm';

interface ConfirmButtonProps extends Omit<ButtonProps, 'label'> {
  cart: Cart;
}

/** Names the amount that pressing it confirms or charges. */
export function ConfirmButton({cart, ...props}: ConfirmButtonProps) {
  const {t} = useTranslation();
  const method = useWatch<CheckoutText, 'method'>({name: 'method'});
  const tendered = useWatch<CheckoutText, 'tendered'>({name: 'tendered'});

  if (cart.totalCents === 0) {
    const label = t('boxOffice.checkout.issueFree', {count: cart.ticketCount});
    return <Button {...props} label={label} />;
  }
  if (method === 'card') {
    const amount = formatCents(cart.totalCents);
    const label = t('boxOffice.checkout.charge', {amount});
    return <Button {...props} icon="lock" label={label} />;
  }
  const {cents = 0} = parseAmount(tendered);
  const label =
    cents >= cart.totalCents
      ? t('boxOffice.checkout.confirmAmount', {amount: formatCents(cents)})
      : t('boxOffice.checkout.confirmCash');
  return <Button {...props} label={label} />;
}
