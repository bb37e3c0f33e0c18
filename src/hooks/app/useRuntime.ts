import {createContext, use} from 'react';
import {useStore} from 'zustand';
import type {PlatformServices} from '../../platform/PlatformServices';
import type {Runtime} from '../../store/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime was called outside RuntimeContext');
  }
  return runtime;
}

export function usePlatform(): PlatformServices {
  return useRuntime().services;
}

export function useIsConnected(): boolean {
  return useStore(useRuntime().deviceStore, state => state.isConnected);
}

export function useIsAppActive(): boolean {
  return useStore(useRuntime().deviceStore, state => state.isActive);
}
