import {useEffect, useRef, useState} from 'react';
import type {PermissionStatus} from '../../platform/types';
import {useIsAppActive, usePlatform} from '../app/useRuntime';

/** Prompts once if needed, and rereads the status after a visit to Settings. */
export function useCameraPermission(): PermissionStatus {
  const {camera} = usePlatform();
  const isAppActive = useIsAppActive();
  const [status, setStatus] = useState<PermissionStatus>('undetermined');
  const hasPrompted = useRef(false);

  useEffect(() => {
    async function readPermission(): Promise<PermissionStatus> {
      const currentStatus = await camera.getPermission();
      if (currentStatus !== 'undetermined' || hasPrompted.current) {
        return currentStatus;
      }
      hasPrompted.current = true;
      return camera.requestPermission();
    }
    if (isAppActive) {
      readPermission().then(setStatus, () => setStatus('denied'));
    }
  }, [camera, isAppActive]);

  return status;
}
