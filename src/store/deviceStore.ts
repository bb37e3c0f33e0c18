import {focusManager, onlineManager} from '@tanstack/react-query';
import {AppState, type AppStateStatus} from 'react-native';
import {createStore, type StoreApi} from 'zustand';
import type {NetworkService} from '../platform/network';
import type {Unsubscribe} from '../platform/types';

interface DeviceState {
  isConnected: boolean;
  /** False in the background, and while iOS shows a system overlay. */
  isActive: boolean;
}

export type DeviceStore = StoreApi<DeviceState>;

export function createDeviceStore(): DeviceStore {
  return createStore<DeviceState>(() => ({isConnected: true, isActive: true}));
}

/** Feeds store, and TanStack Query's refetch triggers, from the device. */
export function observeDevice(
  store: DeviceStore,
  network: NetworkService,
): Unsubscribe {
  function updateConnection(isConnected: boolean) {
    store.setState({isConnected});
    onlineManager.setOnline(isConnected);
  }

  function updateActivity(status: AppStateStatus) {
    store.setState({isActive: status === 'active'});
    focusManager.setFocused(status === 'active');
  }

  const unsubscribeNetwork = network.subscribe(updateConnection);
  const appStateSubscription = AppState.addEventListener(
    'change',
    updateActivity,
  );
  return () => {
    unsubscribeNetwork();
    appStateSubscription.remove();
  };
}
