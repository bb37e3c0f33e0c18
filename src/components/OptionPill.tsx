import {clsx} from 'clsx';
import {AppText} from './AppText';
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
  isDisabled?: boolean;
  /** Sets the width and the padding. */
  className: string;
}

/** One choice of a radiogroup. */
export function OptionPill({
  label,
  isSelected,
  onSelect,
  variant = 'surface',
  isDisabled = false,
  className,
}: OptionPillProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onSelect}
      className={clsx(
        'min-h-11 items-center justify-center rounded-full',
        isSelected ? 'bg-foreground' : unselectedClasses[variant],
        className,
      )}>
      <AppText
        weight="semibold"
        color={isSelected ? 'inverse' : 'foreground'}
        className="text-center">
        {label}
      </AppText>
    </Touchable>
  );
}
