import {clsx} from 'clsx';
import type {ColorName} from '../theme/colors';
import {Icon} from './Icon';
import type {IconName} from './icons';
import {Touchable} from './Touchable';

const variants = {
  surface: {className: 'bg-surface', color: 'foreground'},
  primary: {className: 'bg-foreground', color: 'inverse'},
  secondary: {className: 'bg-surface-muted', color: 'foreground'},
  accent: {className: 'bg-accent', color: 'ink'},
  translucent: {className: 'bg-white/15', color: 'white'},
  plain: {className: 'bg-transparent', color: 'muted'},
} satisfies Record<string, {className: string; color: ColorName}>;

export interface IconButtonProps {
  icon: IconName | 'close';
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  isDisabled = false,
}: IconButtonProps) {
  const {className, color} = variants[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'size-11 items-center justify-center rounded-full',
        className,
        isDisabled && 'opacity-40',
      )}>
      {icon === 'close' ? (
        // Iconsax has no bare cross.
        <Icon name="add" size={26} color={color} className="rotate-45" />
      ) : (
        <Icon name={icon} color={color} />
      )}
    </Touchable>
  );
}
