import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {OfflineBanner} from '../../../components/OfflineBanner';
import {formatCents} from '../../../domain/money';
import {useInstallmentPayment} from '../../../hooks/payments/useInstallmentPayment';
import {usePlans} from '../../../hooks/payments/usePlans';
import {useSession} from '../../../hooks/session/useSession';
import {PaymentFailureBanner} from './PaymentFailureBanner';
import {RefusedCheckBanner} from './RefusedCheckBanner';

/** Follows a payment whose sheet is closed, and opens its receipt on success. */
function AttemptNotice() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {attempt, refusal, dismiss, abandon} = useInstallmentPayment();
  const hasSucceeded = attempt?.status === 'succeeded';

  useEffect(() => {
    if (hasSucceeded) {
      navigation.navigate('PaymentReceipt');
    }
  }, [hasSucceeded, navigation]);

  if (!attempt || hasSucceeded) {
    return null;
  }
  if (attempt.status === 'failed') {
    return (
      <PaymentFailureBanner
        error={attempt.error}
        onDismiss={dismiss}
        className="mb-3.5"
      />
    );
  }
  if (refusal) {
    return (
      <RefusedCheckBanner
        refusal={refusal}
        amountCents={attempt.details.amountCents}
        onAbandon={abandon}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      icon="clock"
      title={t('payments.checking.title')}
      message={t('payments.checking.bannerMessage', {
        amount: formatCents(attempt.details.amountCents),
      })}
      className="mb-3.5"
    />
  );
}

export function PaymentNotices() {
  const {t} = useTranslation();
  const {school} = useSession();
  const {snapshot, isOffline} = usePlans();
  const isFocused = useIsFocused();
  return (
    <>
      {isOffline && snapshot && (
        <OfflineBanner
          title={t('payments.offline')}
          syncedAt={snapshot.syncedAt}
          timezone={school.timezone}
        />
      )}
      {isFocused && <AttemptNotice />}
    </>
  );
}
