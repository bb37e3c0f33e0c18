import {clsx} from 'clsx';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {Card} from './Card';

/** Wraps the blocks of a loading screen: one pulse and one accessible label. */
export function Skeleton({children}: {children: ReactNode}) {
  const {t} = useTranslation();
  const opacity = useSharedValue(0.55);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(1, {duration: 800}), -1, true));
  }, [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={animatedStyle}>
      <View className="gap-3.5">{children}</View>
    </Animated.View>
  );
}

/** className sets the size and the radius. */
export function SkeletonBlock({className}: {className: string}) {
  return <View className={clsx('bg-border', className)} />;
}

/** A card of rows, each with a leading square and two lines of text. */
export function SkeletonRows({rowCount}: {rowCount: number}) {
  return (
    <Card className="py-1">
      {Array.from({length: rowCount}, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 py-3">
          <SkeletonBlock className="size-[50px] rounded-field" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-3.5 w-3/5 rounded-full" />
            <SkeletonBlock className="h-2.5 w-2/5 rounded-full" />
          </View>
        </View>
      ))}
    </Card>
  );
}
