import type {Coordinates, LocationService} from '../../src/platform/location';
import type {PermissionStatus} from '../../src/platform/types';
import {FakePermission} from './FakePermission';
import {ObservableFake} from './ObservableFake';

export const DEFAULT_COORDINATES: Coordinates = {lat: 41.88, lng: -87.63};

export interface FakeLocationState {
  /** Null when the phone has no position. */
  coordinates: Coordinates | null;
}

export class FakeLocation
  extends ObservableFake<FakeLocationState>
  implements LocationService
{
  readonly permission = new FakePermission();

  constructor() {
    super({coordinates: DEFAULT_COORDINATES});
  }

  async getPermission(): Promise<PermissionStatus> {
    return this.permission.state.status;
  }

  async requestPermission(): Promise<PermissionStatus> {
    return this.permission.request();
  }

  async getCoordinates(): Promise<Coordinates> {
    const {status} = this.permission.state;
    if (status !== 'granted') {
      throw new Error(`getCoordinates failed: permission is ${status}`);
    }
    if (!this.state.coordinates) {
      throw new Error('getCoordinates failed: coordinates is null');
    }
    return this.state.coordinates;
  }

  setCoordinates(coordinates: Coordinates | null): void {
    this.setState({coordinates});
  }
}
