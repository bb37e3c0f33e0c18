import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {IconDisc} from '../../components/IconDisc';
import {PullToRefresh} from '../../components/PullToRefresh';
import {SchoolHeader} from '../../components/SchoolHeader';
import {Screen} from '../../components/Screen';
import {SyncPlaceholder} from '../../components/SyncPlaceholder';
import {useTabBarPadding} from '../../hooks/app/useBottomPadding';
import {usePlans} from '../../hooks/payments/usePlans';
import {useSession} from '../../hooks/session/useSession';
import {getListContentStyle} from '../../theme/layout';
import {PaymentNotices} from './components/PaymentNotices';
import {PlanCard} from './components/PlanCard';
import {PlanSkeleton} from './components/PlanSkeleton';

function PlansPlaceholder() {
  const {t} = useTranslation();
  return (
    <SyncPlaceholder
      state={usePlans()}
      empty={
        <EmptyState
          illustration={<IconDisc icon="card" size={96} />}
          title={t('payments.empty.title')}
          message={t('payments.empty.message')}
        />
      }
      errorText={t('payments.loadFailed', {returnObjects: true})}
      skeleton={<PlanSkeleton />}
    />
  );
}

export function PaymentsScreen() {
  const {t} = useTranslation();
  const {school} = useSession();
  const {data: plans, sync} = usePlans({shouldPoll: useIsFocused()});
  const paddingBottom = useTabBarPadding();
  return (
    <Screen glow={school}>
      <FlatList
        data={plans}
        keyExtractor={plan => plan.id}
        renderItem={({item}) => <PlanCard plan={item} hasHistoryLink />}
        initialNumToRender={4}
        ListHeaderComponent={
          <>
            <SchoolHeader school={school} title={t('common.tabs.Payments')} />
            <PaymentNotices />
          </>
        }
        ListEmptyComponent={PlansPlaceholder}
        refreshControl={<PullToRefresh onRefresh={sync} />}
        contentContainerStyle={getListContentStyle(paddingBottom)}
      />
    </Screen>
  );
}
