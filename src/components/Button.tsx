import {clsx} from 'clsx';
import {ActivityIndicator} from 'react-native';
import type {ColorName} from '../theme/colors';
import {useColors} from '../theme/ThemeScope';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {IconName} from './icons';
import {Touchable} from './Touchable';

const variants = {
  primary: {className: 'bg-foreground', color: 'inverse'},
  secondary: {className: 'bg-surface-muted', color: 'foreground'},
  surface: {className: 'bg-surface', color: 'foreground'},
  accent: {className: 'bg-accent', color: 'ink'},
  black: {className: 'bg-black', color: 'white'},
  danger: {className: 'bg-reject', color: 'white'},
  text: {className: 'bg-transparent', color: 'foreground'},
} satisfies Record<string, {className: string; color: ColorName}>;

const disabledVariant = {
  className: 'bg-surface-muted',
  color: 'muted',
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  size?: 'regular' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  className,
}: ButtonProps) {
  const colors = useColors();
  const appearance = isDisabled ? disabledVariant : variants[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-full py-2',
        size === 'small' ? 'min-h-11 px-4' : 'min-h-[52px] px-6',
        appearance.className,
        className,
      )}>
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[appearance.color]} />
      )}
      {icon && !isLoading && <Icon name={icon} color={appearance.color} />}
      <AppText
        variant={size === 'small' ? 'body' : 'subheading'}
        weight="semibold"
        color={appearance.color}
        className="shrink text-center">
        {label}
      </AppText>
    </Touchable>
  );
}
