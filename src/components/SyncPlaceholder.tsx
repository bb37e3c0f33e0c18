import type {ReactNode} from 'react';
import type {SyncState} from '../hooks/sync/useSyncedResource';
import {ErrorState} from './ErrorState';

interface SyncPlaceholderProps {
  state: SyncState<unknown>;
  /** Shown when the resource has loaded. */
  empty: ReactNode;
  /** Shown, with Retry, when the resource has not loaded and cannot sync. */
  errorText: {title: string; message: string};
  skeleton: ReactNode;
}

/** The empty, error or loading state of a synced resource with nothing to show. */
export function SyncPlaceholder({
  state: {snapshot, isOffline, isSyncing, sync},
  empty,
  errorText,
  skeleton,
}: SyncPlaceholderProps) {
  if (snapshot) {
    return empty;
  }
  if (isOffline) {
    return <ErrorState {...errorText} isRetrying={isSyncing} onRetry={sync} />;
  }
  return skeleton;
}
