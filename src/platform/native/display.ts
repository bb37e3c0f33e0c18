import {
  getBrightnessLevel,
  setBrightnessLevel,
} from '@adrianso/react-native-device-brightness';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {Platform} from 'react-native';
import {createSerialQueue} from '../../domain/serialQueue';
import type {BrightnessService, WakeLockService} from '../display';

const MAX_LEVEL = 1;
const ANDROID_NO_OVERRIDE_LEVEL = -1;

/** Android overrides only the app's window; iOS changes the system setting. */
async function getRestoreLevel(): Promise<number> {
  return Platform.OS === 'android'
    ? ANDROID_NO_OVERRIDE_LEVEL
    : getBrightnessLevel();
}

export function createBrightnessService(): BrightnessService {
  const enqueueTask = createSerialQueue();
  let shouldMaximize = false;
  let restoreLevel: number | null = null;

  // Applies only the latest request. iOS sets the level asynchronously, so a
  // read directly after a restore could save MAX_LEVEL as the user's level.
  async function applyLatestRequest(): Promise<void> {
    if (shouldMaximize) {
      restoreLevel ??= await getRestoreLevel();
      await setBrightnessLevel(MAX_LEVEL);
    } else if (restoreLevel !== null) {
      await setBrightnessLevel(restoreLevel);
      restoreLevel = null;
    }
  }

  return {
    maximize() {
      shouldMaximize = true;
      return enqueueTask(applyLatestRequest);
    },
    restore() {
      shouldMaximize = false;
      return enqueueTask(applyLatestRequest);
    },
  };
}

/** Counts its holders, since a reminder can open a ticket above the scanner. */
export function createWakeLockService(): WakeLockService {
  let holderCount = 0;

  return {
    acquire() {
      holderCount += 1;
      activateKeepAwake();
    },
    release() {
      holderCount -= 1;
      if (holderCount === 0) {
        deactivateKeepAwake();
      }
    },
  };
}
