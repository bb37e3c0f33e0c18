import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {
  useGateSession,
  useManifestState,
} from '../../hooks/scanner/useGateSession';
import {PreparationLayout} from './components/PreparationLayout';
import {ProgressRing} from './components/ProgressRing';
import {ScannerNotice} from './components/ScannerNotice';

export function ManifestDownloadScreen() {
  const {t} = useTranslation();
  const {event, scanner} = useGateSession();
  const {phase, ticketCount, expectedTicketCount, failure} = useManifestState(
    state => state,
  );
  // Automatic retries run every 2 s, and must not make the button flicker.
  const [isRetrying, setIsRetrying] = useState(false);

  async function retryDownload() {
    setIsRetrying(true);
    await scanner.manifestSync.sync();
    setIsRetrying(false);
  }

  function renderContent() {
    const progress = (
      <ProgressRing
        loadedCount={ticketCount}
        totalCount={expectedTicketCount}
      />
    );
    if (failure === 'offline' && expectedTicketCount) {
      return <ScannerNotice failure="interrupted" illustration={progress} />;
    }
    if (failure) {
      return <ScannerNotice failure={failure} />;
    }
    const step = phase === 'loading' ? 'loading' : 'downloading';
    return (
      <EmptyState
        illustration={progress}
        title={t(`scanner.download.${step}`)}
        message={t(`scanner.download.${step}Message`)}
      />
    );
  }

  return (
    <PreparationLayout
      event={event}
      gate={scanner.gate}
      retry={
        failure ? {onPress: retryDownload, isLoading: isRetrying} : undefined
      }>
      {renderContent()}
    </PreparationLayout>
  );
}
