import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Icon} from '../../../components/Icon';
import type {IconName} from '../../../components/icons';
import {TicketQrCode} from '../../../components/TicketQrCode';
import type {Ticket} from '../../../domain/models';
import {isTransferredAway} from '../../../domain/tickets';
import {getStatusLabel, getStatusReason} from '../ticketLabels';

function getStatusIcon(ticket: Ticket): IconName {
  if (ticket.status === 'used') {
    return 'tickCircle';
  }
  return isTransferredAway(ticket) ? 'transfer' : 'closeCircle';
}

interface PassCodeProps {
  ticket: Ticket;
  timezone: string;
  size: number;
  isActive: boolean;
}

/** The QR code, or a grey overlay with the reason that it no longer admits. */
export function PassCode({ticket, timezone, size, isActive}: PassCodeProps) {
  const {t} = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const isUsed = ticket.status === 'used';

  if (ticket.status === 'valid') {
    return <TicketQrCode payload={ticket.qrPayload} size={size} />;
  }
  if (isUsed && isRevealed) {
    return (
      <>
        <TicketQrCode payload={ticket.qrPayload} size={size} />
        <AppText variant="caption" className="px-5 pb-1 text-center">
          {getStatusReason(ticket, timezone)}
        </AppText>
      </>
    );
  }
  return (
    <View className="p-3.5" style={{width: size, minHeight: size}}>
      <View className="grow items-center justify-center gap-1 rounded-card bg-overlay p-4">
        <Icon
          name={getStatusIcon(ticket)}
          size={48}
          color="white"
          variant="Bold"
        />
        <AppText variant="title" color="white" className="mt-1 text-center">
          {getStatusLabel(ticket)}
        </AppText>
        <AppText weight="medium" color="white" className="text-center">
          {getStatusReason(ticket, timezone)}
        </AppText>
        {isUsed && isActive && (
          <Button
            variant="surface"
            size="small"
            label={t('tickets.detail.showCodeAnyway')}
            onPress={() => setIsRevealed(true)}
            className="mt-3"
          />
        )}
      </View>
    </View>
  );
}
