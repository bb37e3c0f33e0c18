import {PermissionsAndroid, Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {createLocationService} from './location';

jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(),
  requestAuthorization: jest.fn(),
}));

function mockPosition(latitude, longitude) {
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({coords: {latitude, longitude}}),
  );
}

function mockPositionError(code, message) {
  Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({code, message}),
  );
}

beforeEach(() => jest.clearAllMocks());

it('returns the coordinates', async () => {
  mockPosition(37.07, -94.7);

  expect(await createLocationService().getCoordinates()).toEqual({
    lat: 37.07,
    lng: -94.7,
  });
});

it('rejects with an Error when no position is available', async () => {
  mockPositionError(3, 'Location request timed out.');

  await expect(createLocationService().getCoordinates()).rejects.toThrow(
    'geolocation failed with code 3: Location request timed out.',
  );
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it('is granted when a position is available', async () => {
    mockPosition(37.07, -94.7);

    expect(await createLocationService().getPermission()).toBe('granted');
  });

  it('is undetermined, without a prompt, when a position is refused', async () => {
    mockPositionError(1, 'Location permission denied');

    expect(await createLocationService().getPermission()).toBe('undetermined');
    expect(Geolocation.requestAuthorization).not.toHaveBeenCalled();
  });

  it.each([
    ['granted', 'granted'],
    ['denied', 'denied'],
    ['restricted', 'denied'],
    ['disabled', 'denied'],
  ])('maps the answer %s to %s', async (answer, expected) => {
    Geolocation.requestAuthorization.mockResolvedValue(answer);

    expect(await createLocationService().requestPermission()).toBe(expected);
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
  });

  it('is undetermined before a request', async () => {
    expect(await createLocationService().getPermission()).toBe('undetermined');
  });

  it('requests only the coarse permission', async () => {
    await createLocationService().requestPermission();

    expect(PermissionsAndroid.request.mock.calls).toEqual([
      ['android.permission.ACCESS_COARSE_LOCATION'],
    ]);
  });

  it.each([
    ['granted', 'granted'],
    ['denied', 'denied'],
    ['never_ask_again', 'denied'],
  ])('maps the answer %s to %s', async (answer, expected) => {
    PermissionsAndroid.request.mockResolvedValue(answer);

    expect(await createLocationService().requestPermission()).toBe(expected);
  });

  it('is granted once the user allows it in Settings after a refusal', async () => {
    const location = createLocationService();
    await location.requestPermission();
    PermissionsAndroid.check.mockResolvedValue(true);

    expect(await location.getPermission()).toBe('granted');
  });
});
