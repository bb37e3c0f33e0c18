import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {EmptyState} from '../../components/EmptyState';
import {ErrorState} from '../../components/ErrorState';
import {EventSummary} from '../../components/EventSummary';
import {IconDisc} from '../../components/IconDisc';
import {PullToRefresh} from '../../components/PullToRefresh';
import {Screen} from '../../components/Screen';
import {TopBar} from '../../components/TopBar';
import {Touchable} from '../../components/Touchable';
import {createCart, MAX_TICKET_COUNT} from '../../domain/cart';
import {useIsConnected} from '../../hooks/app/useRuntime';
import {useSaleDraft} from '../../hooks/boxOffice/useSaleDraft';
import {useTicketTypes} from '../../hooks/boxOffice/useTicketTypes';
import {useSession} from '../../hooks/session/useSession';
import {getErrorMessage} from '../../i18n/errorMessages';
import type {BoxOfficeScreenProps} from '../../navigation/BoxOfficeNavigator';
import {CartFooter} from './components/CartFooter';
import {OfflineNotice} from './components/OfflineNotice';
import {TicketTypeList} from './components/TicketTypeList';
import {TicketTypeSkeleton} from './components/TicketTypeSkeleton';

interface EmptyTypeListProps {
  query: ReturnType<typeof useTicketTypes>;
  onChangeEvent: () => void;
}

function EmptyTypeList({query, onChangeEvent}: EmptyTypeListProps) {
  const {t} = useTranslation();
  if (query.data) {
    return (
      <EmptyState
        illustration={<IconDisc icon="ticket" size={96} />}
        title={t('boxOffice.cart.noTypesTitle')}
        message={t('boxOffice.cart.noTypesMessage')}
        action={{label: t('boxOffice.cart.otherEvent'), onPress: onChangeEvent}}
      />
    );
  }
  if (query.isError) {
    return (
      <ErrorState
        title={t('boxOffice.cart.errorTitle')}
        message={getErrorMessage(query.error)}
        onRetry={query.refetch}
      />
    );
  }
  return <TicketTypeSkeleton />;
}

export function CartScreen({navigation, route}: BoxOfficeScreenProps<'Cart'>) {
  const {t} = useTranslation();
  const {event} = route.params;
  const {school} = useSession();
  const isConnected = useIsConnected();
  const query = useTicketTypes(event.id);
  const quantities = useSaleDraft(draft => draft.quantities);
  const ticketTypes = query.data ?? [];
  const cart = createCart(ticketTypes, quantities);
  const hasTypes = ticketTypes.length > 0;

  function changeEvent() {
    navigation.popTo('EventPicker');
  }

  return (
    <Screen glow={school}>
      <TopBar title={t('boxOffice.title')} />
      <ScrollView
        refreshControl={<PullToRefresh onRefresh={query.refetch} />}
        contentContainerClassName="grow px-gutter pb-11 pt-1.5">
        <View className="gap-3.5">
          {hasTypes && <OfflineNotice />}
          {hasTypes && isConnected && query.isError && (
            <Banner
              tone="warning"
              icon="cloudOff"
              title={t('boxOffice.cart.paused')}
              message={getErrorMessage(query.error)}
              action={{label: t('common.retry'), onPress: query.refetch}}
            />
          )}
          <Touchable
            accessibilityHint={t('boxOffice.cart.otherEvent')}
            onPress={changeEvent}>
            <Card className="py-4">
              <EventSummary
                event={event}
                timezone={school.timezone}
                trailing={<Chip label={t('boxOffice.cart.changeEvent')} />}
              />
            </Card>
          </Touchable>
        </View>
        {hasTypes ? (
          <TicketTypeList
            ticketTypes={ticketTypes}
            isCartFull={cart.ticketCount >= MAX_TICKET_COUNT}
          />
        ) : (
          <EmptyTypeList query={query} onChangeEvent={changeEvent} />
        )}
      </ScrollView>
      {hasTypes && (
        <CartFooter
          cart={cart}
          isDisabled={!isConnected || query.isError}
          onCheckOut={() => navigation.navigate('Checkout', {event, cart})}
        />
      )}
    </Screen>
  );
}
