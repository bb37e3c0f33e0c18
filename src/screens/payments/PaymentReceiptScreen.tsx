import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {ReceiptHeader} from '../../components/Receipt';
import {ScrollScreen} from '../../components/ScrollScreen';
import {formatCents} from '../../domain/money';
import {getBalanceCents} from '../../domain/plans';
import {useInstallmentPayment} from '../../hooks/payments/useInstallmentPayment';
import {useSession} from '../../hooks/session/useSession';
import type {MainScreenProps} from '../../navigation/types';
import {InstallmentReceipt} from './components/InstallmentReceipt';

export function PaymentReceiptScreen({
  navigation,
}: MainScreenProps<'PaymentReceipt'>) {
  const {t} = useTranslation();
  const {user} = useSession();
  const {attempt, dismiss} = useInstallmentPayment();
  // The receipt outlives the attempt while the screen animates away.
  const [result] = useState(
    attempt?.status === 'succeeded' ? attempt.result : undefined,
  );

  useEffect(
    () => navigation.addListener('beforeRemove', dismiss),
    [navigation, dismiss],
  );

  if (!result) {
    return null;
  }
  const isPaidOff = result.plan.status === 'paid_off';
  return (
    <ScrollScreen
      glow="success"
      footer={
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      }>
      <View className="max-h-12 grow" />
      <ReceiptHeader
        title={t(`payments.receipt.${isPaidOff ? 'paidOff' : 'received'}`)}
        message={t('payments.receipt.emailed', {email: user.email})}
      />
      <InstallmentReceipt
        {...result}
        lastRow={{
          label: t('payments.plan.balance'),
          value: formatCents(getBalanceCents(result.plan)),
        }}
      />
    </ScrollScreen>
  );
}
