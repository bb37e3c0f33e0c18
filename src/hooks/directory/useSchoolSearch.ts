import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
} from '@tanstack/react-query';
import {MINUTE_MS} from '../../domain/dates';
import type {School} from '../../domain/models';
import type {Coordinates} from '../../platform/location';
import {searchSchools, type SchoolPage} from '../../services/schools';
import {useRuntime} from '../app/useRuntime';

const STALE_TIME_MS = 5 * MINUTE_MS;

function flattenPages({pages}: InfiniteData<SchoolPage>): School[] {
  return pages.flatMap(page => page.schools);
}

/** The matching schools. The previous results stay until the new ones arrive. */
export function useSchoolSearch(
  query: string,
  coordinates: Coordinates | undefined,
) {
  const {publicApi} = useRuntime();
  const params = {query: query || undefined, ...coordinates};
  return useInfiniteQuery({
    queryKey: ['schools', params],
    queryFn: ({pageParam, signal}) =>
      searchSchools(publicApi, {...params, cursor: pageParam}, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor ?? undefined,
    select: flattenPages,
    placeholderData: keepPreviousData,
    staleTime: STALE_TIME_MS,
  });
}

export type SchoolSearch = ReturnType<typeof useSchoolSearch>;
