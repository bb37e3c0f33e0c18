import type {PermissionControl} from './types';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface LocationService extends PermissionControl {
  /** Rejects when no position is available. */
  getCoordinates(): Promise<Coordinates>;
}
