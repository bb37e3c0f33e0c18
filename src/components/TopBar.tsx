import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from './AppText';
import {IconButton, type IconButtonProps} from './IconButton';

interface TopBarProps {
  title?: string;
  subtitle?: string;
  backButton?: Partial<IconButtonProps>;
  trailing?: ReactNode;
}

/** The header of a pushed screen: a back button and a centred title. */
export function TopBar({title, subtitle, backButton, trailing}: TopBarProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-2 px-gutter py-2">
      <IconButton
        icon="arrowLeft"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
        {...backButton}
      />
      <View className="flex-1 items-center">
        {title && (
          <AppText
            role="heading"
            variant="subheading"
            numberOfLines={2}
            className="text-center">
            {title}
          </AppText>
        )}
        {subtitle && (
          <AppText
            variant="caption"
            color="muted"
            numberOfLines={2}
            className="text-center">
            {subtitle}
          </AppText>
        )}
      </View>
      <View className="min-w-11 items-end">{trailing}</View>
    </View>
  );
}
