import {PermissionsAndroid, Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import type {Coordinates, LocationService} from '../location';
import {createPermissionControl} from './permissionControl';

const POSITION_TIMEOUT_MS = 10_000;
const PERMISSION_CHECK_TIMEOUT_MS = 2_000;
const MAX_POSITION_AGE_MS = 30 * 60_000;
const ANDROID_PERMISSION = 'android.permission.ACCESS_COARSE_LOCATION';

function getCoordinates(timeoutMs: number): Promise<Coordinates> {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
      ({code, message}) =>
        reject(new Error(`geolocation failed with code ${code}: ${message}`)),
      {
        accuracy: {android: 'low', ios: 'threeKilometers'},
        timeout: timeoutMs,
        maximumAge: MAX_POSITION_AGE_MS,
        // Works without Google Play services and shows no settings dialog.
        forceLocationManager: true,
      },
    );
  });
}

function checkAccess(): Promise<boolean> {
  if (Platform.OS === 'android') {
    return PermissionsAndroid.check(ANDROID_PERMISSION);
  }
  // The library cannot read the iOS status without prompting. A position
  // request never prompts, and succeeds only with permission.
  return getCoordinates(PERMISSION_CHECK_TIMEOUT_MS).then(
    () => true,
    () => false,
  );
}

async function requestAccess(): Promise<boolean> {
  const result =
    Platform.OS === 'android'
      ? await PermissionsAndroid.request(ANDROID_PERMISSION)
      : await Geolocation.requestAuthorization('whenInUse');
  return result === 'granted';
}

export function createLocationService(): LocationService {
  return {
    ...createPermissionControl({
      getStatus: async () =>
        (await checkAccess()) ? 'granted' : 'undetermined',
      requestAccess,
    }),
    getCoordinates: () => getCoordinates(POSITION_TIMEOUT_MS),
  };
}
