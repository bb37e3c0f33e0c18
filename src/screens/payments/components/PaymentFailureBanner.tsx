import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import type {ApiError} from '../../../services/ApiError';
import {describePaymentFailure} from '../paymentFailure';

interface PaymentFailureBannerProps {
  error: ApiError;
  onDismiss?: () => void;
  className?: string;
}

/** Says why a card payment failed, and that nothing was charged. */
export function PaymentFailureBanner({
  error,
  onDismiss,
  className,
}: PaymentFailureBannerProps) {
  const {t} = useTranslation();
  return (
    <Banner
      tone="danger"
      icon="cardRemove"
      {...describePaymentFailure(error)}
      action={onDismiss && {label: t('payments.dismiss'), onPress: onDismiss}}
      className={className}
    />
  );
}
