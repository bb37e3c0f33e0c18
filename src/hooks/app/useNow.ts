import {useEffect, useState} from 'react';
import {MINUTE_MS} from '../../domain/dates';
import {useIsAppActive} from './useRuntime';

/**
 * The time in Unix milliseconds, read from the clock at each multiple of
 * intervalMs and on return to the foreground.
 */
export function useNow(intervalMs = MINUTE_MS): number {
  const isAppActive = useIsAppActive();
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    if (!isAppActive) {
      return undefined;
    }
    let timer: ReturnType<typeof setTimeout>;
    function readClock() {
      const time = Date.now();
      setNow(previous =>
        Math.floor(previous / intervalMs) === Math.floor(time / intervalMs)
          ? previous
          : time,
      );
      timer = setTimeout(readClock, intervalMs - (time % intervalMs));
    }
    readClock();
    return () => clearTimeout(timer);
  }, [intervalMs, isAppActive]);

  return now;
}
