import {View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import {useColors} from '../theme/ThemeScope';

/** The tear line across a card that has 16 points of side padding. */
export function Perforation() {
  const colors = useColors();
  return (
    <View
      aria-hidden
      className="-mx-4 h-5 flex-row items-center gap-1.5 overflow-hidden">
      <View className="-ml-2.5 size-5 rounded-full bg-background" />
      <View className="flex-1">
        <Svg width="100%" height={2}>
          <Line
            x1={0}
            y1={1}
            x2="100%"
            y2={1}
            stroke={colors.border}
            strokeWidth={2}
            strokeDasharray="6 4"
          />
        </Svg>
      </View>
      <View className="-mr-2.5 size-5 rounded-full bg-background" />
    </View>
  );
}
