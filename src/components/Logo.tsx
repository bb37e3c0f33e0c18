import {View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {useColors} from '../theme/ThemeScope';

export function Logo({size}: {size: number}) {
  const {accent, ink} = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={18} fill={accent} />
        <Path
          d="M32 12l18 14v8a4 4 0 0 0 0 8v7a3 3 0 0 1-3 3H17a3 3 0 0 1-3-3v-7a4 4 0 0 0 0-8v-8z"
          fill={ink}
        />
        <Path
          d="M22 38h20"
          stroke={accent}
          strokeWidth={2.5}
          strokeDasharray="2.5 3.3"
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
