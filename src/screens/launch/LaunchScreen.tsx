import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {Logo} from '../../components/Logo';
import {useSessionStore} from '../../hooks/session/useSession';

/** Continues the native launch screen while storage is read. */
export function LaunchScreen({hasFailed}: {hasFailed: boolean}) {
  const {t} = useTranslation();
  const restoreSession = useSessionStore(state => state.restoreSession);
  const logo = <Logo size={96} />;
  return (
    <View className="flex-1 items-center justify-center bg-background px-gutter">
      {hasFailed ? (
        <EmptyState
          illustration={logo}
          title={t('common.launchFailed.title')}
          message={t('common.launchFailed.message')}
          action={{label: t('common.retry'), onPress: restoreSession}}
        />
      ) : (
        logo
      )}
    </View>
  );
}
