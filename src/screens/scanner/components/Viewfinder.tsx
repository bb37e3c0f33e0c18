import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {AppText} from '../../../components/AppText';
import {useColors} from '../../../theme/ThemeScope';

const CORNERS_PATH = [
  'M3 66V35A32 32 0 0 1 35 3H66',
  'M204 3H235A32 32 0 0 1 267 35V66',
  'M267 204V235A32 32 0 0 1 235 267H204',
  'M66 267H35A32 32 0 0 1 3 235V204',
].join('');

/** The aiming frame. It shrinks to the height that the other parts leave. */
export function Viewfinder() {
  const {t} = useTranslation();
  const colors = useColors();
  return (
    <View className="flex-1 items-center justify-center gap-3.5 overflow-hidden px-gutter py-3">
      <View aria-hidden className="h-[270px] w-[270px] shrink">
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 270 270"
          style={StyleSheet.absoluteFill}>
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={colors.accent}
            strokeWidth={6}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <View className="rounded-field bg-black/60 px-3.5 py-1.5">
        <AppText weight="medium" color="white" className="text-center">
          {t('scanner.camera.hint')}
        </AppText>
      </View>
    </View>
  );
}
