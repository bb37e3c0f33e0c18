import {Platform, Vibration} from 'react-native';
import HapticFeedback, {type HapticEvent} from 'react-native-haptic-feedback';
import type {HapticsService} from '../haptics';

/**
 * Alternating pause and pulse durations in milliseconds. Android classifies a
 * short pattern of up to three entries as touch feedback, so each has more.
 */
const VERDICT_TIMINGS = {
  success: [0, 40, 40, 60],
  error: [0, 300, 100, 300, 100, 300],
};

function createHapticEvents(timings: number[]): HapticEvent[] {
  const events: HapticEvent[] = [];
  let time = 0;
  timings.forEach((duration, index) => {
    const isPulse = index % 2 === 1;
    if (isPulse) {
      events.push({type: 'continuous', time, duration, intensity: 1});
    }
    time += duration;
  });
  return events;
}

/** Vibrates whatever the system's touch feedback setting is. */
export function createHapticsService(): HapticsService {
  return {
    trigger(pattern) {
      if (Platform.OS === 'android') {
        // HapticFeedback marks every vibration as touch feedback on Android 13+.
        Vibration.vibrate(VERDICT_TIMINGS[pattern]);
      } else {
        HapticFeedback.triggerPattern(
          createHapticEvents(VERDICT_TIMINGS[pattern]),
          {enableVibrateFallback: true},
        );
      }
    },
  };
}
