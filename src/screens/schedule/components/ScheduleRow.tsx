import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {CardSegment} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {DateBadge} from '../../../components/DateBadge';
import {EventStatusChip} from '../../../components/EventStatusChip';
import {SectionLabel} from '../../../components/SectionLabel';
import {Touchable} from '../../../components/Touchable';
import {formatInstant} from '../../../domain/dates';
import type {School, SchoolEvent, Ticket} from '../../../domain/models';
import {getGameResult, type ScheduleEntry} from '../../../domain/schedule';
import {countHeldTickets} from '../../../domain/tickets';
import {formatMatchup, joinDetails} from '../../../i18n/labels';
import {getSchoolColors} from '../../../theme/schoolColors';

function formatMonth(event: SchoolEvent, now: number, timezone: string) {
  const isThisYear =
    formatInstant(event.startsAt, timezone, 'year') ===
    formatInstant(now, timezone, 'year');
  return formatInstant(
    event.startsAt,
    timezone,
    isThisYear ? 'monthName' : 'monthYear',
  );
}

function ResultChip({event}: {event: SchoolEvent}) {
  const {t} = useTranslation();
  const result = getGameResult(event);
  if (!result) {
    return <Chip label={t('schedule.final')} />;
  }
  return (
    <Chip
      tone={result.outcome === 'win' ? 'success' : 'neutral'}
      label={t(`schedule.result.${result.outcome}`, {...result})}
    />
  );
}

interface ScheduleRowProps {
  entry: ScheduleEntry;
  school: School;
  /** The fan's tickets for this event, if any. */
  tickets: Ticket[] | undefined;
  isNext: boolean;
  now: number;
}

export const ScheduleRow = memo(
  ({
    entry: {event, isFirstOfMonth, isLastOfMonth},
    school,
    tickets,
    isNext,
    now,
  }: ScheduleRowProps) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {timezone} = school;
    const isPlayable = event.status === 'scheduled' || event.status === 'live';
    const ticketCount = isPlayable ? countHeldTickets(tickets ?? []) : 0;

    const content = (
      <View className="flex-row items-center gap-3 py-3">
        <DateBadge
          instant={event.startsAt}
          timezone={timezone}
          topLine="weekday"
          highlightColor={isNext ? getSchoolColors(school).primary : undefined}
        />
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <View className="grow basis-32">
            <AppText weight="semibold">{formatMatchup(event)}</AppText>
            <AppText variant="caption" color="muted">
              {joinDetails(
                event.sport,
                formatInstant(event.startsAt, timezone, 'time'),
              )}
            </AppText>
            <AppText variant="caption" color="muted">
              {joinDetails(
                t(event.home ? 'schedule.home' : 'schedule.away'),
                event.venue,
              )}
            </AppText>
          </View>
          <View className="gap-1">
            <EventStatusChip event={event} now={now} />
            {event.status === 'final' && <ResultChip event={event} />}
            {ticketCount > 0 && (
              <Chip
                tone="single"
                icon="ticket"
                label={t('common.ticketCount', {count: ticketCount})}
              />
            )}
          </View>
        </View>
      </View>
    );

    return (
      <>
        {isFirstOfMonth && (
          <SectionLabel label={formatMonth(event, now, timezone)} />
        )}
        <CardSegment isFirst={isFirstOfMonth} isLast={isLastOfMonth}>
          {tickets ? (
            <Touchable
              onPress={() =>
                navigation.navigate('TicketDetail', {
                  mode: 'game',
                  eventId: event.id,
                })
              }>
              {content}
            </Touchable>
          ) : (
            <View accessible>{content}</View>
          )}
        </CardSegment>
      </>
    );
  },
);
