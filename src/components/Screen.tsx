import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {School} from '../domain/models';
import {themeColors, type ColorName} from '../theme/colors';
import {getSchoolColors} from '../theme/schoolColors';
import {FocusedStatusBar} from './FocusedStatusBar';
import {Glow} from './Glow';

export interface ScreenProps {
  /** The school or the theme colour that tints the corner. */
  glow: School | ColorName;
  children: ReactNode;
}

/** A glow needs a bright colour, which the dark palette holds. */
function getGlowColor(glow: ScreenProps['glow']): string {
  return typeof glow === 'string'
    ? themeColors.dark[glow]
    : getSchoolColors(glow).glow;
}

/** The page background. It pads the top safe area; content pads the bottom. */
export function Screen({glow, children}: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{paddingTop: insets.top}}>
      <FocusedStatusBar />
      <Glow color={getGlowColor(glow)} />
      {children}
    </View>
  );
}
