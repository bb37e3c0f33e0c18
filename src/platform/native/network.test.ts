import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';
import {AppState} from 'react-native';
import {createNetworkService} from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const API_URL = 'https://api.homestand.example';
const xhrAdapter = jest.fn();

function subscribeToNetwork() {
  const listener = jest.fn();
  const removeNetInfoListener = jest.fn();
  NetInfo.addEventListener.mockReturnValue(removeNetInfoListener);
  const unsubscribe = createNetworkService(API_URL).subscribe(listener);
  return {
    listener,
    unsubscribe,
    removeNetInfoListener,
    emitNetInfoState: NetInfo.addEventListener.mock.lastCall[0],
    emitAppState: AppState.addEventListener.mock.lastCall[1],
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  // Jest's environment has no XMLHttpRequest for axios to find.
  jest.spyOn(axios, 'getAdapter').mockReturnValue(xhrAdapter);
});

it('sends requests to apiUrl through XMLHttpRequest', () => {
  const network = createNetworkService(API_URL);

  expect(axios.getAdapter).toHaveBeenCalledWith('xhr');
  expect(network).toMatchObject({apiUrl: API_URL, httpAdapter: xhrAdapter});
});

it('disables the third-party reachability request', () => {
  createNetworkService(API_URL);

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

it('reports only changes of the connection state', () => {
  const {listener, emitNetInfoState} = subscribeToNetwork();

  emitNetInfoState({type: 'wifi', isConnected: true});
  emitNetInfoState({type: 'cellular', isConnected: true});
  emitNetInfoState({type: 'none', isConnected: false});

  expect(listener.mock.calls).toEqual([[true], [false]]);
});

it('treats an unknown state as connected', () => {
  const {listener, emitNetInfoState} = subscribeToNetwork();

  emitNetInfoState({type: 'unknown', isConnected: null});

  expect(listener).toHaveBeenCalledWith(true);
});

it('refreshes the state on return to the foreground', () => {
  const {emitAppState} = subscribeToNetwork();

  emitAppState('background');
  emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

it('removes both native listeners on unsubscribe', () => {
  const {unsubscribe, removeNetInfoListener} = subscribeToNetwork();
  const appStateSubscription = AppState.addEventListener.mock.results[0].value;

  unsubscribe();

  expect(removeNetInfoListener).toHaveBeenCalled();
  expect(appStateSubscription.remove).toHaveBeenCalled();
});
