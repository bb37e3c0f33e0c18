import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {formatCents} from '../../../domain/money';
import {getRefusalReason} from '../../../i18n/errorMessages';
import type {ApiError} from '../../../services/ApiError';

interface RefusedCheckBannerProps {
  refusal: ApiError;
  amountCents: number;
  onAbandon?: () => void;
}

export function RefusedCheckBanner({
  refusal,
  amountCents,
  onAbandon,
}: RefusedCheckBannerProps) {
  const {t} = useTranslation();
  return (
    <Banner
      tone="warning"
      icon="warning"
      title={t('payments.refused.title')}
      message={t('payments.refused.message', {
        reason: getRefusalReason(refusal),
        amount: formatCents(amountCents),
      })}
      action={
        onAbandon && {label: t('payments.refused.stop'), onPress: onAbandon}
      }
      className="mb-3.5"
    />
  );
}
