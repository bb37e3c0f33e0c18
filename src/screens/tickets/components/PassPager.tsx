import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {AppText} from '../../../components/AppText';
import {IconButton} from '../../../components/IconButton';
import type {PassSelection} from '../../../domain/passes';
import {useAnnouncement} from '../../../hooks/app/useAnnouncement';
import {MOTION_DURATION_MS} from '../../../theme/layout';

const MAX_DOT_COUNT = 9;

const timing = {duration: MOTION_DURATION_MS};

function Dot({isActive}: {isActive: boolean}) {
  const animatedStyle = useAnimatedStyle(
    () => ({
      width: withTiming(isActive ? 22 : 7, timing),
      opacity: withTiming(isActive ? 1 : 0.4, timing),
    }),
    [isActive],
  );
  return (
    <Animated.View style={animatedStyle}>
      <View className="h-[7px] rounded-full bg-white" />
    </Animated.View>
  );
}

interface PassPagerProps {
  mode: PassSelection['mode'];
  passCount: number;
  activeIndex: number;
  onSelectIndex: (index: number) => void;
}

/** The carousel's position, with buttons as the alternative to swiping. */
export function PassPager({
  mode,
  passCount,
  activeIndex,
  onSelectIndex,
}: PassPagerProps) {
  const {t} = useTranslation();
  const positionLabel = t(`tickets.detail.position.${mode}`, {
    position: activeIndex + 1,
    total: passCount,
  });
  useAnnouncement(positionLabel);
  const dotCount = Math.min(passCount, MAX_DOT_COUNT);
  const centeredStart = activeIndex - Math.floor(dotCount / 2);
  const startIndex = Math.max(0, Math.min(centeredStart, passCount - dotCount));
  const dotIndexes = Array.from(
    {length: dotCount},
    (_, offset) => startIndex + offset,
  );
  return (
    <View className="flex-row items-center px-[26px] pt-3">
      <IconButton
        icon="arrowLeft"
        variant="translucent"
        label={t(`tickets.detail.previous.${mode}`)}
        isDisabled={activeIndex === 0}
        onPress={() => onSelectIndex(activeIndex - 1)}
      />
      <View className="flex-1 items-center gap-2">
        <View aria-hidden className="flex-row gap-1.5">
          {dotIndexes.map(index => (
            <Dot key={index} isActive={index === activeIndex} />
          ))}
        </View>
        <AppText variant="caption" color="white" className="text-center">
          {positionLabel}
        </AppText>
      </View>
      <IconButton
        icon="arrowRight"
        variant="translucent"
        label={t(`tickets.detail.next.${mode}`)}
        isDisabled={activeIndex === passCount - 1}
        onPress={() => onSelectIndex(activeIndex + 1)}
      />
    </View>
  );
}
