import {clsx} from 'clsx';
import {View} from 'react-native';
import {toneStyles, type Tone} from '../theme/colors';
import {Icon} from './Icon';
import type {IconName} from './icons';

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  variant?: 'Bulk' | 'Bold';
}

export function IconDisc({
  icon,
  tone = 'single',
  size = 76,
  variant = 'Bulk',
}: IconDiscProps) {
  const {color, tintClass} = toneStyles[tone];
  return (
    <View
      className={clsx('items-center justify-center rounded-full', tintClass)}
      style={{width: size, height: size}}>
      <Icon name={icon} size={size / 2} color={color} variant={variant} />
    </View>
  );
}
