const palette = require('./src/theme/palette.json');
const typography = require('./src/theme/typography.json');

// ThemeScope sets one variable per theme colour.
const themeColors = Object.fromEntries(
  Object.keys(palette.light).map(name => [name, `var(--color-${name})`]),
);

const fontSize = Object.fromEntries(
  Object.entries(typography).map(([name, style]) => [
    name,
    // A line height would shift and clip the text of an iOS input.
    style.lineHeight
      ? [`${style.fontSize}px`, `${style.lineHeight}px`]
      : `${style.fontSize}px`,
  ]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}', '!./src/**/*.test.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  // Each Poppins weight is a font family of its own.
  corePlugins: {fontWeight: false},
  theme: {
    colors: {transparent: 'transparent', ...themeColors, ...palette.fixed},
    fontSize,
    fontFamily: {
      regular: ['Poppins-Regular'],
      medium: ['Poppins-Medium'],
      semibold: ['Poppins-SemiBold'],
      bold: ['Poppins-Bold'],
    },
    extend: {
      borderRadius: {field: '16px', card: '24px', hero: '28px', sheet: '32px'},
      spacing: {gutter: '20px'},
    },
  },
};
