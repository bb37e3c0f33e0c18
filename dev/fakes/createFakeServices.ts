import type {AxiosAdapter} from 'axios';
import type {PlatformServices} from '../../src/platform/PlatformServices';
import type {KeyValueStorage} from '../../src/platform/storage';
import type {WalletPlatform} from '../../src/platform/wallet';
import {FakeBrightness} from './FakeBrightness';
import {FakeCamera} from './FakeCamera';
import {FakeHaptics} from './FakeHaptics';
import {FakeKeyValueStorage} from './FakeKeyValueStorage';
import {FakeLocation} from './FakeLocation';
import {FakeNetwork} from './FakeNetwork';
import {FakePermission} from './FakePermission';
import {FakePushService} from './FakePushService';
import {FakeReminderScheduler} from './FakeReminderScheduler';
import {FakeSecureStorage} from './FakeSecureStorage';
import {FakeSystemSettings} from './FakeSystemSettings';
import {FakeWakeLock} from './FakeWakeLock';
import {FakeWallet} from './FakeWallet';

export interface FakeServicesOptions {
  apiUrl: string;
  /** Delivers the requests that FakeNetwork lets through. */
  httpAdapter: AxiosAdapter;
  /** Backs keyValueStorage. The default is an empty MemoryStorage. */
  storage?: KeyValueStorage;
  walletPlatform?: WalletPlatform;
}

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Creates a freshly installed phone: online, with every permission undetermined. */
export function createFakeServices(options: FakeServicesOptions) {
  const notificationPermission = new FakePermission();
  const systemSettings = new FakeSystemSettings();

  const services = {
    secureStorage: new FakeSecureStorage(),
    keyValueStorage: new FakeKeyValueStorage(options.storage),
    network: new FakeNetwork(options.apiUrl, options.httpAdapter),
    brightness: new FakeBrightness(),
    wakeLock: new FakeWakeLock(),
    haptics: new FakeHaptics(),
    location: new FakeLocation(),
    wallet: new FakeWallet(options.walletPlatform),
    push: new FakePushService(notificationPermission),
    reminders: new FakeReminderScheduler(notificationPermission),
    camera: new FakeCamera(),
    openSettings: () => systemSettings.open(),
  } satisfies PlatformServices;

  return {...services, systemSettings};
}
