import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {useUnsyncedScanCount} from '../../../hooks/scanner/useUnsyncedScanCount';

/** Renders nothing while every scan is uploaded. */
export function UnsyncedBanner() {
  const {t} = useTranslation();
  const count = useUnsyncedScanCount();
  if (count === 0) {
    return null;
  }
  return (
    <Banner
      tone="single"
      icon="upload"
      title={t('scanner.setup.unsynced', {count})}
      message={t('scanner.setup.unsyncedMessage')}
      className="mb-3.5"
    />
  );
}
