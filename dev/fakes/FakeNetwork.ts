import {
  AxiosError,
  CanceledError,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';
import type {NetworkService} from '../../src/platform/network';
import type {Unsubscribe} from '../../src/platform/types';
import {ObservableFake} from './ObservableFake';

export interface FakeNetworkState {
  /** False is airplane mode: the phone reports no connection and requests fail at once. */
  isConnected: boolean;
  /** The phone reports a connection, but requests never reach the server. */
  isHanging: boolean;
  /** Requests reach the server, but each response is lost with a network error. */
  isDroppingResponses: boolean;
}

export interface RecordedRequest {
  /** Upper case. */
  method: string;
  /** Relative to apiUrl, as the app passed it. */
  url: string;
  params: unknown;
  /** The serialised request body. */
  data: unknown;
}

export class FakeNetwork
  extends ObservableFake<FakeNetworkState>
  implements NetworkService
{
  /** Every attempted request, oldest first, whether or not it was delivered. */
  readonly requests: RecordedRequest[] = [];

  constructor(
    readonly apiUrl: string,
    private readonly serverAdapter: AxiosAdapter,
  ) {
    super({isConnected: true, isHanging: false, isDroppingResponses: false});
  }

  readonly httpAdapter: AxiosAdapter = async config => {
    const {method = 'get', url = '', params, data} = config;
    this.requests.push({method: method.toUpperCase(), url, params, data});

    if (!this.state.isConnected) {
      throw createNetworkError(config);
    }
    if (this.state.isHanging) {
      return rejectOnAbort(config);
    }
    if (this.state.isDroppingResponses) {
      await Promise.allSettled([this.serverAdapter(config)]);
      throw createNetworkError(config);
    }
    return this.serverAdapter(config);
  };

  subscribe(listener: (isConnected: boolean) => void): Unsubscribe {
    listener(this.state.isConnected);
    return this.store.subscribe((state, previousState) => {
      if (state.isConnected !== previousState.isConnected) {
        listener(state.isConnected);
      }
    });
  }

  setConnected(isConnected: boolean): void {
    this.setState({isConnected});
  }

  setHanging(isHanging: boolean): void {
    this.setState({isHanging});
  }

  setDroppingResponses(isDroppingResponses: boolean): void {
    this.setState({isDroppingResponses});
  }
}

function createNetworkError(config: InternalAxiosRequestConfig): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

/** Settles only when config.signal aborts; config.timeout is ignored. */
function rejectOnAbort(config: InternalAxiosRequestConfig): Promise<never> {
  return new Promise((_resolve, reject) => {
    config.signal?.addEventListener?.('abort', () =>
      reject(new CanceledError()),
    );
  });
}
