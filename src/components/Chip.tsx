import {clsx} from 'clsx';
import {View} from 'react-native';
import {toneStyles, type Tone} from '../theme/colors';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {IconName} from './icons';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  className?: string;
}

export function Chip({label, tone = 'neutral', icon, className}: ChipProps) {
  const {color, tintClass} = toneStyles[tone];
  return (
    <View
      className={clsx(
        'flex-row items-center justify-center gap-1 rounded-full px-2.5 py-1',
        tintClass,
        className,
      )}>
      {icon && <Icon name={icon} size={14} color={color} variant="Bold" />}
      <AppText
        variant="caption"
        weight="semibold"
        color={color}
        className="shrink">
        {label}
      </AppText>
    </View>
  );
}
