import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Perforation} from '../../../components/Perforation';
import {TicketKindChip} from '../../../components/TicketKindChip';
import type {Verdict} from '../../../domain/scanVerdict';
import {useAnnouncement} from '../../../hooks/app/useAnnouncement';
import {joinDetails} from '../../../i18n/labels';
import {describeVerdict, formatSeat} from '../scannerLabels';
import {useLabelContext} from '../useLabelContext';

/** The ticket that a number belongs to, and what the manifest says about it. */
export function LookupResult({verdict}: {verdict: Verdict}) {
  const {t} = useTranslation();
  const {title, detail} = describeVerdict(verdict, useLabelContext());
  const isValid = verdict.result === 'accept';
  const status = isValid ? t('scanner.lookup.valid') : title;
  const color = isValid ? 'success' : 'danger';
  const seat = formatSeat(verdict);
  useAnnouncement(joinDetails(status, verdict.ticketType?.name, seat));

  return (
    <Card accessible className="gap-1 py-3.5">
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="grow basis-36">
          <AppText variant="subheading">
            {verdict.ticketType?.name ?? t('scanner.verdict.newTicket')}
          </AppText>
          <AppText variant="caption" color="muted">
            {seat}
          </AppText>
        </View>
        {verdict.ticketType && (
          <TicketKindChip kind={verdict.ticketType.kind} />
        )}
      </View>
      <Perforation />
      <View className="flex-row items-center gap-2.5">
        <Icon
          name={isValid ? 'tickCircle' : 'closeCircle'}
          variant="Bold"
          size={24}
          color={color}
        />
        <View className="flex-1">
          <AppText weight="semibold" color={color}>
            {status}
          </AppText>
          <AppText variant="caption" color="muted">
            {isValid ? t('scanner.lookup.validDetail') : detail}
          </AppText>
        </View>
      </View>
    </Card>
  );
}
