import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {useIsConnected} from '../hooks/app/useRuntime';
import {useColors} from '../theme/ThemeScope';
import {Banner} from './Banner';
import {ReceiptHeader} from './Receipt';

interface CheckingPaymentProps {
  title?: string;
  message?: string;
}

/** Stands in for a ReceiptHeader while a payment's outcome is unknown. */
export function CheckingPayment({title, message}: CheckingPaymentProps) {
  const {t} = useTranslation();
  const colors = useColors();
  const isConnected = useIsConnected();
  return (
    <View className="pb-5">
      <ReceiptHeader
        icon="clock"
        tone="warning"
        title={title ?? t('payments.checking.title')}
        message={message ?? t('payments.checking.message')}
      />
      {isConnected ? (
        <ActivityIndicator aria-hidden color={colors.muted} />
      ) : (
        <Banner
          tone="warning"
          icon="cloudOff"
          title={t('payments.checking.offlineTitle')}
          message={t('payments.checking.offlineMessage')}
        />
      )}
    </View>
  );
}
