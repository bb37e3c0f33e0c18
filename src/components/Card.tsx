import {clsx} from 'clsx';
import {View, type ViewProps} from 'react-native';

/** A surface with the card radius and side padding; callers add py-*. */
export function Card({className, ...props}: ViewProps) {
  return (
    <View
      className={clsx('rounded-card bg-surface px-4', className)}
      {...props}
    />
  );
}

interface CardSegmentProps extends ViewProps {
  isFirst: boolean;
  isLast: boolean;
  hasDivider?: boolean;
}

/** One row of a card whose rows are separate items of a virtualised list. */
export function CardSegment({
  isFirst,
  isLast,
  hasDivider = true,
  className,
  children,
  ...props
}: CardSegmentProps) {
  return (
    <View
      className={clsx(
        'bg-surface px-4',
        isFirst && 'rounded-t-card pt-1',
        isLast && 'rounded-b-card pb-1',
        className,
      )}
      {...props}>
      {children}
      {hasDivider && !isLast && <Divider />}
    </View>
  );
}

export function Divider() {
  return <View className="h-px bg-border" />;
}
