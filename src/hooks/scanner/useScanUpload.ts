import {useEffect} from 'react';
import {startScanUpload} from '../../store/scanner/scanUpload';
import {useScannerDependencies} from './useScannerDependencies';

/** Uploads the user's queued scans for as long as the caller is mounted. */
export function useScanUpload(): void {
  const dependencies = useScannerDependencies();
  useEffect(
    () => dependencies && startScanUpload(dependencies),
    [dependencies],
  );
}
