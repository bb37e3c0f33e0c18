import {vars} from 'nativewind';
import {createContext, use} from 'react';
import {View, type ViewProps} from 'react-native';
import {themeColors, type ColorScheme, type ThemeColors} from './colors';
import palette from './palette.json';

const ColorSchemeContext = createContext<ColorScheme>('light');

function createColorVariables(scheme: ColorScheme) {
  const entries = Object.entries(palette[scheme]).map(([name, value]) => [
    `--color-${name}`,
    value,
  ]);
  return vars(Object.fromEntries(entries));
}

const colorVariables = {
  light: createColorVariables('light'),
  dark: createColorVariables('dark'),
};

interface ThemeScopeProps extends ViewProps {
  scheme: ColorScheme;
}

/** A view whose descendants take their colours from the given scheme. */
export function ThemeScope({scheme, style, ...props}: ThemeScopeProps) {
  return (
    <ColorSchemeContext value={scheme}>
      <View {...props} style={[colorVariables[scheme], style]} />
    </ColorSchemeContext>
  );
}

export function useScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

/** Colour values for props that take no class name, such as SVG fills. */
export function useColors(): ThemeColors {
  return themeColors[useScheme()];
}
