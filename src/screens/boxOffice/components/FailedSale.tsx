import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {ReceiptHeader} from '../../../components/Receipt';
import {ScrollScreen} from '../../../components/ScrollScreen';
import type {SaleDetails} from '../../../domain/sale';
import type {ApiError} from '../../../services/ApiError';
import {describeSaleFailure} from '../saleFailure';
import {AmountPanel} from './AmountPanel';
import {SaleSummary} from './SaleSummary';

interface FailedSaleProps {
  details: SaleDetails;
  error: ApiError;
  onRetry: () => void;
  onCancel: () => void;
}

export function FailedSale({
  details,
  error,
  onRetry,
  onCancel,
}: FailedSaleProps) {
  const {t} = useTranslation();
  return (
    <ScrollScreen
      glow="danger"
      footer={
        <>
          <Button
            variant="surface"
            label={t('boxOffice.failure.cancel')}
            onPress={onCancel}
          />
          <Button label={t('boxOffice.failure.retry')} onPress={onRetry} />
        </>
      }>
      <ReceiptHeader
        icon="closeCircle"
        tone="danger"
        {...describeSaleFailure(error, details)}
      />
      <View className="gap-3.5">
        {details.tenderedCents > 0 && (
          <AmountPanel
            tone="danger"
            label={t('boxOffice.failure.returnCash')}
            cents={details.tenderedCents}
          />
        )}
        <SaleSummary details={details} />
      </View>
    </ScrollScreen>
  );
}
