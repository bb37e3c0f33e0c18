import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Line, Path} from 'react-native-svg';
import {AppText} from '../../../components/AppText';
import {Banner} from '../../../components/Banner';
import {EventStatusChip} from '../../../components/EventStatusChip';
import {TicketKindChip} from '../../../components/TicketKindChip';
import type {Pass} from '../../../domain/passes';
import {useNow} from '../../../hooks/app/useNow';
import {
  formatMatchup,
  formatSeatOrLot,
  formatTicketNumber,
} from '../../../i18n/labels';
import {ThemeScope, useColors} from '../../../theme/ThemeScope';
import {formatStartAndVenue} from '../ticketLabels';
import {PassCode} from './PassCode';

const NOTCH_RADIUS = 10;

/** A strip with real cut-outs, since the gradient must show through them. */
function TearLine({width}: {width: number}) {
  const {surface, border} = useColors();
  const height = 2 * NOTCH_RADIUS + 2;
  const arc = `a${NOTCH_RADIUS} ${NOTCH_RADIUS} 0 0 0 0`;
  return (
    <View aria-hidden className="-my-px">
      <Svg width={width} height={height}>
        <Path
          d={`M0 0H${width}v1${arc} ${2 * NOTCH_RADIUS}v1H0v-1${arc} ${-2 * NOTCH_RADIUS}z`}
          fill={surface}
        />
        <Line
          x1={18}
          y1={height / 2}
          x2={width - 18}
          y2={height / 2}
          stroke={border}
          strokeWidth={2}
          strokeDasharray="6 4"
        />
      </Svg>
    </View>
  );
}

function PassField({label, value}: {label: string; value: string}) {
  return (
    <View accessible className="max-w-full">
      <AppText variant="overline" color="muted">
        {label}
      </AppText>
      <AppText variant="subheading">{value}</AppText>
    </View>
  );
}

function PassNotices({pass: {ticket, group}}: {pass: Pass}) {
  const {t} = useTranslation();
  const {status} = group.event;
  return (
    <>
      {(status === 'postponed' || status === 'cancelled') && (
        <Banner
          tone={status === 'postponed' ? 'warning' : 'danger'}
          icon="calendarRemove"
          title={t(`tickets.notices.${status}.title`)}
          message={t(`tickets.notices.${status}.message`)}
        />
      )}
      {ticket.paymentDue && ticket.status === 'valid' && (
        <Banner
          tone="warning"
          icon="card"
          title={t('tickets.notices.paymentDue.title')}
          message={t('tickets.notices.paymentDue.message')}
        />
      )}
    </>
  );
}

interface PassCardProps {
  pass: Pass;
  width: number;
  isActive: boolean;
}

/** White in both themes, so that a scanner reads it. */
export const PassCard = memo(({pass, width, isActive}: PassCardProps) => {
  const {t} = useTranslation();
  const now = useNow();
  const {ticket} = pass;
  const {event, school} = pass.group;
  return (
    <ThemeScope scheme="light" aria-hidden={!isActive} className="grow">
      <View className="items-center rounded-t-hero bg-surface pb-1 pt-[18px]">
        <View accessible className="gap-0.5 self-stretch px-5">
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <AppText variant="heading" className="shrink grow">
              {formatMatchup(event)}
            </AppText>
            <TicketKindChip kind={ticket.kind} />
            <EventStatusChip event={event} now={now} />
          </View>
          <AppText variant="caption" color="muted">
            {formatStartAndVenue(event, school.timezone)}
          </AppText>
        </View>
        <PassCode
          ticket={ticket}
          timezone={school.timezone}
          size={width - 24}
          isActive={isActive}
        />
        <View className="flex-row flex-wrap justify-center gap-x-3 px-5">
          {ticket.kind === 'single' && (
            <AppText weight="semibold">{ticket.typeName}</AppText>
          )}
          <AppText weight="medium" color="muted" className="tracking-[1.5px]">
            {formatTicketNumber(ticket.number)}
          </AppText>
        </View>
      </View>
      <TearLine width={width} />
      <View className="grow gap-2.5 rounded-b-hero bg-surface px-5 pb-4 pt-1">
        <View className="flex-row flex-wrap gap-x-7 gap-y-2">
          <PassField
            label={t('tickets.detail.gate')}
            value={ticket.gate ?? t('tickets.detail.anyGate')}
          />
          <PassField
            label={t(
              ticket.kind === 'tailgate'
                ? 'tickets.detail.lot'
                : 'tickets.detail.seat',
            )}
            value={formatSeatOrLot(ticket)}
          />
        </View>
        <PassNotices pass={pass} />
      </View>
    </ThemeScope>
  );
});
