import {useEffect, useReducer} from 'react';
import {SECOND_MS} from '../../domain/dates';
import {countSecondsUntil} from '../../domain/signInCode';
import {useIsAppActive} from '../app/useRuntime';

/** Whole seconds until deadline, read from the clock so that a suspension counts. */
export function useSecondsUntil(deadline: number): number {
  const isAppActive = useIsAppActive();
  const [tickCount, incrementTickCount] = useReducer(count => count + 1, 0);

  useEffect(() => {
    const remainingMs = deadline - Date.now();
    if (!isAppActive || remainingMs <= 0) {
      return undefined;
    }
    const delayMs = remainingMs % SECOND_MS || SECOND_MS;
    const timer = setTimeout(incrementTickCount, delayMs);
    return () => clearTimeout(timer);
  }, [deadline, isAppActive, tickCount]);

  return countSecondsUntil(deadline, Date.now());
}
