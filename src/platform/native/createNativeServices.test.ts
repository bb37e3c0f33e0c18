import axios from 'axios';
import {Linking} from 'react-native';
import notifee from 'react-native-notify-kit';
import {createNativeServices} from './createNativeServices';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);
jest.mock('@adrianso/react-native-device-brightness', () => ({}));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({}));
jest.mock('react-native-wallet-manager', () => ({}));

let services;

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(axios, 'getAdapter').mockReturnValue(jest.fn());
  services = createNativeServices('https://api.homestand.example');
});

it('passes apiUrl to the network service', () => {
  expect(services.network.apiUrl).toBe('https://api.homestand.example');
});

it('registers the background notification handler before any screen mounts', () => {
  expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);
});

it("opens the app's page in the system settings", async () => {
  await services.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it('rejects when the system settings cannot be opened', async () => {
  Linking.openSettings.mockRejectedValueOnce(new Error('no activity'));

  await expect(services.openSettings()).rejects.toThrow('no activity');
});
