import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {KeyValueStorage, SecureStorage} from '../storage';

// Renaming either one orphans the data on every installed phone.
const KEYCHAIN_SERVICE = 'com.homestand.app.session';
const DATABASE_NAME = 'homestand';

export function createSecureStorage(): SecureStorage {
  return {
    async getToken() {
      const credentials = await getGenericPassword({service: KEYCHAIN_SERVICE});
      return credentials ? credentials.password : null;
    },

    async setToken(token) {
      const result = await setGenericPassword('session', token, {
        service: KEYCHAIN_SERVICE,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`keychain write failed for ${KEYCHAIN_SERVICE}`);
      }
    },

    async removeToken() {
      await resetGenericPassword({service: KEYCHAIN_SERVICE});
    },
  };
}

export function createKeyValueStorage(): KeyValueStorage {
  return createAsyncStorage(DATABASE_NAME);
}
