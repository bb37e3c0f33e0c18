import {clsx} from 'clsx';
import {View} from 'react-native';
import {useAnnouncement} from '../hooks/app/useAnnouncement';
import {toneStyles, type Tone} from '../theme/colors';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {IconName} from './icons';
import {Touchable} from './Touchable';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  action?: {label: string; onPress: () => void};
  className?: string;
}

/** An inline notice. A danger banner is announced when it appears. */
export function Banner({
  tone,
  icon,
  title,
  message = '',
  action,
  className,
}: BannerProps) {
  const {color, tintClass} = toneStyles[tone];
  useAnnouncement(tone === 'danger' ? `${title} ${message}` : undefined);
  return (
    <View
      className={clsx(
        'flex-row items-center gap-3 rounded-field px-3.5 py-2.5',
        tintClass,
        className,
      )}>
      <Icon name={icon} size={22} color={color} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <View accessible role="status" className="grow basis-44">
          <AppText weight="semibold" color={color}>
            {title}
          </AppText>
          {message !== '' && (
            <AppText variant="caption" color={color}>
              {message}
            </AppText>
          )}
        </View>
        {action && (
          <Touchable
            onPress={action.onPress}
            className="-my-1.5 min-h-11 min-w-11 justify-center">
            <AppText weight="semibold" color={color} className="underline">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}
