import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {useIsConnected} from '../../../hooks/app/useRuntime';

/** Says why selling is disabled. Renders nothing while connected. */
export function OfflineNotice() {
  const {t} = useTranslation();
  if (useIsConnected()) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="cloudOff"
      title={t('boxOffice.offline.title')}
      message={t('boxOffice.offline.message')}
    />
  );
}
