import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import type {SchoolEvent} from '../../domain/models';
import {useScanQueue} from '../../hooks/scanner/useScanQueue';
import {PreparationLayout} from './components/PreparationLayout';
import {ProgressRing} from './components/ProgressRing';
import {ScannerNotice} from './components/ScannerNotice';

interface QueueLoadingScreenProps {
  event: SchoolEvent;
  gate: string;
}

/** Shown until the stored scans are read: without them a used ticket could pass. */
export function QueueLoadingScreen({event, gate}: QueueLoadingScreenProps) {
  const {t} = useTranslation();
  const {isError, isFetching, refetch} = useScanQueue();
  return (
    <PreparationLayout
      event={event}
      gate={gate}
      retry={
        isError ? {onPress: () => refetch(), isLoading: isFetching} : undefined
      }>
      {isError ? (
        <ScannerNotice failure="queue" />
      ) : (
        <EmptyState
          illustration={<ProgressRing />}
          title={t('scanner.download.loading')}
          message={t('scanner.download.loadingMessage')}
        />
      )}
    </PreparationLayout>
  );
}
