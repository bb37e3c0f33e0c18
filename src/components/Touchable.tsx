import {clsx} from 'clsx';
import {Pressable, type PressableProps} from 'react-native';

/** A pressable that dims while pressed. Its default role is button. */
export function Touchable({className, ...props}: PressableProps) {
  return (
    <Pressable
      role="button"
      className={clsx('active:opacity-60', className)}
      {...props}
    />
  );
}
