import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {getPaymentLimits, type Plan} from '../../../domain/plans';
import {useInstallmentPayment} from '../../../hooks/payments/useInstallmentPayment';
import {usePlans} from '../../../hooks/payments/usePlans';

function useDisabledReason(plan: Plan): 'offline' | 'pending' | undefined {
  const {isOffline} = usePlans();
  const status = useInstallmentPayment().attempt?.status;
  if (isOffline) {
    return 'offline';
  }
  const isUnderWay = status === 'sending' || status === 'checking';
  return isUnderWay || getPaymentLimits(plan).maximumCents === 0
    ? 'pending'
    : undefined;
}

export function PayButton({plan}: {plan: Plan}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const disabledReason = useDisabledReason(plan);
  return (
    <>
      <Button
        label={t('payments.plan.pay')}
        isDisabled={disabledReason !== undefined}
        onPress={() => navigation.navigate('PayInstallment', {planId: plan.id})}
        className="mt-3"
      />
      {disabledReason && (
        <AppText variant="caption" color="muted" className="mt-2 text-center">
          {t(`payments.disabled.${disabledReason}`)}
        </AppText>
      )}
    </>
  );
}
