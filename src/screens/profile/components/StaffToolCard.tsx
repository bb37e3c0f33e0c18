import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Chip} from '../../../components/Chip';
import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import type {StaffRole} from '../../../domain/staffRoles';
import {useIsConnected} from '../../../hooks/app/useRuntime';
import {AccentDisc} from './AccentDisc';

const tools = {
  gate: {routeName: 'Scanner', icon: 'scan', worksOffline: true},
  boxoffice: {routeName: 'BoxOffice', icon: 'shop', worksOffline: false},
} as const;

/** Opens the tool that staffRole allows. */
export function StaffToolCard({staffRole}: {staffRole: StaffRole}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {routeName, icon, worksOffline} = tools[staffRole];
  const connectionTone = useIsConnected() ? 'neutral' : 'warning';
  const title = t(`profile.staff.${staffRole}.title`);
  const description = t(`profile.staff.${staffRole}.description`);
  const connection = t(`profile.staff.${staffRole}.connection`);
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={`${description} ${connection}`}
      onPress={() => navigation.navigate(routeName)}
      className="rounded-card bg-surface p-4">
      <View className="mb-4 flex-row items-start justify-between gap-3">
        <AccentDisc icon={icon} />
        <Chip
          label={connection}
          tone={worksOffline ? 'success' : connectionTone}
          icon={worksOffline ? 'tickCircle' : undefined}
          className="shrink"
        />
      </View>
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <AppText variant="heading">{title}</AppText>
          <AppText color="muted">{description}</AppText>
        </View>
        <Icon name="arrowRight" size={16} color="muted" />
      </View>
    </Touchable>
  );
}
