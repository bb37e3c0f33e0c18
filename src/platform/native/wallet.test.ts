import {Platform} from 'react-native';
import WalletManager from 'react-native-wallet-manager';
import {createWalletService} from './wallet';

jest.mock('react-native-wallet-manager', () => ({
  canAddPasses: jest.fn(),
  addPassFromUrl: jest.fn(),
  addPassToGoogleWallet: jest.fn(),
}));

const applePass = {url: 'https://api.homestand.example/passes/1'};
const googlePass = {jwt: 'header.payload.signature'};

function createWalletError(code) {
  return Object.assign(new Error(code), {code});
}

it.each([
  ['ios', 'apple'],
  ['android', 'google'],
])('uses the wallet of %s', (os, expected) => {
  jest.replaceProperty(Platform, 'OS', os);

  expect(createWalletService().platform).toBe(expected);
});

it('is available when the phone can add passes', async () => {
  WalletManager.canAddPasses.mockResolvedValueOnce(true);

  expect(await createWalletService().isAvailable()).toBe(true);
});

it('is unavailable when the availability check fails', async () => {
  WalletManager.canAddPasses.mockRejectedValueOnce(createWalletError('ERROR'));

  expect(await createWalletService().isAvailable()).toBe(false);
});

it('adds an Apple pass from its URL', async () => {
  expect(await createWalletService().addPass(applePass)).toBe('added');
  expect(WalletManager.addPassFromUrl).toHaveBeenCalledWith(applePass.url);
});

it('adds a Google pass from its JWT', async () => {
  expect(await createWalletService().addPass(googlePass)).toBe('added');
  expect(WalletManager.addPassToGoogleWallet).toHaveBeenCalledWith(
    googlePass.jwt,
  );
});

it.each([
  ['PASS_ALREADY_EXISTS', 'added', 'addPassFromUrl', applePass],
  ['USER_CANCELLED', 'cancelled', 'addPassFromUrl', applePass],
  ['RESULT_CANCELED', 'cancelled', 'addPassToGoogleWallet', googlePass],
])('maps %s to %s', async (code, expected, method, pass) => {
  WalletManager[method].mockRejectedValueOnce(createWalletError(code));

  expect(await createWalletService().addPass(pass)).toBe(expected);
});

it('rejects on any other error', async () => {
  const error = createWalletError('INVALID_PASS');
  WalletManager.addPassFromUrl.mockRejectedValueOnce(error);

  await expect(createWalletService().addPass(applePass)).rejects.toBe(error);
});
