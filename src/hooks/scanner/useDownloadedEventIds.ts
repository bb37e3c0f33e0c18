import {useIsFocused} from '@react-navigation/native';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {listDownloadedEventIds} from '../../storage/manifests';
import {useSession} from '../session/useSession';

/** Which of eventIds open offline. Read again whenever the screen regains focus. */
export function useDownloadedEventIds(
  eventIds: string[],
): string[] | undefined {
  const {storage} = useSession().scope;
  return useQuery({
    queryKey: ['downloadedEventIds', eventIds],
    queryFn: () => listDownloadedEventIds(storage, eventIds),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  }).data;
}
