import {View} from 'react-native';
import type {ColorName} from '../theme/colors';
import {useColors} from '../theme/ThemeScope';
import {icons, type IconName} from './icons';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  variant?: 'Linear' | 'Bold' | 'Bulk';
  className?: string;
}

/** A decorative icon. The control that holds it carries the label. */
export function Icon({
  name,
  size = 20,
  color = 'foreground',
  variant = 'Linear',
  className,
}: IconProps) {
  const Glyph = icons[name];
  const colors = useColors();
  return (
    <View aria-hidden className={className}>
      <Glyph size={size} color={colors[color]} variant={variant} />
    </View>
  );
}
