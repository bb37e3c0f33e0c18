import type {CameraService} from './camera';
import type {BrightnessService, WakeLockService} from './display';
import type {HapticsService} from './haptics';
import type {LocationService} from './location';
import type {NetworkService} from './network';
import type {PushService, ReminderScheduler} from './notifications';
import type {KeyValueStorage, SecureStorage} from './storage';
import type {WalletService} from './wallet';

/** Every device capability that the app uses. The entry point supplies them. */
export interface PlatformServices {
  secureStorage: SecureStorage;
  keyValueStorage: KeyValueStorage;
  network: NetworkService;
  brightness: BrightnessService;
  wakeLock: WakeLockService;
  haptics: HapticsService;
  location: LocationService;
  wallet: WalletService;
  push: PushService;
  reminders: ReminderScheduler;
  camera: CameraService;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}
