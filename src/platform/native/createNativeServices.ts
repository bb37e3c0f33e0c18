import {Linking} from 'react-native';
import type {PlatformServices} from '../PlatformServices';
import {createCameraService} from './camera/cameraService';
import {createBrightnessService, createWakeLockService} from './display';
import {createHapticsService} from './haptics';
import {createLocationService} from './location';
import {createNetworkService} from './network';
import {createPushService} from './push';
import {createReminderScheduler} from './reminders';
import {createKeyValueStorage, createSecureStorage} from './storage';
import {createWalletService} from './wallet';

export function createNativeServices(apiUrl: string): PlatformServices {
  return {
    secureStorage: createSecureStorage(),
    keyValueStorage: createKeyValueStorage(),
    network: createNetworkService(apiUrl),
    brightness: createBrightnessService(),
    wakeLock: createWakeLockService(),
    haptics: createHapticsService(),
    location: createLocationService(),
    wallet: createWalletService(),
    push: createPushService(),
    reminders: createReminderScheduler(),
    camera: createCameraService(),
    openSettings: () => Linking.openSettings(),
  };
}
