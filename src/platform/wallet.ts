export type WalletPlatform = 'apple' | 'google';

/** A short-lived .pkpass URL for Apple Wallet, or a Google Wallet JWT. */
export type WalletPass = {url: string} | {jwt: string};

export interface WalletService {
  platform: WalletPlatform;
  isAvailable(): Promise<boolean>;
  /** A pass that the wallet already holds is 'added'. Rejects on failure. */
  addPass(pass: WalletPass): Promise<'added' | 'cancelled'>;
}
