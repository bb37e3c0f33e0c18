import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import type {IconName} from '../../../components/icons';
import {formatCents} from '../../../domain/money';
import {formatDueDate, isOverdue, type Plan} from '../../../domain/plans';
import type {ColorName} from '../../../theme/colors';

interface InsetRowProps {
  icon: IconName;
  iconColor?: ColorName;
  label: string;
  cents?: number;
}

function InsetRow({icon, iconColor, label, cents}: InsetRowProps) {
  return (
    <View
      accessible
      className="mt-3 flex-row items-center gap-3 rounded-field bg-surface-muted px-3.5 py-2.5">
      <Icon name={icon} color={iconColor} />
      <View className="flex-1 flex-row flex-wrap justify-between gap-x-3">
        <AppText weight="medium" className="shrink">
          {label}
        </AppText>
        {cents !== undefined && (
          <AppText weight="semibold">{formatCents(cents)}</AppText>
        )}
      </View>
    </View>
  );
}

/** What is due next and what is pending, or why nothing is due. */
export function NextDueRow({plan, now}: {plan: Plan; now: number}) {
  const {t} = useTranslation();
  const {nextDueDate, nextDueCents, pendingCents} = plan;
  if (nextDueDate === null || nextDueCents === null) {
    return plan.status === 'cancelled' ? (
      <InsetRow icon="info" label={t('payments.plan.cancelled')} />
    ) : (
      <InsetRow
        icon="tickCircle"
        iconColor="success"
        label={t('payments.plan.paidOff')}
      />
    );
  }
  const isPastDue = isOverdue(plan, nextDueDate, now);
  const date = formatDueDate(plan, nextDueDate, now);
  return (
    <>
      <InsetRow
        icon="calendar"
        iconColor={isPastDue ? 'danger' : 'foreground'}
        label={t(`payments.plan.${isPastDue ? 'wasDue' : 'nextDue'}`, {date})}
        cents={nextDueCents}
      />
      {pendingCents > 0 && (
        <InsetRow
          icon="clock"
          label={t('payments.plan.pending')}
          cents={pendingCents}
        />
      )}
    </>
  );
}
