import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View, type ViewToken} from 'react-native';
import {Screen} from '../../components/Screen';
import {SectionLabel} from '../../components/SectionLabel';
import {TopBar} from '../../components/TopBar';
import type {Ticket} from '../../domain/models';
import {useBottomPadding} from '../../hooks/app/useBottomPadding';
import {useLayoutSize} from '../../hooks/app/useLayoutSize';
import {useSession} from '../../hooks/session/useSession';
import {useMaximumBrightness} from '../../hooks/tickets/useMaximumBrightness';
import type {BoxOfficeScreenProps} from '../../navigation/BoxOfficeNavigator';
import {getListContentStyle, GUTTER} from '../../theme/layout';
import {SoldTicketCard} from './components/SoldTicketCard';

const CARD_PADDING = 16;
const MAX_CODE_HEIGHT_RATIO = 0.55;
const VIEWABILITY_CONFIG = {itemVisiblePercentThreshold: 5};

export function SoldTicketsScreen({
  route,
}: BoxOfficeScreenProps<'SoldTickets'>) {
  const {t} = useTranslation();
  const {order, tickets, events} = route.params.sale;
  const {school} = useSession();
  const {size, onLayout} = useLayoutSize();
  const paddingBottom = useBottomPadding();
  const [visibleIndexes, setVisibleIndexes] = useState<(number | null)[]>([0]);
  useMaximumBrightness();

  const updateVisibleIndexes = useCallback(
    ({viewableItems}: {viewableItems: ViewToken<Ticket>[]}) =>
      setVisibleIndexes(viewableItems.map(token => token.index)),
    [],
  );

  return (
    <Screen glow={school}>
      <TopBar
        title={t('boxOffice.tickets.title', {number: order.number})}
        subtitle={t('common.ticketCount', {count: tickets.length})}
      />
      <View testID="soldTickets" onLayout={onLayout} className="flex-1">
        {size && (
          <FlatList
            data={tickets}
            keyExtractor={ticket => ticket.id}
            initialNumToRender={2}
            windowSize={5}
            viewabilityConfig={VIEWABILITY_CONFIG}
            onViewableItemsChanged={updateVisibleIndexes}
            contentContainerStyle={getListContentStyle(paddingBottom)}
            renderItem={({item: ticket, index}) => (
              <>
                <SectionLabel
                  label={t('boxOffice.tickets.position', {
                    position: index + 1,
                    count: tickets.length,
                  })}
                />
                <SoldTicketCard
                  ticket={ticket}
                  event={events.find(event => event.id === ticket.eventId)}
                  timezone={school.timezone}
                  isCodeVisible={visibleIndexes.includes(index)}
                  codeSize={Math.min(
                    size.width - 2 * (GUTTER + CARD_PADDING),
                    size.height * MAX_CODE_HEIGHT_RATIO,
                  )}
                />
              </>
            )}
          />
        )}
      </View>
    </Screen>
  );
}
