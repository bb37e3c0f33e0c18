import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {IconDisc} from '../../../components/IconDisc';
import {ListRow} from '../../../components/ListRow';
import {formatInstant} from '../../../domain/dates';
import {formatCents} from '../../../domain/money';
import type {Installment, Plan} from '../../../domain/plans';
import {formatCardLabel} from '../../../hooks/payments/cardLabel';
import {joinDetails} from '../../../i18n/labels';

const STATUS_DISCS = {
  succeeded: {icon: 'tickCircle', tone: 'success'},
  pending: {icon: 'clock', tone: 'warning'},
  failed: {icon: 'cardRemove', tone: 'danger'},
} as const;

interface HistoryRowProps {
  plan: Plan;
  installment: Installment;
}

/** One payment. A card payment that succeeded opens its receipt. */
export function HistoryRow({plan, installment}: HistoryRowProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id, status, amountCents, paidAt, createdAt} = installment;
  const cardLabel = formatCardLabel(installment);
  const hasReceipt = status === 'succeeded' && cardLabel !== undefined;
  const details = joinDetails(
    formatInstant(paidAt ?? createdAt, plan.school.timezone, 'date'),
    cardLabel ?? t('payments.history.recordedBySchool'),
  );

  function openReceipt() {
    navigation.navigate('PastReceipt', {planId: plan.id, installmentId: id});
  }

  return (
    <ListRow
      leading={<IconDisc {...STATUS_DISCS[status]} size={40} variant="Bold" />}
      title={t(`payments.history.${status}`, {
        amount: formatCents(amountCents),
      })}
      subtitle={[details, installment.declineMessage]
        .filter(Boolean)
        .join('\n')}
      onPress={hasReceipt ? openReceipt : undefined}
    />
  );
}
