import {useEffect} from 'react';
import {useInstallmentPayment} from '../../hooks/payments/useInstallmentPayment';
import {usePlan} from '../../hooks/payments/usePlan';
import type {MainScreenProps} from '../../navigation/types';
import {InstallmentFormSheet} from './components/InstallmentFormSheet';

export function PayInstallmentScreen({
  navigation,
  route,
}: MainScreenProps<'PayInstallment'>) {
  const plan = usePlan(route.params.planId);
  const hasSucceeded = useInstallmentPayment().attempt?.status === 'succeeded';

  useEffect(() => {
    if (hasSucceeded) {
      navigation.replace('PaymentReceipt');
    }
  }, [hasSucceeded, navigation]);

  return plan ? <InstallmentFormSheet plan={plan} /> : null;
}
