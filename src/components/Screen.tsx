import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {School} from '../domain/models';
import type {ColorName} from '../theme/colors';
import {getSchoolColors} from '../theme/schoolColors';
import {useColors} from '../theme/ThemeScope';
import {FocusedStatusBar} from './FocusedStatusBar';
import {Glow} from './Glow';

export interface ScreenProps {
  /** The school or the theme colour that tints the corner. */
  glow: School | ColorName;
  children: ReactNode;
}

/** The page background. It pads the top safe area; content pads the bottom. */
export function Screen({glow, children}: ScreenProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{paddingTop: insets.top}}>
      <FocusedStatusBar />
      <Glow
        color={
          typeof glow === 'string' ? colors[glow] : getSchoolColors(glow).glow
        }
      />
      {children}
    </View>
  );
}
