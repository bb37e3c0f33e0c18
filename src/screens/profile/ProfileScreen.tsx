import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import appConfig from '../../../app.json';
import {AppText} from '../../components/AppText';
import {Card, Divider} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {IconDisc} from '../../components/IconDisc';
import {ListRow} from '../../components/ListRow';
import {SchoolHeader} from '../../components/SchoolHeader';
import {Screen} from '../../components/Screen';
import {getStaffRoles} from '../../domain/staffRoles';
import {useTabBarPadding} from '../../hooks/app/useBottomPadding';
import {useSession} from '../../hooks/session/useSession';
import {NotificationRow} from './components/NotificationRow';
import {SchoolSettingRow} from './components/SchoolSettingRow';
import {StaffModeCard} from './components/StaffModeCard';

export function ProfileScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {user, school} = useSession();
  const paddingBottom = useTabBarPadding();
  const staffRoles = getStaffRoles(user);
  return (
    <Screen glow={school}>
      <ScrollView contentContainerClassName="px-gutter">
        <SchoolHeader school={school} title={t('common.tabs.Profile')} />
        <View className="gap-3.5" style={{paddingBottom}}>
          <Card accessible className="flex-row items-center gap-3 py-4">
            <IconDisc icon="profile" size={52} />
            <View className="flex-1">
              <AppText variant="caption" color="muted">
                {t('profile.signedInAs')}
              </AppText>
              <AppText
                variant="subheading"
                numberOfLines={1}
                adjustsFontSizeToFit
                minimumFontScale={0.7}
                ellipsizeMode="middle">
                {user.email}
              </AppText>
            </View>
          </Card>
          {staffRoles.length > 0 && (
            <StaffModeCard
              roles={staffRoles}
              onPress={() => navigation.navigate('StaffMode')}
            />
          )}
          <Card className="py-1">
            <SchoolSettingRow
              school={school}
              onPress={() => navigation.navigate('ChangeSchool')}
            />
            <Divider />
            <NotificationRow />
          </Card>
          <Card className="py-1">
            <ListRow
              leading={<Icon name="logout" size={22} />}
              title={t('profile.signOut.label')}
              trailing={null}
              onPress={() => navigation.navigate('SignOut')}
            />
            <Divider />
            <ListRow
              leading={<Icon name="trash" size={22} color="danger" />}
              title={t('profile.deletion.label')}
              titleColor="danger"
              trailing={null}
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </Card>
          <AppText variant="caption" color="muted" className="text-center">
            {t('profile.version', {
              appName: appConfig.displayName,
              version: appConfig.version,
            })}
          </AppText>
        </View>
      </ScrollView>
    </Screen>
  );
}
