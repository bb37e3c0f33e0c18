import type {AxiosAdapter} from 'axios';
import type {Unsubscribe} from './types';

export interface NetworkService {
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  /** Calls listener with the current connection state, then on each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}
