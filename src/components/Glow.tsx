import {useId} from 'react';
import {View} from 'react-native';
import Svg, {Defs, RadialGradient, Rect, Stop} from 'react-native-svg';
import {useScheme} from '../theme/ThemeScope';

const WIDTH = 300;
const HEIGHT = 260;

/** The soft light in a page's top right corner. */
export function Glow({color}: {color: string}) {
  const gradientId = useId();
  const opacity = useScheme() === 'dark' ? 0.36 : 0.3;
  return (
    <View aria-hidden className="pointer-events-none absolute right-0 top-0">
      <Svg width={WIDTH} height={HEIGHT}>
        <Defs>
          <RadialGradient
            id={gradientId}
            cx={WIDTH - 20}
            cy={0}
            r={HEIGHT}
            gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={color} stopOpacity={opacity} />
            <Stop offset={0.5} stopColor={color} stopOpacity={opacity * 0.42} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={WIDTH} height={HEIGHT} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
