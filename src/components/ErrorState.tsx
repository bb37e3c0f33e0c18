import {useTranslation} from 'react-i18next';
import {useAnnouncement} from '../hooks/app/useAnnouncement';
import {EmptyState} from './EmptyState';
import {IconDisc} from './IconDisc';

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry: () => void;
  isRetrying?: boolean;
}

/** Fills the content area when there is nothing to show because a load failed. */
export function ErrorState({
  title,
  message,
  onRetry,
  isRetrying,
}: ErrorStateProps) {
  const {t} = useTranslation();
  useAnnouncement(title);
  return (
    <EmptyState
      illustration={<IconDisc icon="cloudOff" tone="warning" size={96} />}
      title={title}
      message={message}
      action={{
        label: t('common.retry'),
        icon: 'refresh',
        isLoading: isRetrying,
        onPress: onRetry,
      }}
    />
  );
}
