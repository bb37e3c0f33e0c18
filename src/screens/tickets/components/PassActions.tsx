import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import type {Pass, PassSelection} from '../../../domain/passes';
import {countHeldTickets} from '../../../domain/tickets';
import {getTransferLabel} from '../ticketLabels';
import {AddToWalletButton} from './AddToWalletButton';

interface PassActionsProps {
  pass: Pass;
  mode: PassSelection['mode'];
}

/** The game's other tickets, Add to Wallet, and the transfer status. */
export function PassActions({pass: {ticket, group}, mode}: PassActionsProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const gameTicketCount = countHeldTickets(group.tickets);
  return (
    <View className="gap-2.5">
      {mode === 'season' && gameTicketCount > 1 && (
        <Touchable
          onPress={() =>
            navigation.navigate('TicketDetail', {
              mode: 'game',
              eventId: ticket.eventId,
              ticketId: ticket.id,
            })
          }
          className="min-h-11 flex-row items-center gap-2.5 rounded-field bg-white/15 px-4 py-2">
          <Icon name="ticket" color="white" />
          <View className="flex-1 flex-row flex-wrap justify-between gap-x-2">
            <AppText weight="medium" color="white">
              {t('tickets.detail.gameTicketCount', {count: gameTicketCount})}
            </AppText>
            <AppText weight="semibold" color="white">
              {t('tickets.detail.showAll')}
            </AppText>
          </View>
          <Icon name="arrowRight" size={16} color="white" className="-ml-1.5" />
        </Touchable>
      )}
      {ticket.status === 'valid' && (
        <AddToWalletButton key={ticket.id} ticket={ticket} />
      )}
      <View className="flex-row items-center justify-center gap-1.5">
        {ticket.transferredAt && (
          <Icon name="transfer" size={16} color="white" />
        )}
        <AppText variant="caption" color="white" className="shrink">
          {getTransferLabel(ticket, group.school.timezone)}
        </AppText>
      </View>
    </View>
  );
}
