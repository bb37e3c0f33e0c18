import {Platform} from 'react-native';
import WalletManager from 'react-native-wallet-manager';
import type {WalletService} from '../wallet';

export function createWalletService(): WalletService {
  return {
    platform: Platform.OS === 'ios' ? 'apple' : 'google',

    // Android rejects on a phone without Google Play services.
    isAvailable: () => WalletManager.canAddPasses().catch(() => false),

    async addPass(pass) {
      try {
        if ('url' in pass) {
          await WalletManager.addPassFromUrl(pass.url);
        } else {
          await WalletManager.addPassToGoogleWallet(pass.jwt);
        }
        return 'added';
      } catch (error) {
        switch ((error as {code?: string}).code) {
          case 'PASS_ALREADY_EXISTS':
            return 'added';
          case 'USER_CANCELLED': // iOS
          case 'RESULT_CANCELED': // Android
            return 'cancelled';
          default:
            throw error;
        }
      }
    },
  };
}
