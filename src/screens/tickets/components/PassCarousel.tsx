import {useDeferredValue, useEffect, type ReactNode} from 'react';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {Pass} from '../../../domain/passes';
import {useLayoutSize} from '../../../hooks/app/useLayoutSize';
import {MOTION_DURATION_MS} from '../../../theme/layout';
import {PassCard} from './PassCard';

const SIDE_MARGIN = 26;
const PASS_GAP = 12;
const MAX_PASS_WIDTH = 420;
/** A release counts as this much further travel at its velocity. */
const PROJECTION_SECONDS = 0.2;
/** How far the first and last pass can be dragged past the end, in passes. */
const MAX_OVERSCROLL = 0.15;

const timing = {duration: MOTION_DURATION_MS};

interface SlideProps {
  index: number;
  position: SharedValue<number>;
  width: number;
  isFirstInRow: boolean;
  children: ReactNode;
}

/** Slides overlap in one row, which gives them equal heights, and are then translated. */
function Slide({index, position, width, isFirstInRow, children}: SlideProps) {
  const animatedStyle = useAnimatedStyle(
    () => ({
      transform: [{translateX: (index - position.get()) * (width + PASS_GAP)}],
    }),
    [index, position, width],
  );
  const marginLeft = isFirstInRow ? 0 : -width;
  return (
    <Animated.View style={[{width, marginLeft}, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

interface PassCarouselProps {
  passes: Pass[];
  activeIndex: number;
  onSelectIndex: (index: number) => void;
}

/** Draws the active pass first, then its two neighbours, and no others. */
export function PassCarousel({
  passes,
  activeIndex,
  onSelectIndex,
}: PassCarouselProps) {
  const {size, onLayout} = useLayoutSize();
  const passWidth = size
    ? Math.min(size.width - 2 * SIDE_MARGIN, MAX_PASS_WIDTH)
    : 0;
  const neighborCount = useDeferredValue(size ? 1 : 0);
  const lastIndex = passes.length - 1;

  /** The scroll position, in passes. */
  const position = useSharedValue(activeIndex);
  useEffect(() => {
    position.set(withTiming(activeIndex, timing));
  }, [position, activeIndex]);

  const panGesture = usePanGesture({
    testID: 'pass-swipe',
    enabled: lastIndex > 0,
    activeOffsetX: [-10, 10],
    failOffsetY: [-20, 20],
    onUpdate: ({translationX}) => {
      'worklet';
      const dragPosition = activeIndex - translationX / (passWidth + PASS_GAP);
      position.set(
        clamp(dragPosition, -MAX_OVERSCROLL, lastIndex + MAX_OVERSCROLL),
      );
    },
    onDeactivate: ({translationX, velocityX}) => {
      'worklet';
      const travel = translationX + velocityX * PROJECTION_SECONDS;
      const step = Math.abs(travel) > passWidth / 3 ? -Math.sign(travel) : 0;
      const targetIndex = clamp(activeIndex + step, 0, lastIndex);
      position.set(withTiming(targetIndex, timing));
      scheduleOnRN(onSelectIndex, targetIndex);
    },
  });

  const startIndex = Math.max(0, activeIndex - neighborCount);
  const drawnPasses = size
    ? passes.slice(startIndex, activeIndex + neighborCount + 1)
    : [];

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View
        testID="pass-carousel"
        onLayout={onLayout}
        className="flex-row justify-center overflow-hidden">
        {drawnPasses.map((pass, offset) => (
          <Slide
            key={pass.ticket.id}
            index={startIndex + offset}
            position={position}
            width={passWidth}
            isFirstInRow={offset === 0}>
            <PassCard
              pass={pass}
              width={passWidth}
              isActive={startIndex + offset === activeIndex}
            />
          </Slide>
        ))}
      </View>
    </GestureDetector>
  );
}
