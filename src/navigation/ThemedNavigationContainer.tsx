import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {useMemo, type ReactNode} from 'react';
import {useColors, useScheme} from '../theme/ThemeScope';

export function ThemedNavigationContainer({children}: {children: ReactNode}) {
  const baseTheme = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const {background} = useColors();
  const theme = useMemo(
    () => ({...baseTheme, colors: {...baseTheme.colors, background}}),
    [baseTheme, background],
  );
  return <NavigationContainer theme={theme}>{children}</NavigationContainer>;
}
