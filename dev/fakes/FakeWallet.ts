import type {
  WalletPass,
  WalletPlatform,
  WalletService,
} from '../../src/platform/wallet';
import {ObservableFake} from './ObservableFake';

export type WalletOutcome = 'added' | 'cancelled' | 'failed';

export interface FakeWalletState {
  platform: WalletPlatform;
  isAvailable: boolean;
  /** How addPass ends; 'failed' rejects. */
  outcome: WalletOutcome;
  addedPasses: WalletPass[];
}

export class FakeWallet
  extends ObservableFake<FakeWalletState>
  implements WalletService
{
  constructor(platform: WalletPlatform = 'apple') {
    super({platform, isAvailable: true, outcome: 'added', addedPasses: []});
  }

  get platform(): WalletPlatform {
    return this.state.platform;
  }

  async isAvailable(): Promise<boolean> {
    return this.state.isAvailable;
  }

  async addPass(pass: WalletPass): Promise<'added' | 'cancelled'> {
    const {isAvailable, outcome, addedPasses} = this.state;
    if (!isAvailable || outcome === 'failed') {
      throw new Error(
        `addPass failed: isAvailable is ${isAvailable}, outcome is ${outcome}`,
      );
    }
    if (outcome === 'added') {
      this.setState({addedPasses: [...addedPasses, pass]});
    }
    return outcome;
  }

  setPlatform(platform: WalletPlatform): void {
    this.setState({platform});
  }

  setAvailable(isAvailable: boolean): void {
    this.setState({isAvailable});
  }

  setOutcome(outcome: WalletOutcome): void {
    this.setState({outcome});
  }
}
