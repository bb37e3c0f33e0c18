import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import type {Coordinates, LocationService} from '../../platform/location';
import {usePlatform} from '../app/useRuntime';

/** About one kilometre, which is enough to sort schools. */
const COORDINATE_DECIMALS = 2;

type LocationFailure = 'denied' | 'unavailable';

export interface NearbyOrder {
  /** Undefined while the order is alphabetical. */
  coordinates: Coordinates | undefined;
  isLocating: boolean;
  /** Set only after the user asked for the nearby order. */
  failure: LocationFailure | undefined;
  sortByDistance(): Promise<void>;
  sortByName(): void;
}

/** Resolves to null without permission, and never prompts for it. */
async function readCoarseCoordinates(
  location: LocationService,
): Promise<Coordinates | null> {
  if ((await location.getPermission()) !== 'granted') {
    return null;
  }
  const {lat, lng} = await location.getCoordinates();
  return {
    lat: Number(lat.toFixed(COORDINATE_DECIMALS)),
    lng: Number(lng.toFixed(COORDINATE_DECIMALS)),
  };
}

/** The directory's order: nearby first when permitted, unless the user opts out. */
export function useNearbyOrder(): NearbyOrder {
  const {location} = usePlatform();
  const [selectedOrder, setSelectedOrder] = useState<'distance' | 'name'>();
  const [isLocating, setIsLocating] = useState(false);

  // Refetches on return from Settings, but never reorders a located list.
  const {data, isError, refetch} = useQuery({
    queryKey: ['coordinates'],
    queryFn: () => readCoarseCoordinates(location),
    staleTime: query => (query.state.data ? Infinity : 0),
    retry: false,
  });

  async function sortByDistance() {
    setSelectedOrder('distance');
    setIsLocating(true);
    // refetch reads the outcome of the prompt, also when the prompt failed.
    await location.requestPermission().catch(() => undefined);
    await refetch();
    setIsLocating(false);
  }

  const hasFailed = selectedOrder === 'distance' && !isLocating && !data;
  const failure = isError ? 'unavailable' : 'denied';
  return {
    coordinates: data && selectedOrder !== 'name' ? data : undefined,
    isLocating,
    failure: hasFailed ? failure : undefined,
    sortByDistance,
    sortByName: () => setSelectedOrder('name'),
  };
}
