import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {CardSegment} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {SectionLabel} from '../../../components/SectionLabel';
import {formatCents} from '../../../domain/money';
import {formatDueDate, isOverdue, type Plan} from '../../../domain/plans';
import {useNow} from '../../../hooks/app/useNow';

/** The plan's unpaid due dates. */
export function ScheduleCard({plan}: {plan: Plan}) {
  const {t} = useTranslation();
  const now = useNow();
  const {schedule} = plan;
  if (schedule.length === 0) {
    return null;
  }
  return (
    <View className="mt-1">
      <SectionLabel label={t('payments.detail.schedule')} />
      {schedule.map(({dueDate, amountCents}, index) => (
        <CardSegment
          key={dueDate}
          isFirst={index === 0}
          isLast={index === schedule.length - 1}>
          <View
            accessible
            className="min-h-12 flex-row flex-wrap items-center gap-x-2.5 py-3">
            <AppText weight="medium">
              {formatDueDate(plan, dueDate, now)}
            </AppText>
            {isOverdue(plan, dueDate, now) && (
              <Chip label={t('payments.status.past_due')} tone="danger" />
            )}
            <AppText weight="semibold" className="grow text-right">
              {formatCents(amountCents)}
            </AppText>
          </View>
        </CardSegment>
      ))}
    </View>
  );
}
