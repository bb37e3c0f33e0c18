import type {SchoolEvent} from '../../domain/models';
import {fetchEvents} from '../../services/events';
import {useSession} from '../session/useSession';
import {useSyncedResource, type SyncState} from '../sync/useSyncedResource';

/** The chosen school's whole schedule. */
export function useEvents(): SyncState<SchoolEvent[]> {
  const schoolId = useSession().school.id;
  return useSyncedResource({
    name: `events/${schoolId}`,
    fetchData: (api, options) => fetchEvents(api, schoolId, options),
  });
}
