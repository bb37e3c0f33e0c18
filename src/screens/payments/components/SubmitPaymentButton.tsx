import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button, type ButtonProps} from '../../../components/Button';
import {formatCents, parseAmount} from '../../../domain/money';
import {getSuggestedCents, type Plan} from '../../../domain/plans';
import type {InstallmentFormValues} from '../../../hooks/payments/useInstallmentForm';

interface SubmitPaymentButtonProps extends Omit<ButtonProps, 'label'> {
  plan: Plan;
}

/** Its label names the amount that the enclosing form would charge. */
export function SubmitPaymentButton({
  plan,
  ...props
}: SubmitPaymentButtonProps) {
  const {t} = useTranslation();
  const [amountChoice, amountText] = useWatch<
    InstallmentFormValues,
    ['amountChoice', 'amount']
  >({name: ['amountChoice', 'amount']});
  const cents =
    amountChoice === 'custom'
      ? parseAmount(amountText).cents
      : getSuggestedCents(plan);
  const label = cents
    ? t('payments.sheet.payAmount', {amount: formatCents(cents)})
    : t('payments.sheet.pay');
  return <Button icon="lock" label={label} {...props} />;
}
