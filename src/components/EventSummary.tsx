import type {ReactNode} from 'react';
import {View} from 'react-native';
import {formatInstant} from '../domain/dates';
import type {SchoolEvent} from '../domain/models';
import {formatMatchup, joinDetails} from '../i18n/labels';
import {AppText} from './AppText';
import {DateBadge} from './DateBadge';

interface EventSummaryProps {
  event: SchoolEvent;
  timezone: string;
  trailing?: ReactNode;
}

/** Date badge, opponent, sport and time. trailing wraps when space runs out. */
export function EventSummary({event, timezone, trailing}: EventSummaryProps) {
  const startTime = formatInstant(event.startsAt, timezone, 'weekdayTime');
  return (
    <View className="flex-row items-center gap-3">
      <DateBadge instant={event.startsAt} timezone={timezone} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <View className="grow basis-36 gap-0.5">
          <AppText variant="subheading">{formatMatchup(event)}</AppText>
          <AppText variant="caption" color="muted">
            {joinDetails(event.sport, startTime)}
          </AppText>
        </View>
        {trailing}
      </View>
    </View>
  );
}
