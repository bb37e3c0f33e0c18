import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle, Path} from 'react-native-svg';
import type {ColorName} from '../../../theme/colors';
import {MOTION_DURATION_MS} from '../../../theme/layout';
import {useColors} from '../../../theme/ThemeScope';

const symbolPaths = {
  check: 'M76 107L96 126L133 86',
  cross: 'M83 83L125 125M125 83L83 125',
  exclamation: 'M104 70V110M104 137V137.1',
};

export type VerdictSymbol = keyof typeof symbolPaths;

interface VerdictMarkProps {
  symbol: VerdictSymbol;
  color: ColorName;
}

/** Grows slightly as it mounts, so two ACCEPTs in a row are seen as two. */
export function VerdictMark({symbol, color}: VerdictMarkProps) {
  const colors = useColors();
  const scale = useSharedValue(0.8);
  useEffect(() => {
    scale.set(withTiming(1, {duration: MOTION_DURATION_MS}));
  }, [scale]);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}],
  }));

  return (
    <View aria-hidden className="size-52 shrink">
      <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
        <Svg width="100%" height="100%" viewBox="0 0 208 208">
          <Circle
            cx={104}
            cy={104}
            r={104}
            fill={colors.white}
            opacity={0.16}
          />
          <Circle cx={104} cy={104} r={84} fill={colors.white} />
          <Path
            d={symbolPaths[symbol]}
            fill="none"
            stroke={colors[color]}
            strokeWidth={13}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </Animated.View>
    </View>
  );
}
