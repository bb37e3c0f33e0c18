import {NavigationContainerRefContext} from '@react-navigation/native';
import {use, useEffect} from 'react';
import {showToast} from '../../components/ToastHost';
import {i18n} from '../../i18n';
import {useInstallmentPayment} from './useInstallmentPayment';

/** These screens show a payment's outcome themselves. */
const PAYMENT_ROUTE_NAMES = [
  'Payments',
  'PlanDetail',
  'PayInstallment',
  'PaymentReceipt',
];

/**
 * Keeps checking an unfinished installment on every screen. Its outcome is a
 * toast, so that it never covers a ticket at the gate.
 */
export function usePaymentRecovery(): void {
  const navigation = use(NavigationContainerRefContext);
  const status = useInstallmentPayment().attempt?.status;

  useEffect(() => {
    if (status !== 'succeeded' && status !== 'failed') {
      return;
    }
    const routeName = navigation?.getCurrentRoute()?.name ?? '';
    if (!PAYMENT_ROUTE_NAMES.includes(routeName)) {
      showToast({
        icon: status === 'succeeded' ? 'tickCircle' : 'cardRemove',
        title: i18n.t(`payments.toast.${status}`),
        message: i18n.t('payments.toast.message'),
        onPress: () =>
          navigation?.navigate('Tabs', {screen: 'Payments'}, {pop: true}),
      });
    }
  }, [navigation, status]);
}
