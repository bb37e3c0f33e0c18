import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {formatCents} from '../../../domain/money';
import type {Plan} from '../../../domain/plans';

interface LabeledAmountProps {
  label: string;
  cents: number;
  className?: string;
}

function LabeledAmount({label, cents, className}: LabeledAmountProps) {
  return (
    <View accessible className={className}>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <AppText variant="subheading">{formatCents(cents)}</AppText>
    </View>
  );
}

/** A bar of the paid and pending shares, above the paid and total amounts. */
export function PlanProgress({plan}: {plan: Plan}) {
  const {t} = useTranslation();
  const paidPercent = (100 * plan.paidCents) / plan.totalCents;
  const pendingPercent = (100 * plan.pendingCents) / plan.totalCents;
  return (
    <>
      <View
        accessible
        role="progressbar"
        aria-label={t('payments.plan.progress')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.floor(paidPercent)}
        className="mt-2 h-2.5 overflow-hidden rounded-full bg-surface-muted">
        <View
          className="absolute h-full rounded-full bg-success opacity-30"
          style={{width: `${paidPercent + pendingPercent}%`}}
        />
        <View
          className="h-full rounded-full bg-success"
          style={{width: `${paidPercent}%`}}
        />
      </View>
      <View className="mt-3 flex-row flex-wrap justify-between gap-x-4">
        <LabeledAmount label={t('payments.plan.paid')} cents={plan.paidCents} />
        <LabeledAmount
          label={t('payments.plan.total')}
          cents={plan.totalCents}
          className="grow items-end"
        />
      </View>
    </>
  );
}
