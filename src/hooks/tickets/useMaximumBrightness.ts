import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useIsAppActive, usePlatform} from '../app/useRuntime';

/** Keeps the display awake and at full brightness while this screen is in view. */
export function useMaximumBrightness(): void {
  const {brightness, wakeLock} = usePlatform();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (!isFocused || !isAppActive) {
      return undefined;
    }
    // A QR code is still readable at the fan's own brightness.
    brightness.maximize().catch(() => undefined);
    wakeLock.acquire();
    return () => {
      brightness.restore().catch(() => undefined);
      wakeLock.release();
    };
  }, [brightness, wakeLock, isFocused, isAppActive]);
}
