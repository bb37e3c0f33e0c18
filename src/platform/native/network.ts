import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';
import {AppState} from 'react-native';
import type {NetworkService} from '../network';

export function createNetworkService(apiUrl: string): NetworkService {
  // NetInfo polls a third-party URL by default. The app learns whether the
  // API is reachable from its own requests.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    apiUrl,
    httpAdapter: axios.getAdapter('xhr'),

    subscribe(listener) {
      let wasConnected: boolean | undefined;
      const removeNetInfoListener = NetInfo.addEventListener(state => {
        // null means unknown, which must not block requests.
        const isConnected = state.isConnected ?? true;
        if (isConnected !== wasConnected) {
          wasConnected = isConnected;
          listener(isConnected);
        }
      });
      // iOS sends no network events to an app in the background.
      const appStateSubscription = AppState.addEventListener(
        'change',
        appState => {
          if (appState === 'active') {
            NetInfo.refresh();
          }
        },
      );

      return () => {
        removeNetInfoListener();
        appStateSubscription.remove();
      };
    },
  };
}
