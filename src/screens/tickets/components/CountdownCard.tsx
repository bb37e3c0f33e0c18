import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Circle, G, Line} from 'react-native-svg';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {SchoolGradient} from '../../../components/SchoolGradient';
import {getCountdown} from '../../../domain/countdown';
import {findNextEvent, getStartTime, isEventLive} from '../../../domain/events';
import type {School, SchoolEvent} from '../../../domain/models';
import type {TicketGroup} from '../../../domain/ticketGroups';
import {countHeldTickets} from '../../../domain/tickets';
import {formatMatchup, joinDetails} from '../../../i18n/labels';
import {useColors} from '../../../theme/ThemeScope';
import {formatStartAndVenue} from '../ticketLabels';

function FieldMarkings() {
  const {white} = useColors();
  return (
    <View aria-hidden className="absolute right-0 top-0">
      <Svg width={140} height={156}>
        <G stroke={white} strokeOpacity={0.14} strokeWidth={2} fill="none">
          <Circle cx={96} cy={60} r={92} />
          <Circle cx={96} cy={60} r={46} />
          <Line x1={96} y1={0} x2={96} y2={152} />
          <Line x1={4} y1={60} x2={140} y2={60} />
        </G>
      </Svg>
    </View>
  );
}

function TimeRemaining({event, now}: {event: SchoolEvent; now: number}) {
  const {t} = useTranslation();
  if (isEventLive(event, now)) {
    return (
      <View className="flex-row items-center gap-2">
        <View className="size-6 items-center justify-center rounded-full bg-live/30">
          <View className="size-3.5 rounded-full bg-live" />
        </View>
        <AppText variant="figure" color="white">
          {t('common.eventStatus.live')}
        </AppText>
      </View>
    );
  }
  const countdown = getCountdown(getStartTime(event), now);
  return (
    <AppText
      role="timer"
      aria-label={t('tickets.countdown.spoken', {...countdown})}
      // A longer value needs the smaller size to share its line with the button.
      variant={countdown.days < 10 ? 'figure' : 'title'}
      color="white">
      {t('tickets.countdown.value', {...countdown})}
    </AppText>
  );
}

interface CountdownCardProps {
  school: School;
  schedule: SchoolEvent[];
  /** The school's upcoming ticket groups. */
  groups: TicketGroup[];
  now: number;
}

/** The next game. Renders nothing when no game is coming up. */
export function CountdownCard({
  school,
  schedule,
  groups,
  now,
}: CountdownCardProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  // The wallet's copy of an event wins, so this card agrees with the list.
  const events = [...schedule, ...groups.map(group => group.event)];
  const eventsById = new Map(events.map(event => [event.id, event]));
  const event = findNextEvent([...eventsById.values()], now);
  if (!event) {
    return null;
  }
  const tickets = groups.find(group => group.event === event)?.tickets ?? [];
  const ticketCount = countHeldTickets(tickets);
  const heading = t(
    isEventLive(event, now)
      ? 'tickets.countdown.live'
      : 'tickets.countdown.next',
  );

  return (
    <View className="mb-3.5 overflow-hidden rounded-hero px-5 py-[18px]">
      <SchoolGradient school={school} direction="diagonal" />
      <FieldMarkings />
      <View accessible className="gap-0.5">
        <AppText variant="overline" color="white-muted">
          {joinDetails(heading, event.sport)}
        </AppText>
        <AppText variant="heading" color="white">
          {formatMatchup(event)}
        </AppText>
        <AppText variant="caption" color="white-muted">
          {formatStartAndVenue(event, school.timezone)}
        </AppText>
      </View>
      <View className="mt-4 min-h-11 flex-row flex-wrap items-center gap-2">
        <View className="grow-[100]">
          <TimeRemaining event={event} now={now} />
        </View>
        {ticketCount > 0 && (
          <Button
            variant="accent"
            size="small"
            icon="qrCode"
            className="grow"
            label={t('common.ticketCount', {count: ticketCount})}
            onPress={() =>
              navigation.navigate('TicketDetail', {
                mode: 'game',
                eventId: event.id,
              })
            }
          />
        )}
      </View>
    </View>
  );
}
