import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Crest} from '../../components/Crest';
import {EmptyState} from '../../components/EmptyState';
import {IconDisc} from '../../components/IconDisc';
import {ScrollScreen} from '../../components/ScrollScreen';
import {TopBar} from '../../components/TopBar';
import {getStaffRoles} from '../../domain/staffRoles';
import {useSession} from '../../hooks/session/useSession';
import type {MainScreenProps} from '../../navigation/types';
import {StaffToolCard} from './components/StaffToolCard';

/** Lists the tools of the stored roles, so it opens offline. */
export function StaffModeScreen({navigation}: MainScreenProps<'StaffMode'>) {
  const {t} = useTranslation();
  const {user, school} = useSession();
  const staffRoles = getStaffRoles(user);
  return (
    <ScrollScreen
      glow={school}
      header={<TopBar title={t('profile.staff.title')} />}>
      {staffRoles.length > 0 ? (
        <View className="gap-3.5 pt-2">
          <View accessible className="flex-row items-center gap-3 pb-1">
            <Crest school={school} />
            <View className="flex-1">
              <AppText variant="caption" color="muted">
                {t('profile.staff.workingAt')}
              </AppText>
              <AppText variant="heading">{school.name}</AppText>
            </View>
          </View>
          {staffRoles.map(role => (
            <StaffToolCard key={role} staffRole={role} />
          ))}
          <AppText variant="caption" color="muted" className="text-center">
            {t('profile.staff.accessNote')}
          </AppText>
        </View>
      ) : (
        <EmptyState
          illustration={<IconDisc icon="lock" tone="warning" size={96} />}
          title={t('profile.staff.noAccess.title')}
          message={t('profile.staff.noAccess.message', {school: school.name})}
          action={{
            label: t('profile.staff.noAccess.action'),
            onPress: navigation.goBack,
          }}
        />
      )}
    </ScrollScreen>
  );
}
