import {createContext, use, useEffect, useMemo} from 'react';
import {useStore} from 'zustand';
import type {SchoolEvent} from '../../domain/models';
import {GateScanner} from '../../store/scanner/GateScanner';
import type {ManifestState} from '../../store/scanner/ManifestSync';
import {usePlatform} from '../app/useRuntime';
import {useScannerDependencies} from './useScannerDependencies';

interface GateSession {
  event: SchoolEvent;
  scanner: GateScanner;
}

export const GateSessionContext = createContext<GateSession | null>(null);

/**
 * Syncs the event's manifest and keeps the screen awake while the caller is
 * mounted. Undefined until the scan queue has loaded.
 */
export function useOpenGateSession(
  event: SchoolEvent,
  gate: string,
): GateSession | undefined {
  const {wakeLock} = usePlatform();
  const dependencies = useScannerDependencies();
  const session = useMemo(
    () =>
      dependencies && {
        event,
        scanner: new GateScanner(dependencies, event.id, gate),
      },
    [dependencies, event, gate],
  );

  useEffect(() => session?.scanner.manifestSync.start(), [session]);

  useEffect(() => {
    wakeLock.acquire();
    return () => wakeLock.release();
  }, [wakeLock]);

  return session;
}

export function useGateSession(): GateSession {
  const session = use(GateSessionContext);
  if (!session) {
    throw new Error('useGateSession was called outside GateSessionContext');
  }
  return session;
}

export function useManifestState<Value>(
  selector: (state: ManifestState) => Value,
): Value {
  return useStore(useGateSession().scanner.manifestSync.store, selector);
}
