import {useQuery} from '@tanstack/react-query';
import {SECOND_MS} from '../../domain/dates';
import {removeExpiredManifests} from '../../storage/manifests';
import {ScanQueue} from '../../store/scanner/ScanQueue';
import {usePlatform} from '../app/useRuntime';
import {useSession} from '../session/useSession';

const RELOAD_INTERVAL_MS = 15 * SECOND_MS;

/** Loads the session's one ScanQueue, which the scanner and the upload share. */
export function useScanQueue() {
  const {keyValueStorage} = usePlatform();
  const {user, scope} = useSession();
  return useQuery({
    queryKey: ['scanQueue'],
    queryFn: async () => {
      // The next launch repeats a failed removal.
      await removeExpiredManifests(scope.storage).catch(() => undefined);
      return ScanQueue.load(keyValueStorage, user.id);
    },
    staleTime: 'static',
    gcTime: Infinity,
    refetchInterval: ({state}) =>
      state.status === 'error' && RELOAD_INTERVAL_MS,
  });
}
