import {clsx} from 'clsx';
import {Text, type TextProps} from 'react-native';
import type {ColorName} from '../theme/colors';
import {useColors} from '../theme/ThemeScope';
import typography from '../theme/typography.json';

const weightClasses = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

type FontWeight = keyof typeof weightClasses;
type TextVariant = Exclude<keyof typeof typography, 'input'>;

const variants: Record<TextVariant, {className: string; weight: FontWeight}> = {
  jumbo: {className: 'text-jumbo', weight: 'bold'},
  display: {className: 'text-display tracking-[-1px]', weight: 'bold'},
  figure: {className: 'text-figure tracking-[-1px]', weight: 'bold'},
  title: {className: 'text-title tracking-[-0.4px]', weight: 'bold'},
  heading: {className: 'text-heading', weight: 'semibold'},
  subheading: {className: 'text-subheading', weight: 'semibold'},
  body: {className: 'text-body', weight: 'regular'},
  tab: {className: 'text-tab', weight: 'semibold'},
  caption: {className: 'text-caption', weight: 'medium'},
  overline: {
    className: 'text-overline uppercase tracking-[0.9px]',
    weight: 'semibold',
  },
};

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  weight = variants[variant].weight,
  color = 'foreground',
  className,
  style,
  ...props
}: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={typography[variant].maxScale}
      className={clsx(
        variants[variant].className,
        weightClasses[weight],
        className,
      )}
      style={[{color: colors[color]}, style]}
      {...props}
    />
  );
}
