import {useTranslation} from 'react-i18next';
import {ReceiptHeader} from '../../components/Receipt';
import {ScrollScreen} from '../../components/ScrollScreen';
import {TopBar} from '../../components/TopBar';
import {usePlan} from '../../hooks/payments/usePlan';
import type {MainScreenProps} from '../../navigation/types';
import {InstallmentReceipt} from './components/InstallmentReceipt';

export function PastReceiptScreen({route}: MainScreenProps<'PastReceipt'>) {
  const {t} = useTranslation();
  const {planId, installmentId} = route.params;
  const plan = usePlan(planId);
  const installment = plan?.installments.find(({id}) => id === installmentId);
  if (!plan || !installment) {
    return null;
  }
  return (
    <ScrollScreen
      glow="success"
      header={<TopBar title={t('payments.receipt.title')} />}>
      <ReceiptHeader title={t('payments.receipt.received')} />
      <InstallmentReceipt
        installment={installment}
        plan={plan}
        lastRow={{label: t('payments.receipt.school'), value: plan.school.name}}
      />
    </ScrollScreen>
  );
}
