import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {
  ReceiptCard,
  ReceiptHeader,
  type ReceiptRow,
} from '../../../components/Receipt';
import {ScrollScreen} from '../../../components/ScrollScreen';
import {formatCents} from '../../../domain/money';
import type {Sale} from '../../../domain/sale';
import {formatCardLabel} from '../../../hooks/payments/cardLabel';
import {i18n} from '../../../i18n';
import {createLineRows, formatPrice} from '../labels';
import {AmountPanel} from './AmountPanel';

function createReceiptRows({order}: Sale): ReceiptRow[] {
  const rows = [
    ...createLineRows(order.items),
    {label: i18n.t('boxOffice.total'), value: formatPrice(order.totalCents)},
  ];
  if (order.tenderedCents) {
    rows.push({
      label: i18n.t('boxOffice.cashReceived'),
      value: formatCents(order.tenderedCents),
    });
  }
  const cardLabel = formatCardLabel(order);
  if (cardLabel) {
    rows.push({label: i18n.t('boxOffice.methods.card'), value: cardLabel});
  }
  return rows;
}

interface CompletedSaleProps {
  sale: Sale;
  buyerEmail: string;
  onShowTickets: () => void;
  onNewSale: () => void;
}

export function CompletedSale({
  sale,
  buyerEmail,
  onShowTickets,
  onNewSale,
}: CompletedSaleProps) {
  const {t} = useTranslation();
  const {order, changeCents = 0} = sale;
  return (
    <ScrollScreen
      glow="success"
      footer={
        <>
          <Button
            variant="surface"
            icon="qrCode"
            label={t('boxOffice.complete.showTickets')}
            onPress={onShowTickets}
          />
          <Button label={t('boxOffice.complete.newSale')} onPress={onNewSale} />
        </>
      }>
      <ReceiptHeader
        title={t('boxOffice.complete.title')}
        message={t('boxOffice.complete.sentTo', {email: buyerEmail})}
      />
      <View className="gap-3.5">
        {Boolean(order.tenderedCents) && (
          <AmountPanel
            tone="success"
            label={t('boxOffice.changeDue')}
            cents={changeCents}
          />
        )}
        <ReceiptCard
          label={t('boxOffice.complete.orderNumber')}
          value={order.number}
          rows={createReceiptRows(sale)}
        />
      </View>
    </ScrollScreen>
  );
}
