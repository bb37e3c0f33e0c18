import {useNavigation} from '@react-navigation/native';
import {clsx} from 'clsx';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {TicketKindChip} from '../../../components/TicketKindChip';
import {Touchable} from '../../../components/Touchable';
import type {Ticket} from '../../../domain/models';
import {getPassSelection} from '../../../domain/passes';
import {formatSeatOrLot} from '../../../i18n/labels';
import {getStatusLabel} from '../ticketLabels';

interface TicketRowProps {
  ticket: Ticket;
  isLast: boolean;
}

export const TicketRow = memo(({ticket, isLast}: TicketRowProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isValid = ticket.status === 'valid';
  return (
    <View
      className={clsx(
        'bg-surface px-4',
        isLast && 'mb-3.5 rounded-b-card pb-2',
      )}>
      <Touchable
        onPress={() =>
          navigation.navigate('TicketDetail', getPassSelection(ticket))
        }
        className="min-h-12 flex-row items-center gap-2 py-1.5">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
          <TicketKindChip kind={ticket.kind} />
          <View className="grow basis-32">
            <AppText weight="medium" color={isValid ? 'foreground' : 'muted'}>
              {formatSeatOrLot(ticket)}
            </AppText>
            {isValid && ticket.kind === 'single' && (
              <AppText variant="caption" color="muted">
                {ticket.typeName}
              </AppText>
            )}
            {!isValid && (
              <AppText variant="caption" weight="semibold" color="muted">
                {getStatusLabel(ticket)}
              </AppText>
            )}
            {isValid && ticket.paymentDue && (
              <AppText variant="caption" weight="semibold" color="warning">
                {t('tickets.notices.paymentDue.title')}
              </AppText>
            )}
          </View>
        </View>
        <Icon name="arrowRight" size={16} color="muted" />
      </Touchable>
    </View>
  );
});
