import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {Crest} from '../../../components/Crest';
import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import {formatCents} from '../../../domain/money';
import {
  getBalanceCents,
  getPlanStatus,
  isPlanOpen,
  type Plan,
} from '../../../domain/plans';
import {useNow} from '../../../hooks/app/useNow';
import {useSession} from '../../../hooks/session/useSession';
import type {Tone} from '../../../theme/colors';
import {NextDueRow} from './NextDueRow';
import {PayButton} from './PayButton';
import {PlanProgress} from './PlanProgress';

const STATUS_TONES: Record<Plan['status'], Tone> = {
  active: 'success',
  past_due: 'danger',
  paid_off: 'single',
  cancelled: 'neutral',
};

function HistoryLink({plan}: {plan: Plan}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t('payments.plan.historyOf', {plan: plan.name})}
      onPress={() => navigation.navigate('PlanDetail', {planId: plan.id})}
      className="-mb-3 mt-1 min-h-11 flex-row items-center justify-center gap-1">
      <AppText weight="medium" color="muted">
        {t('payments.plan.history')}
      </AppText>
      <Icon name="arrowRight" size={14} color="muted" />
    </Touchable>
  );
}

interface PlanCardProps {
  plan: Plan;
  hasHistoryLink?: boolean;
}

export function PlanCard({plan, hasHistoryLink = false}: PlanCardProps) {
  const {t} = useTranslation();
  const {school} = useSession();
  const now = useNow();
  const status = getPlanStatus(plan, now);
  return (
    <Card role="group" aria-label={plan.name} className="mb-3.5 py-4">
      {plan.school.id !== school.id && (
        <View className="mb-2 flex-row items-center gap-2">
          <Crest school={plan.school} size={24} />
          <AppText variant="caption" color="muted" className="flex-1">
            {plan.school.name}
          </AppText>
        </View>
      )}
      <View className="flex-row flex-wrap items-start gap-x-3 gap-y-1">
        <AppText role="heading" variant="subheading" className="shrink grow">
          {plan.name}
        </AppText>
        <Chip
          label={t(`payments.status.${status}`)}
          tone={STATUS_TONES[status]}
        />
      </View>
      <View accessible className="mt-3">
        <AppText variant="caption" color="muted">
          {t('payments.plan.balance')}
        </AppText>
        <AppText variant="figure">{formatCents(getBalanceCents(plan))}</AppText>
      </View>
      <PlanProgress plan={plan} />
      <NextDueRow plan={plan} now={now} />
      {isPlanOpen(plan) && <PayButton plan={plan} />}
      {hasHistoryLink && <HistoryLink plan={plan} />}
    </Card>
  );
}
