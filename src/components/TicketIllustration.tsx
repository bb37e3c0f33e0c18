import {View} from 'react-native';
import Svg, {Circle, G, Line, Rect} from 'react-native-svg';
import {useColors} from '../theme/ThemeScope';

export function TicketIllustration() {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={176} height={124} viewBox="0 0 176 124">
        <G transform="rotate(-11 84 54)">
          <Rect
            x={14}
            y={16}
            width={140}
            height={78}
            rx={16}
            fill={colors.single}
            opacity={0.22}
          />
        </G>
        <G transform="rotate(5 92 72)">
          <Rect
            x={22}
            y={33}
            width={142}
            height={78}
            rx={16}
            fill={colors.surface}
          />
          <Rect
            x={38}
            y={53}
            width={62}
            height={10}
            rx={5}
            fill={colors.single}
          />
          <Rect
            x={38}
            y={73}
            width={40}
            height={10}
            rx={5}
            fill={colors.border}
          />
          <Line
            x1={122}
            y1={42}
            x2={122}
            y2={104}
            stroke={colors.border}
            strokeWidth={2}
            strokeDasharray="5 5"
          />
          <Circle cx={143} cy={72} r={9} fill={colors.accent} />
        </G>
      </Svg>
    </View>
  );
}
