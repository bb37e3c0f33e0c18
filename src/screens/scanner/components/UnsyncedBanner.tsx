import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {Banner} from '../../../components/Banner';
import type {ScanQueue} from '../../../store/scanner/ScanQueue';
import {formatCount} from '../scannerLabels';

/** Renders nothing while every scan is uploaded. */
export function UnsyncedBanner({queue}: {queue: ScanQueue}) {
  const {t} = useTranslation();
  const count = useStore(queue.store, state => state.unsyncedCount);
  if (count === 0) {
    return null;
  }
  return (
    <Banner
      tone="single"
      icon="upload"
      title={t('scanner.setup.unsynced', {
        count,
        formattedCount: formatCount(count),
      })}
      message={t('scanner.setup.unsyncedMessage')}
      className="mb-3.5"
    />
  );
}
