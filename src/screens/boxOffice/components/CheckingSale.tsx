import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {CheckingPayment} from '../../../components/CheckingPayment';
import {ScrollScreen} from '../../../components/ScrollScreen';
import type {SaleDetails} from '../../../domain/sale';
import {AmountPanel} from './AmountPanel';
import {SaleSummary} from './SaleSummary';

interface CheckingSaleProps {
  details: SaleDetails;
  onLeave: () => void;
}

export function CheckingSale({details, onLeave}: CheckingSaleProps) {
  const {t} = useTranslation();
  const {cart, method, tenderedCents} = details;
  const paymentKind = cart.totalCents === 0 ? 'free' : method;
  return (
    <ScrollScreen
      glow="accent"
      footer={
        <>
          <AppText variant="caption" color="muted" className="text-center">
            {t('boxOffice.checking.leaveHint')}
          </AppText>
          <Button
            variant="surface"
            label={t('boxOffice.checking.leave')}
            onPress={onLeave}
          />
        </>
      }>
      <CheckingPayment
        title={t('boxOffice.checking.title')}
        message={t(`boxOffice.checking.${paymentKind}Message`)}
      />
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
