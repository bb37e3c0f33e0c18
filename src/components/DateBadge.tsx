import {View} from 'react-native';
import {formatInstant} from '../domain/dates';
import {AppText} from './AppText';

interface DateBadgeProps {
  instant: string;
  timezone: string;
  topLine?: 'month' | 'weekday';
  /** A dark fill that marks the date, such as the school's colour. */
  highlightColor?: string;
}

export function DateBadge({
  instant,
  timezone,
  topLine = 'month',
  highlightColor,
}: DateBadgeProps) {
  return (
    <View
      className="min-h-[54px] min-w-[50px] items-center justify-center rounded-field bg-surface-muted px-2 py-1.5"
      style={highlightColor ? {backgroundColor: highlightColor} : null}>
      <AppText
        variant="overline"
        color={highlightColor ? 'white-muted' : 'muted'}>
        {formatInstant(instant, timezone, topLine)}
      </AppText>
      <AppText
        variant="heading"
        weight="bold"
        color={highlightColor ? 'white' : 'foreground'}
        className="-mt-0.5">
        {formatInstant(instant, timezone, 'day')}
      </AppText>
    </View>
  );
}
