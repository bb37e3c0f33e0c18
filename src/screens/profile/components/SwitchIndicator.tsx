import {clsx} from 'clsx';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {MOTION_DURATION_MS} from '../../../theme/layout';

const THUMB_TRAVEL = 20;

interface SwitchIndicatorProps {
  isOn: boolean;
  isDisabled: boolean;
}

/** The track and thumb of a switch. The row that holds it is the control. */
export function SwitchIndicator({isOn, isDisabled}: SwitchIndicatorProps) {
  const thumbStyle = useAnimatedStyle(() => {
    const offset = isOn ? THUMB_TRAVEL : 0;
    return {
      transform: [
        {translateX: withTiming(offset, {duration: MOTION_DURATION_MS})},
      ],
    };
  });
  return (
    <View
      aria-hidden
      className={clsx(
        'w-[50px] items-start rounded-full p-[3px]',
        isOn ? 'bg-accept' : 'bg-muted',
        isDisabled ? 'opacity-40' : 'opacity-100',
      )}>
      <Animated.View style={thumbStyle}>
        <View className="size-6 rounded-full bg-white" />
      </Animated.View>
    </View>
  );
}
