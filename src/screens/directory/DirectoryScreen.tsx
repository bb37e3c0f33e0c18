import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {KeyboardAvoider} from '../../components/KeyboardAvoider';
import {Logo} from '../../components/Logo';
import {Screen} from '../../components/Screen';
import {useLayoutSize} from '../../hooks/app/useLayoutSize';
import type {AuthScreenProps} from '../../navigation/authTypes';
import {SchoolDirectory} from './components/SchoolDirectory';

/** Below this height, as with the keyboard open, the results need the space. */
const MIN_HEIGHT_FOR_INTRODUCTION = 500;

function Introduction() {
  const {t} = useTranslation();
  return (
    <View className="px-gutter pb-1.5 pt-2">
      <View className="mb-3 flex-row items-center gap-2.5">
        <Logo size={34} />
        <AppText variant="subheading">{t('common.appName')}</AppText>
      </View>
      <AppText role="heading" variant="title">
        {t('directory.title')}
      </AppText>
      <AppText color="muted" className="mt-1">
        {t('directory.tagline')}
      </AppText>
    </View>
  );
}

export function DirectoryScreen({navigation}: AuthScreenProps<'Directory'>) {
  const {size, onLayout} = useLayoutSize();
  const isCompact = size && size.height < MIN_HEIGHT_FOR_INTRODUCTION;
  return (
    <Screen glow="accent">
      <KeyboardAvoider>
        <View testID="directory" className="flex-1" onLayout={onLayout}>
          {!isCompact && <Introduction />}
          <SchoolDirectory
            onSelect={school => navigation.navigate('SignInEmail', {school})}
          />
        </View>
      </KeyboardAvoider>
    </Screen>
  );
}
