import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {CheckingPayment} from '../../../components/CheckingPayment';
import {ReceiptHeader} from '../../../components/Receipt';
import {ScrollScreen} from '../../../components/ScrollScreen';
import type {SaleDetails} from '../../../domain/sale';
import {getRefusalReason} from '../../../i18n/errorMessages';
import type {ApiError} from '../../../services/ApiError';
import {AmountPanel} from './AmountPanel';
import {SaleSummary} from './SaleSummary';

interface CheckingSaleProps {
  details: SaleDetails;
  refusal?: ApiError;
  onLeave: () => void;
  onAbandon: () => void;
}

export function CheckingSale({
  details,
  refusal,
  onLeave,
  onAbandon,
}: CheckingSaleProps) {
  const {t} = useTranslation();
  const {cart, method, tenderedCents} = details;
  const paymentKind = cart.totalCents === 0 ? 'free' : method;
  return (
    <ScrollScreen
      glow="accent"
      footer={
        <>
          <AppText variant="caption" color="muted" className="text-center">
            {refusal
              ? t('boxOffice.refused.stopHint')
              : t('boxOffice.checking.leaveHint')}
          </AppText>
          {refusal && (
            <Button
              variant="surface"
              label={t('payments.refused.stop')}
              onPress={onAbandon}
            />
          )}
          <Button
            variant="surface"
            label={t('boxOffice.checking.leave')}
            onPress={onLeave}
          />
        </>
      }>
      {refusal ? (
        <ReceiptHeader
          icon="warning"
          tone="warning"
          title={t('boxOffice.refused.title')}
          message={t('boxOffice.refused.message', {
            reason: getRefusalReason(refusal),
          })}
        />
      ) : (
        <CheckingPayment
          title={t('boxOffice.checking.title')}
          message={t(`boxOffice.checking.${paymentKind}Message`)}
        />
      )}
      <View className="gap-3.5">
        {tenderedCents > 0 && (
          <AmountPanel
            tone="warning"
            label={t('boxOffice.checking.holdCash')}
            cents={tenderedCents}
          />
        )}
        <SaleSummary details={details} />
      </View>
    </ScrollScreen>
  );
}
