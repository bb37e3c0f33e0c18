import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useColors} from '../../../theme/ThemeScope';

/** Darkens the top of the picture, so the header stays readable in daylight. */
export function CameraScrim() {
  const {ink} = useColors();
  return (
    <View aria-hidden className="absolute inset-x-0 top-0 h-56">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="camera-scrim" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={ink} stopOpacity={0.92} />
            <Stop offset="0.5" stopColor={ink} stopOpacity={0.85} />
            <Stop offset="1" stopColor={ink} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#camera-scrim)" />
      </Svg>
    </View>
  );
}
