import {useMemo} from 'react';
import type {ScannerDependencies} from '../../store/scanner/scanUpload';
import {useRuntime} from '../app/useRuntime';
import {useSession} from '../session/useSession';
import {useScanQueue} from './useScanQueue';

/** Undefined until the scan queue has loaded. */
export function useScannerDependencies(): ScannerDependencies | undefined {
  const {deviceStore} = useRuntime();
  const {api, storage} = useSession().scope;
  const queue = useScanQueue().data;
  return useMemo(
    () => queue && {api, storage, deviceStore, queue},
    [api, storage, deviceStore, queue],
  );
}
