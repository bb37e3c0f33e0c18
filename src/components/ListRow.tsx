import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {ColorName} from '../theme/colors';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface ListRowProps {
  leading: ReactNode;
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  /** Defaults to a chevron when the row has onPress. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A row inside a Card. */
export function ListRow({
  leading,
  title,
  subtitle,
  titleColor,
  onPress,
  trailing = onPress && <Icon name="arrowRight" size={16} color="muted" />,
}: ListRowProps) {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 py-3">
      {leading}
      <View className="flex-1">
        <AppText weight="medium" color={titleColor}>
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </Container>
  );
}
