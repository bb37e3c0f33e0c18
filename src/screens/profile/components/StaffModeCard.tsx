import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import type {StaffRole} from '../../../domain/staffRoles';
import {AccentDisc} from './AccentDisc';

interface StaffModeCardProps {
  roles: StaffRole[];
  onPress: () => void;
}

export function StaffModeCard({roles, onPress}: StaffModeCardProps) {
  const {t} = useTranslation();
  const onlyRole = roles.length === 1 ? roles[0] : undefined;
  const summary = onlyRole
    ? t(`profile.staff.${onlyRole}.title`)
    : t('profile.staff.gateAndBoxOffice');
  return (
    <Touchable
      aria-label={t('profile.staff.title')}
      accessibilityHint={summary}
      onPress={onPress}
      className="flex-row items-center gap-3 rounded-card border border-white/15 bg-ink p-4">
      <AccentDisc icon={onlyRole === 'boxoffice' ? 'shop' : 'scan'} />
      <View className="flex-1">
        <AppText variant="subheading" color="white">
          {t('profile.staff.title')}
        </AppText>
        <AppText variant="caption" color="white-muted">
          {summary}
        </AppText>
      </View>
      <Icon name="arrowRight" size={16} color="white" />
    </Touchable>
  );
}
