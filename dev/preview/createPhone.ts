import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import axios from 'axios';
import {createFakeServices} from '../fakes/createFakeServices';
import {AppLifecycle} from './AppLifecycle';
import {getPersistedFakes, persistFake} from './persistedState';
import {PhoneSettings} from './PhoneSettings';

export type Phone = ReturnType<typeof createPhone>;

declare global {
  interface Window {
    phone: Phone;
  }
}

/** Creates the simulated phone. Its state survives a reload, so a reload is a relaunch. */
export function createPhone() {
  // The library's browser build stores its values in IndexedDB.
  const storage = createAsyncStorage('homestand');
  const services = createFakeServices({
    apiUrl: '/api',
    httpAdapter: axios.getAdapter('xhr'),
    storage,
  });
  const settings = new PhoneSettings();

  Object.entries(getPersistedFakes(services, settings)).forEach(
    ([name, fake]) => persistFake(name, fake),
  );

  return {
    services,
    settings,
    lifecycle: new AppLifecycle(),
    relaunchApp: () => window.location.reload(),
    async erasePhone(): Promise<void> {
      await storage.clear();
      localStorage.clear();
      window.location.reload();
    },
  };
}
