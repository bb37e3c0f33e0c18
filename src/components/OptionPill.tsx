import {clsx} from 'clsx';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {IconName} from './icons';
import {Touchable} from './Touchable';

const unselectedClasses = {
  surface: 'bg-surface',
  secondary: 'bg-surface-muted',
};

interface OptionPillProps {
  label: string;
  isSelected: boolean;
  onSelect: () => void;
  /** The fill while unselected. */
  variant?: keyof typeof unselectedClasses;
  icon?: IconName;
  isDisabled?: boolean;
  /** Sets the width and the side padding. */
  className: string;
}

/** One choice of a radiogroup. */
export function OptionPill({
  label,
  isSelected,
  onSelect,
  variant = 'surface',
  icon,
  isDisabled = false,
  className,
}: OptionPillProps) {
  const color = isSelected ? 'inverse' : 'foreground';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onSelect}
      className={clsx(
        'min-h-11 flex-row items-center justify-center gap-2 rounded-full py-1',
        isSelected ? 'bg-foreground' : unselectedClasses[variant],
        className,
      )}>
      {icon && <Icon name={icon} color={color} />}
      <AppText weight="semibold" color={color} className="shrink text-center">
        {label}
      </AppText>
    </Touchable>
  );
}
