import {useTranslation} from 'react-i18next';
import {ReceiptCard, type ReceiptRow} from '../../../components/Receipt';
import {formatInstant} from '../../../domain/dates';
import {formatCents} from '../../../domain/money';
import type {InstallmentResult} from '../../../domain/plans';
import {formatCardLabel} from '../../../hooks/payments/cardLabel';

interface InstallmentReceiptProps extends InstallmentResult {
  lastRow: ReceiptRow;
}

export function InstallmentReceipt({
  installment,
  plan,
  lastRow,
}: InstallmentReceiptProps) {
  const {t} = useTranslation();
  const {amountCents, paidAt, createdAt, reference} = installment;
  return (
    <ReceiptCard
      label={t('payments.receipt.amount')}
      value={formatCents(amountCents)}
      rows={[
        {label: t('payments.receipt.plan'), value: plan.name},
        {
          label: t('payments.receipt.card'),
          value: formatCardLabel(installment) ?? '',
        },
        {
          label: t('payments.receipt.date'),
          value: formatInstant(
            paidAt ?? createdAt,
            plan.school.timezone,
            'dateTime',
          ),
        },
        {label: t('payments.receipt.reference'), value: reference ?? ''},
        lastRow,
      ]}
    />
  );
}
