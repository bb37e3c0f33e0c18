import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useStore} from 'zustand';
import {isAdmitted, type ScanOutcome} from '../../store/scanner/GateScanner';
import {usePlatform} from '../app/useRuntime';
import {useGateSession} from './useGateSession';

const ACCEPT_DURATION_MS = 1500;

/**
 * Vibrates and announces each outcome, and clears an ACCEPT by itself. Returns
 * the outcome to show.
 */
export function useScanFeedback(
  getAnnouncement: (outcome: ScanOutcome) => string,
): ScanOutcome | null {
  const {haptics} = usePlatform();
  const {scanner} = useGateSession();
  const shownOutcome = useStore(scanner.store, state => state.shownOutcome);

  // A subscription sees every outcome, even two that React renders as one.
  useEffect(
    () =>
      scanner.store.subscribe(({lastOutcome}, previous) => {
        if (lastOutcome && lastOutcome !== previous.lastOutcome) {
          haptics.trigger(isAdmitted(lastOutcome) ? 'success' : 'error');
          AccessibilityInfo.announceForAccessibility(
            getAnnouncement(lastOutcome),
          );
        }
      }),
    [scanner, haptics, getAnnouncement],
  );

  useEffect(() => {
    if (!shownOutcome || !isAdmitted(shownOutcome)) {
      return undefined;
    }
    const timer = setTimeout(
      () => scanner.dismissOutcome(shownOutcome),
      ACCEPT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [scanner, shownOutcome]);

  return shownOutcome;
}
