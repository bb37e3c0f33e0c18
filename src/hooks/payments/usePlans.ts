import type {Plan} from '../../domain/plans';
import {fetchPlans} from '../../services/plans';
import type {SyncedResource} from '../../services/snapshotSync';
import {
  useSyncedResource,
  type SyncSettings,
  type SyncState,
} from '../sync/useSyncedResource';

export const plansResource: SyncedResource<Plan[]> = {
  name: 'plans',
  fetchData: fetchPlans,
};

/** The fan's plans at every school; the one that is due first comes first. */
export function usePlans(settings?: SyncSettings): SyncState<Plan[]> {
  return useSyncedResource(plansResource, settings);
}
