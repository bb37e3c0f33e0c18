import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card, Divider} from '../../../components/Card';
import {TicketKindChip} from '../../../components/TicketKindChip';
import {TicketQrCode} from '../../../components/TicketQrCode';
import {formatInstant} from '../../../domain/dates';
import type {SchoolEvent, Ticket} from '../../../domain/models';
import {
  formatGate,
  formatMatchup,
  formatTicketNumber,
  joinDetails,
} from '../../../i18n/labels';
import {ThemeScope} from '../../../theme/ThemeScope';

interface SoldTicketCardProps {
  ticket: Ticket;
  event: SchoolEvent | undefined;
  timezone: string;
  codeSize: number;
  /** A code is slow to compute, so one that is out of view only keeps its space. */
  isCodeVisible: boolean;
}

/** White in both themes, so that a gate can scan it from this screen. */
export function SoldTicketCard({
  ticket,
  event,
  timezone,
  codeSize,
  isCodeVisible,
}: SoldTicketCardProps) {
  const {t} = useTranslation();
  return (
    <ThemeScope scheme="light">
      <Card className="py-4">
        <View
          accessible
          className="flex-row flex-wrap items-center gap-x-3 gap-y-1 pb-3">
          <View className="shrink grow basis-32">
            <AppText variant="subheading">{ticket.typeName}</AppText>
            {event && (
              <>
                <AppText variant="caption" color="muted">
                  {joinDetails(
                    formatMatchup(event),
                    ticket.gate && formatGate(ticket.gate),
                  )}
                </AppText>
                <AppText variant="caption" color="muted">
                  {formatInstant(event.startsAt, timezone, 'eventStart')}
                </AppText>
              </>
            )}
          </View>
          <TicketKindChip kind={ticket.kind} />
        </View>
        <Divider />
        <View className="items-center">
          <View style={{height: codeSize}}>
            {isCodeVisible && (
              <TicketQrCode payload={ticket.qrPayload} size={codeSize} />
            )}
          </View>
          <AppText variant="caption" color="muted">
            {t('boxOffice.tickets.number')}
          </AppText>
          <AppText variant="title" selectable>
            {formatTicketNumber(ticket.number)}
          </AppText>
        </View>
      </Card>
    </ThemeScope>
  );
}
