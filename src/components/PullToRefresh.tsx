import {useState} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {useColors} from '../theme/ThemeScope';

interface PullToRefreshProps extends Omit<
  RefreshControlProps,
  'refreshing' | 'onRefresh'
> {
  onRefresh: () => Promise<unknown>;
}

/** A refreshControl that spins for a pull, but not for a background sync. */
export function PullToRefresh({onRefresh, ...props}: PullToRefreshProps) {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      tintColor={colors.muted}
      colors={[colors.foreground]}
      progressBackgroundColor={colors.surface}
      onRefresh={() => {
        setIsRefreshing(true);
        onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}
