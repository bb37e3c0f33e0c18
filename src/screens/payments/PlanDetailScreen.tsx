import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card, CardSegment} from '../../components/Card';
import {PullToRefresh} from '../../components/PullToRefresh';
import {Screen} from '../../components/Screen';
import {SectionLabel} from '../../components/SectionLabel';
import {TopBar} from '../../components/TopBar';
import {useBottomPadding} from '../../hooks/app/useBottomPadding';
import {usePlan} from '../../hooks/payments/usePlan';
import {usePlans} from '../../hooks/payments/usePlans';
import type {MainScreenProps} from '../../navigation/types';
import {getListContentStyle} from '../../theme/layout';
import {HistoryRow} from './components/HistoryRow';
import {PaymentNotices} from './components/PaymentNotices';
import {PlanCard} from './components/PlanCard';
import {ScheduleCard} from './components/ScheduleCard';

export function PlanDetailScreen({route}: MainScreenProps<'PlanDetail'>) {
  const {t} = useTranslation();
  const plan = usePlan(route.params.planId);
  const {sync} = usePlans({shouldPoll: (plan?.pendingCents ?? 0) > 0});
  const paddingBottom = useBottomPadding();
  if (!plan) {
    return null;
  }
  return (
    <Screen glow={plan.school}>
      <TopBar title={t('payments.detail.title')} />
      <FlatList
        data={plan.installments}
        keyExtractor={installment => installment.id}
        renderItem={({item, index}) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === plan.installments.length - 1}>
            <HistoryRow plan={plan} installment={item} />
          </CardSegment>
        )}
        ListHeaderComponent={
          <View className="pt-2">
            <PaymentNotices />
            <PlanCard plan={plan} />
            <SectionLabel label={t('payments.plan.history')} />
          </View>
        }
        ListEmptyComponent={
          <Card className="py-4">
            <AppText color="muted">{t('payments.history.empty')}</AppText>
          </Card>
        }
        ListFooterComponent={<ScheduleCard plan={plan} />}
        refreshControl={<PullToRefresh onRefresh={sync} />}
        contentContainerStyle={getListContentStyle(paddingBottom)}
      />
    </Screen>
  );
}
