import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import type {School} from '../../../domain/models';

interface SchoolSettingRowProps {
  school: School;
  onPress: () => void;
}

/** The school's name wraps under the label when both do not fit on one line. */
export function SchoolSettingRow({school, onPress}: SchoolSettingRowProps) {
  const {t} = useTranslation();
  return (
    <Touchable
      aria-label={t('profile.school.accessibilityLabel', {school: school.name})}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 py-3">
      <Icon name="school" size={22} />
      <View className="flex-1 flex-row flex-wrap justify-between gap-x-3">
        <AppText weight="medium">{t('profile.school.label')}</AppText>
        <AppText color="muted" className="shrink">
          {school.name}
        </AppText>
      </View>
      <Icon name="arrowRight" size={16} color="muted" />
    </Touchable>
  );
}
