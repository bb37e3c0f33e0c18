import {StyleSheet, View} from 'react-native';
import Svg, {Defs, RadialGradient, Rect, Stop} from 'react-native-svg';

/** Stands in for the camera's picture: a dim gate that the torch lights up. */
export function CameraScene({isTorchOn}: {isTorchOn: boolean}) {
  return (
    <View testID="camera-view" aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id="camera-scene" cx="50%" cy="42%" r="70%">
            <Stop offset="0" stopColor={isTorchOn ? '#77705F' : '#3A414E'} />
            <Stop offset="1" stopColor="#0D0F13" />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#camera-scene)" />
      </Svg>
    </View>
  );
}
