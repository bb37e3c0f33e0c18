import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {useNow} from '../../../hooks/app/useNow';
import {formatSyncTime} from '../../../i18n/labels';

interface OfflineLineProps {
  isOffline: boolean;
  syncedAt: number;
  timezone: string;
}

/** Keeps its height while online, so a dropped signal does not move the QR code. */
export function OfflineLine({isOffline, syncedAt, timezone}: OfflineLineProps) {
  const {t} = useTranslation();
  const time = formatSyncTime(syncedAt, useNow(), timezone);
  return (
    <View className="mb-2 min-h-4 flex-row items-center justify-center gap-1.5 px-gutter">
      {isOffline && (
        <>
          <Icon name="cloudOff" size={16} color="white-muted" />
          <AppText
            role="status"
            variant="caption"
            color="white-muted"
            className="shrink">
            {t('tickets.detail.offline', {time})}
          </AppText>
        </>
      )}
    </View>
  );
}
