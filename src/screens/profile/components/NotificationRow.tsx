import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {showToast} from '../../../components/ToastHost';
import {Touchable} from '../../../components/Touchable';
import {useIsConnected, usePlatform} from '../../../hooks/app/useRuntime';
import {useNotificationSetting} from '../../../hooks/notifications/useNotificationSetting';
import {getErrorMessage} from '../../../i18n/errorMessages';
import {SwitchIndicator} from './SwitchIndicator';

function getSubtitleKey(isDenied: boolean, isConnected: boolean) {
  if (isDenied) {
    return 'denied';
  }
  return isConnected ? 'description' : 'offline';
}

export function NotificationRow() {
  const {t} = useTranslation();
  const {openSettings} = usePlatform();
  const isConnected = useIsConnected();
  const {isEnabled, isDenied, change} = useNotificationSetting();
  const isDisabled = isDenied || !isConnected;
  const subtitle = t(
    `profile.notifications.${getSubtitleKey(isDenied, isConnected)}`,
  );

  function toggleNotifications() {
    change.mutate(!isEnabled, {
      onError: error =>
        showToast({
          title: t('profile.notifications.changeFailed'),
          message: getErrorMessage(error),
          icon: 'warning',
        }),
    });
  }

  return (
    <>
      <Touchable
        role="switch"
        aria-label={t('profile.notifications.label')}
        accessibilityHint={subtitle}
        aria-checked={isEnabled}
        disabled={isDisabled || change.isPending}
        onPress={toggleNotifications}>
        <ListRow
          leading={<Icon name="notification" size={22} />}
          title={t('profile.notifications.label')}
          subtitle={subtitle}
          trailing={
            <SwitchIndicator isOn={isEnabled} isDisabled={isDisabled} />
          }
        />
      </Touchable>
      {isDenied && (
        <Button
          variant="secondary"
          size="small"
          icon="settings"
          label={t('common.openSettings')}
          onPress={openSettings}
          className="mb-3"
        />
      )}
    </>
  );
}
