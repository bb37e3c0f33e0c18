import {useTranslation} from 'react-i18next';
import {useNow} from '../hooks/app/useNow';
import {formatSyncTime} from '../i18n/labels';
import {Banner} from './Banner';

interface OfflineBannerProps {
  title: string;
  syncedAt: number;
  timezone: string;
}

export function OfflineBanner({title, syncedAt, timezone}: OfflineBannerProps) {
  const {t} = useTranslation();
  const time = formatSyncTime(syncedAt, useNow(), timezone);
  return (
    <Banner
      tone="warning"
      icon="cloudOff"
      title={title}
      message={t('common.lastSynced', {time})}
      className="mb-3.5"
    />
  );
}
