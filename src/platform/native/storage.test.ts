import * as Keychain from 'react-native-keychain';
import {createKeyValueStorage, createSecureStorage} from './storage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only'},
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'no-auth'},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

const service = 'com.homestand.app.session';

beforeEach(() => jest.clearAllMocks());

describe('secure storage', () => {
  it('returns the stored token', async () => {
    Keychain.getGenericPassword.mockResolvedValue({password: 'token-1'});

    expect(await createSecureStorage().getToken()).toBe('token-1');
    expect(Keychain.getGenericPassword).toHaveBeenCalledWith({service});
  });

  it('returns null when the keychain has no entry', async () => {
    Keychain.getGenericPassword.mockResolvedValue(false);

    expect(await createSecureStorage().getToken()).toBeNull();
  });

  it('rejects on a read failure instead of reporting no token', async () => {
    Keychain.getGenericPassword.mockRejectedValue(new Error('locked'));

    await expect(createSecureStorage().getToken()).rejects.toThrow('locked');
  });

  it('stores the token on this device only, without biometrics', async () => {
    Keychain.setGenericPassword.mockResolvedValue({service});

    await createSecureStorage().setToken('token-1');

    expect(Keychain.setGenericPassword).toHaveBeenCalledWith(
      'session',
      'token-1',
      {service, accessible: 'this-device-only', storage: 'no-auth'},
    );
  });

  it('rejects when the keychain refuses a write', async () => {
    Keychain.setGenericPassword.mockResolvedValue(false);

    await expect(createSecureStorage().setToken('token-1')).rejects.toThrow(
      'keychain write failed',
    );
  });

  it('removes the session entry', async () => {
    await createSecureStorage().removeToken();

    expect(Keychain.resetGenericPassword).toHaveBeenCalledWith({service});
  });
});

describe('key-value storage', () => {
  it('reads what an earlier instance wrote', async () => {
    await createKeyValueStorage().setMany({school: 'riverton'});

    expect(await createKeyValueStorage().getMany(['school'])).toEqual({
      school: 'riverton',
    });
  });

  it('maps a removed key to null', async () => {
    const storage = createKeyValueStorage();
    await storage.setMany({tickets: '[]'});

    await storage.removeMany(['tickets']);

    expect(await storage.getMany(['tickets'])).toEqual({tickets: null});
  });
});
