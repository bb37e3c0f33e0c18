import type {FakeServices} from '../fakes/createFakeServices';
import type {ObservableFake} from '../fakes/ObservableFake';
import type {PhoneSettings} from './PhoneSettings';

/** The fakes whose state outlives the app's process on a real phone. */
export function getPersistedFakes(
  services: FakeServices,
  settings: PhoneSettings,
) {
  return {
    settings,
    secureStorage: services.secureStorage,
    keyValueStorage: services.keyValueStorage,
    network: services.network,
    location: services.location,
    wallet: services.wallet,
    push: services.push,
    reminders: services.reminders,
    cameraPermission: services.camera.permission,
    locationPermission: services.location.permission,
    notificationPermission: services.push.permission,
  };
}

type PersistedFakes = ReturnType<typeof getPersistedFakes>;

/** localStorage holds each entry as JSON under its name. */
export type PersistedState = {
  [Name in keyof PersistedFakes]?: Partial<PersistedFakes[Name]['state']>;
};

/** Restores the fake's state from localStorage and saves every later change. */
export function persistFake(
  name: string,
  fake: Pick<ObservableFake<object>, 'setState'> & {
    store: {subscribe(listener: (state: object) => void): unknown};
  },
): void {
  fake.setState(JSON.parse(localStorage.getItem(name) ?? '{}'));
  fake.store.subscribe(state =>
    localStorage.setItem(name, JSON.stringify(state)),
  );
}
